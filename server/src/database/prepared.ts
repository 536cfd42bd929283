import type { Compilable, CompiledQuery, DialectAdapter, QueryResult } from 'kysely';
import type { Queries } from './schema';

/** Past this many values, building the query is cheap beside running it. */
const MOST_VALUES = 64;
const MARK = '\0';

const isValue = (part: unknown): boolean => typeof part !== 'object' || part === null;

/** In order, and only until there are too many. */
const valuesOf = (part: unknown, values: unknown[] = []): unknown[] => {
  if (isValue(part)) values.push(part);
  else
    for (const item of Object.values(part as object))
      if (values.length <= MOST_VALUES) valuesOf(item, values);
  return values;
};

/** The same shape, with each value replaced by a mark that holds its place among them. */
const marked = <Args>(args: Args): Args => {
  let place = 0;
  return JSON.parse(JSON.stringify(args, (_, part) => (isValue(part) ? MARK + place++ : part)));
};

/**
 * For the queries that every call or request runs, where Kysely's building and compiling cost more
 * than the database does. `build` runs once for each number of values, so it must only pass them on,
 * and its arguments must keep one shape, with one list at most.
 */
export const prepared = <Args extends unknown[], Row>(
  build: (db: Queries, ...args: Args) => Compilable<Row>,
): ((db: Queries, ...args: Args) => Promise<QueryResult<Row>>) => {
  const byDialect = new WeakMap<DialectAdapter, CompiledQuery<Row>[]>();
  return (db, ...args) => {
    const values = valuesOf(args);
    if (values.length > MOST_VALUES) return db.executeQuery(build(db, ...args).compile());

    const { adapter } = db.getExecutor();
    const compiled = byDialect.get(adapter) ?? [];
    byDialect.set(adapter, compiled);
    const query = (compiled[values.length] ??= build(db, ...marked(args)).compile());
    const parameters = query.parameters.map(parameter =>
      typeof parameter === 'string' && parameter.startsWith(MARK)
        ? values[Number(parameter.slice(1))]
        : parameter,
    );
    return db.executeQuery({ ...query, parameters });
  };
};
