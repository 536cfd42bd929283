import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { log } from '../common/log';
import { openPool, postgresOptions, survivesDrop } from '../database/postgres';

export interface Relay {
  adapter: ReturnType<typeof createAdapter>;
  close: () => Promise<void>;
}

/** Carries socket events between servers. Calls `onLoss` whenever some may not have crossed. */
export const openPostgresRelay = (databaseUrl: string, onLoss: () => void): Relay => {
  // One connection, so that events leave in the order that they were sent.
  const publisher = openPool(databaseUrl, { max: 1, idleTimeoutMillis: 0 });
  let listener: pg.Client | undefined;
  let closed = false;

  // The adapter never hands a dropped listener back, which would use up a pool's places.
  const connect = async (): Promise<pg.Client> => {
    if (closed) return new Promise(() => undefined);
    const isReconnecting = listener !== undefined;
    const client = survivesDrop(new pg.Client(postgresOptions(databaseUrl)));
    listener = client;
    await client.connect();
    // The adapter's LISTEN is the next query; what is sent before it ends is lost as well.
    if (isReconnecting) client.once('drain', onLoss);
    return Object.assign(client, { release: () => undefined });
  };

  const pool = { connect, query: publisher.query.bind(publisher) } as unknown as pg.Pool;
  return {
    adapter: createAdapter(pool, {
      errorHandler: err => {
        if (closed) return;
        log.warn({ err }, 'an event did not reach the other servers');
        onLoss();
      },
    }),
    close: async () => {
      closed = true;
      await Promise.all([listener?.end(), publisher.end()]);
    },
  };
};
