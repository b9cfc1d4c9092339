import pLimit from 'p-limit';

const MAX_CONCURRENCY = 20;

/**
 * Maps `items` concurrently, except that those with the same group key run in their given order.
 * After a failure no further item starts, and the running ones finish before it is thrown, because
 * the platform may suspend work that outlives the response.
 */
export async function mapInGroups<Item, Result>(
  items: readonly Item[],
  getGroupKey: (item: Item) => string,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const groups = new Map<string, [number, Item][]>();
  for (const entry of items.entries()) {
    const key = getGroupKey(entry[1]);
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }

  const results: Result[] = [];
  const failures: unknown[] = [];
  await pLimit(MAX_CONCURRENCY).map(groups.values(), async group => {
    for (const [index, item] of group) {
      if (failures.length > 0) return;
      try {
        results[index] = await mapItem(item);
      } catch (error) {
        failures.push(error);
      }
    }
  });
  if (failures.length > 0) throw failures[0];
  return results;
}
