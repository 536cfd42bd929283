import { inChunks } from '../database/batches';
import type { Queries, Schema } from '../database/schema';
import type { AlertRecord, TimelineEntry } from '../rules/world';

export const RECORD_COLUMNS = ['alert', 'tracking', 'dueAt'] as const;

export const toRecord = (
  row: Pick<Schema['alerts'], (typeof RECORD_COLUMNS)[number]>,
): AlertRecord => ({
  alert: JSON.parse(row.alert),
  tracking: JSON.parse(row.tracking),
  dueAt: row.dueAt,
});

const toRow = ({ alert, tracking, dueAt }: AlertRecord): Schema['alerts'] => ({
  id: alert.id,
  communityId: alert.communityId,
  sourceEventId: alert.sourceEventId,
  createdAt: Date.parse(alert.createdAt),
  closedAt: alert.closedAt === null ? null : Date.parse(alert.closedAt),
  dueAt,
  alert: JSON.stringify(alert),
  tracking: JSON.stringify(tracking),
});

/** The caller checks that each is of the right community. */
export const findByIds = async (db: Queries, ids: string[]): Promise<AlertRecord[]> => {
  const records: AlertRecord[] = [];
  for (const chunk of inChunks(ids)) {
    const rows = await db
      .selectFrom('alerts')
      .select(RECORD_COLUMNS)
      .where('id', 'in', chunk)
      .execute();
    records.push(...rows.map(toRecord));
  }
  return records;
};

export const findOpen = async (db: Queries, communityId: string): Promise<AlertRecord[]> => {
  const rows = await db
    .selectFrom('alerts')
    .select(RECORD_COLUMNS)
    .where('communityId', '=', communityId)
    .where('closedAt', 'is', null)
    .execute();
  return rows.map(toRecord);
};

export const findDue = async (db: Queries, now: number, limit: number): Promise<AlertRecord[]> => {
  const rows = await db
    .selectFrom('alerts')
    .select(RECORD_COLUMNS)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(limit)
    .execute();
  return rows.map(toRecord);
};

export const saveRecords = async (trx: Queries, records: AlertRecord[]): Promise<void> => {
  for (const chunk of inChunks(records)) {
    await trx
      .insertInto('alerts')
      .values(chunk.map(toRow))
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          closedAt: ref('excluded.closedAt'),
          dueAt: ref('excluded.dueAt'),
          alert: ref('excluded.alert'),
          tracking: ref('excluded.tracking'),
        })),
      )
      .execute();
  }
};

export const saveEntries = async (
  trx: Queries,
  entries: (TimelineEntry & { alertId: string })[],
): Promise<void> => {
  for (const chunk of inChunks(entries))
    await trx.insertInto('alertEvents').values(chunk).execute();
};
