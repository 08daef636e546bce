import { QueryObserver, type QueryClient, type QueryObserverOptions } from '@tanstack/react-query';

import { runOnline } from './connection';

/** Resolves once a query's data satisfies `predicate`. A listener can lag behind the callable that changed it. */
export function waitForQuery<Data>(
  client: QueryClient,
  options: QueryObserverOptions<Data>,
  predicate: (data: Data) => boolean,
): Promise<void> {
  const observer = new QueryObserver(client, options);
  const match = new Promise<void>((resolve) => {
    function checkData(): void {
      const { data } = observer.getCurrentResult();
      if (data !== undefined && predicate(data)) resolve();
    }
    observer.subscribe(checkData);
    checkData();
  });
  return runOnline(() => match).finally(() => observer.destroy());
}
