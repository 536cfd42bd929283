import type { Migration } from 'kysely';
import * as records from './001-records';
import * as alerts from './002-alerts';
import * as messagesAndCalls from './003-messages-and-calls';

/** Run in name order. A released one is never edited: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-records': records,
  '002-alerts': alerts,
  '003-messages-and-calls': messagesAndCalls,
};
