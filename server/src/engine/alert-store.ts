import { inChunks } from '../database/batches';
import { prepared } from '../database/prepared';
import type { Queries, Schema } from '../database/schema';
import type { AlertRecord } from '../rules/world';

const RECORD_COLUMNS = ['alert', 'tracking', 'dueAt'] as const;

const toRecord = (row: Pick<Schema['alerts'], (typeof RECORD_COLUMNS)[number]>): AlertRecord => ({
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

const selectOpen = prepared((db, communityId: string) =>
  db
    .selectFrom('alerts')
    .select(RECORD_COLUMNS)
    .where('communityId', '=', communityId)
    .where('closedAt', 'is', null),
);

const upsertAlerts = prepared((trx, rows: Schema['alerts'][]) =>
  trx
    .insertInto('alerts')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        closedAt: ref('excluded.closedAt'),
        dueAt: ref('excluded.dueAt'),
        alert: ref('excluded.alert'),
        tracking: ref('excluded.tracking'),
      })),
    ),
);

const insertEvents = prepared((trx, rows: Schema['alertEvents'][]) =>
  trx.insertInto('alertEvents').values(rows),
);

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

/** With `userIds`, only those that name one of these people, which spares parsing the rest. */
export const findOpen = async (
  db: Queries,
  communityId: string,
  userIds?: string[],
): Promise<AlertRecord[]> => {
  const { rows } = await selectOpen(db, communityId);
  return rows.filter(row => userIds?.some(id => row.alert.includes(id)) ?? true).map(toRecord);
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
  for (const chunk of inChunks(records)) await upsertAlerts(trx, chunk.map(toRow));
};

export const saveEntries = async (
  trx: Queries,
  entries: Schema['alertEvents'][],
): Promise<void> => {
  for (const chunk of inChunks(entries)) await insertEvents(trx, chunk);
};
