import { createAdapter, type PostgresAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Namespace } from 'socket.io';
import { SECOND } from '../common/clock';
import { log } from '../common/log';
import { openPool } from '../database/postgres';
import { PostgresListener } from './postgres-listener';

/** The adapter's name for the root namespace's channel. */
const EVENTS = 'socket.io#/';
const LOSSES = 'caregiver-alerts#loss';

export interface Relay {
  adapter: (namespace: Namespace) => PostgresAdapter;
  isListening: () => boolean;
  /** Has every server, this one included, call its `onLoss`. Keeps trying until it gets through. */
  announceLoss: () => void;
  close: () => Promise<void>;
}

/**
 * Carries socket events between servers, and resolves once it is listening. Calls `onLoss` when
 * this server may have missed some and can hear again, so that no gap follows the catching up.
 */
export const openPostgresRelay = async (
  databaseUrl: string,
  onLoss: () => void,
): Promise<Relay> => {
  const listener = new PostgresListener(databaseUrl, [EVENTS, LOSSES]);
  await listener.start().catch(async error => {
    await listener.close();
    throw error;
  });
  listener.on('resumed', onLoss);
  listener.on('notification', ({ channel }) => channel === LOSSES && onLoss());

  // One connection, so that events leave in the order that they were sent.
  const publisher = openPool(databaseUrl, { max: 1, idleTimeoutMillis: 0 });
  const unsent = new Set<Promise<unknown>>();
  let isLossUntold = false;

  const noteLoss = (err: unknown): void => {
    if (!publisher.ending) log.warn({ err }, 'an event did not cross between servers');
    isLossUntold = true;
  };
  const sendInBackground = (sending: Promise<unknown>): void => {
    const sent: Promise<unknown> = sending.catch(noteLoss).finally(() => unsent.delete(sent));
    unsent.add(sent);
  };
  const tellOfLoss = (): void => {
    if (!isLossUntold) return;
    isLossUntold = false;
    sendInBackground(publisher.query(`notify "${LOSSES}"`));
  };
  const retrying = setInterval(tellOfLoss, SECOND);

  // Left to reconnect by itself, the adapter misses a dead link, and can end up listening twice.
  // So it is handed a connection that never ends.
  const steadyClient = {
    on: (event: string, hear: (notification: pg.Notification) => void) =>
      event === 'notification' &&
      listener.on(event, notification => notification.channel === EVENTS && hear(notification)),
    query: async () => undefined,
    removeAllListeners: () => undefined,
    release: () => undefined,
  };
  const pool = { connect: async () => steadyClient, query: publisher.query.bind(publisher) };
  const adapterFor = createAdapter(pool as unknown as pg.Pool, { errorHandler: noteLoss });

  return {
    // Socket.IO calls this with `new`, which an arrow function does not allow.
    adapter: function (namespace) {
      const adapter = adapterFor(namespace);
      const publish = adapter['doPublish'].bind(adapter);
      // The adapter would hold an event back from this server's phones until PostgreSQL had it.
      adapter['doPublish'] = async message => {
        sendInBackground(publish(message));
        return '';
      };
      return adapter;
    },
    isListening: () => listener.isListening,
    announceLoss: () => void (isLossUntold = true),
    close: async () => {
      clearInterval(retrying);
      tellOfLoss();
      await Promise.all([listener.close(), Promise.all(unsent).then(() => publisher.end())]);
    },
  };
};
