// Firestore listeners as React Query queries. A listener runs while its query has an observer.
import { queryOptions, type Query, type QueryFunctionContext, type QueryKey } from '@tanstack/react-query';
import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query as FirestoreQuery,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import type * as z from 'zod';

import { runOnline } from './connection';

interface Observer<Data> {
  next(readData: () => Data, metadata?: SnapshotMetadata): void;
  error(error: Error): void;
  complete(): void;
}

type Subscribe<Data> = (observer: Observer<Data>) => Unsubscribe;

/** For each query with a running listener, a promise that resolves at its first snapshot from the server. */
const firstSnapshots = new WeakMap<Query, Promise<void>>();

function startListener<Data>(
  { client, queryKey }: QueryFunctionContext,
  query: Query,
  subscribe: Subscribe<Data>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasServerData = false;
    const unsubscribeFromFirestore = subscribe({
      next(readData, metadata) {
        // Without a connection the SDK reports its empty memory cache, which must not replace stored data.
        hasServerData ||= !metadata?.fromCache;
        if (!hasServerData) return;
        try {
          client.setQueryData(queryKey, readData());
          resolve();
        } catch (error) {
          failListener(error);
        }
      },
      error: failListener,
      complete: stopListener,
    });
    const unsubscribeFromCache = client.getQueryCache().subscribe((event) => {
      if (event.query === query && query.getObserversCount() === 0) {
        stopListener();
        void query.cancel({ revert: true });
      }
    });

    function stopListener(): void {
      firstSnapshots.delete(query);
      unsubscribeFromFirestore();
      unsubscribeFromCache();
    }

    function failListener(error: unknown): void {
      stopListener();
      reject(error);
      // After the first snapshot no fetch is left to fail, so a new one subscribes again or reports the error.
      if (query.state.fetchStatus === 'idle') void client.invalidateQueries({ queryKey, exact: true });
    }
  });
}

function createLiveQuery<Data>(queryKey: QueryKey, subscribe: Subscribe<Data>) {
  return queryOptions({
    queryKey,
    gcTime: Infinity,
    async queryFn(context): Promise<Data> {
      const query = context.client.getQueryCache().build(context.client, { queryKey });
      const firstSnapshot = firstSnapshots.get(query) ?? startListener(context, query, subscribe);
      firstSnapshots.set(query, firstSnapshot);
      await runOnline(() => firstSnapshot);
      return query.state.data as Data;
    },
  });
}

export function parseSnapshot<Data>(schema: z.ZodType<Data>, snapshot: DocumentSnapshot): Data {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

/** Follows one document. Its data is null when it does not exist or the user may no longer read it. */
export function createDocumentQuery<Data>(
  queryKey: QueryKey,
  reference: DocumentReference,
  schema: z.ZodType<Data>,
) {
  return createLiveQuery<Data | null>(queryKey, (observer) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      (snapshot) =>
        observer.next(() => (snapshot.exists() ? parseSnapshot(schema, snapshot) : null), snapshot.metadata),
      (error) => {
        if (error.code !== 'permission-denied') return observer.error(error);
        observer.next(() => null);
        observer.complete();
      },
    ),
  );
}

export function createCollectionQuery<Data>(
  queryKey: QueryKey,
  firestoreQuery: FirestoreQuery,
  schema: z.ZodType<Data>,
) {
  return createLiveQuery<Data[]>(queryKey, (observer) =>
    onSnapshot(
      firestoreQuery,
      { includeMetadataChanges: true },
      (snapshot) =>
        observer.next(
          () => snapshot.docs.map((document) => parseSnapshot(schema, document)),
          snapshot.metadata,
        ),
      observer.error,
    ),
  );
}
