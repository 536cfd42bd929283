import type { Kysely } from 'kysely';
import { FieldRefusal } from '../common/field-refusal';
import { inChunks } from '../database/batches';
import type { Queries } from '../database/schema';
import type { Edit, ListDefinition, ListTable, Scope } from './list-definition';

export type ListRow = Record<string, string | number | null>;

/** For the queries that serve every list, and so cannot know its columns. */
export const anyTable = (db: Queries): Kysely<Record<string, ListRow>> =>
  db as unknown as Kysely<Record<string, ListRow>>;

/** Whether an alert names the record, or a row in one of these columns points to it. */
export const usedByAlertsOr =
  (...columns: `${ListTable}.${string}`[]) =>
  async (id: string, { db, roster }: Scope): Promise<boolean> => {
    for (const column of columns) {
      const user = await anyTable(db)
        .selectFrom(column.slice(0, column.indexOf('.')))
        .select('id')
        .where('communityId', '=', roster.community.id)
        .where(column, '=', id)
        .limit(1)
        .executeTakeFirst();
      if (user) return true;
    }
    const named = db.selectFrom('alertReferences').select('recordId').where('recordId', '=', id);
    return (await named.executeTakeFirst()) !== undefined;
  };

export const checkReferences = async (
  list: ListDefinition,
  { db, roster, input }: Edit<Record<string, unknown>>,
): Promise<void> => {
  for (const [field, table] of Object.entries(list.references ?? {})) {
    for (const ids of inChunks([input[field] ?? []].flat() as string[])) {
      const found = await anyTable(db)
        .selectFrom(table as string)
        .select('id')
        .where('communityId', '=', roster.community.id)
        .where('id', 'in', ids)
        .execute();
      if (found.length < ids.length) {
        throw new FieldRefusal(404, field, `That is not one of this community's ${table}.`);
      }
    }
  }
};

export const checkUnique = async (
  { unique, table }: ListDefinition,
  { db, roster, id }: Edit<object>,
  columns: ListRow,
): Promise<void> => {
  const value = unique && columns[unique.column];
  if (!unique || value === undefined) return;
  const communityId = roster.community.id;
  const other = await anyTable(db)
    .selectFrom(table as string)
    .selectAll()
    .where(unique.column, '=', value)
    .where('id', '!=', id)
    .$if(!unique.acrossCommunities, query => query.where('communityId', '=', communityId))
    .executeTakeFirst();
  if (!other) return;
  const remedy =
    other.archived && other.communityId === communityId ? ' It is archived: restore it.' : '';
  throw new FieldRefusal(409, unique.field, `That ${unique.label} is already registered.${remedy}`);
};
