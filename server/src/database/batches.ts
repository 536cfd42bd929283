const ITEMS_A_BATCH = 500;

/** Splits a list so that no statement passes a database's limit on parameters. */
export const inChunks = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / ITEMS_A_BATCH) }, (_, index) =>
    items.slice(index * ITEMS_A_BATCH, (index + 1) * ITEMS_A_BATCH),
  );

/**
 * Lets items that arrive together share their queries. The first starts `handle`, and later ones
 * join it until it calls `take`. `handle` answers with a result for each item, in order.
 */
export const gathering = <Item, Result>(
  handle: (take: () => Item[]) => Promise<Result[]>,
): ((item: Item) => Promise<Result>) => {
  let open: { items: Item[]; results: Promise<Result[]> } | undefined;

  const start = (): NonNullable<typeof open> => {
    const items: Item[] = [];
    const take = (): Item[] => {
      if (open?.items === items) open = undefined;
      return items;
    };
    return { items, results: handle(take).finally(take) };
  };

  return async item => {
    if (!open || open.items.length >= ITEMS_A_BATCH) open = start();
    const { items, results } = open;
    const index = items.push(item) - 1;
    return (await results)[index] as Result;
  };
};
