import pMap from 'p-map';

/** Runs `runTask` on every item, also after a failure. Rejects with the first error once all have settled. */
export async function runForEach<Item>(
  items: readonly Item[],
  runTask: (item: Item) => Promise<void>,
  concurrency = 1,
): Promise<void> {
  try {
    await pMap(items, runTask, { concurrency, stopOnError: false });
  } catch (error) {
    throw error instanceof AggregateError ? error.errors[0] : error;
  }
}
