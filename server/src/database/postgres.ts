import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { log } from '../common/log';
import type { Connections } from './database';
import type { Queries } from './schema';

// Times are the only 64-bit columns, and fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const WRITE_LOCK = 0x63616c6c;

export const postgresOptions = (databaseUrl: string): pg.ClientConfig => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 5000,
});

/** Without a listener, a dropped connection is an uncaught error that ends the process. */
export const survivesDrop = <Client extends pg.ClientBase>(client: Client): Client =>
  client.on('error', err => log.warn({ err }, 'a PostgreSQL connection dropped'));

export const openPool = (databaseUrl: string, options: pg.PoolConfig): pg.Pool =>
  new pg.Pool({ ...postgresOptions(databaseUrl), ...options })
    .on('connect', survivesDrop)
    .on('error', () => undefined);

const withKysely = (pool: pg.Pool): Queries =>
  new Kysely({ dialect: new PostgresDialect({ pool }) });

export const connectPostgres = (databaseUrl: string): Connections => ({
  reader: withKysely(openPool(databaseUrl, { max: 8 })),
  writer: withKysely(openPool(databaseUrl, { max: 1, idleTimeoutMillis: 0 })),
  // The timeouts keep a server that froze while holding the lock from stopping the others.
  begin: `begin isolation level read committed;
    set local idle_in_transaction_session_timeout = '2s';
    set local statement_timeout = '5s';
    select pg_advisory_xact_lock(${WRITE_LOCK})`,
});
