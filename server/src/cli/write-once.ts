import type { StorageConfig } from '../config/server-config';
import { openDatabase } from '../database/open-database';
import type { Queries } from '../database/schema';

/** One transaction on a database that a running server may have open too. */
export const writeOnce = async <Result>(
  config: StorageConfig,
  work: (trx: Queries) => Promise<Result>,
): Promise<Result> => {
  const database = await openDatabase(config);
  return database.write(work).finally(() => database.close());
};
