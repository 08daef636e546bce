import { UserFacingError } from '@tactus/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, useIsRestoring } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { createUserStorage } from '../offline/deviceData';
import { DEVICE_FORMAT_VERSION, getStorageKey } from '../offline/deviceStorage';
import { isStoredKey } from './queryKeys';

const QUERY_RETRY_COUNT = 2;
const PERSIST_THROTTLE_MS = 250;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          !(error instanceof UserFacingError) && failureCount < QUERY_RETRY_COUNT,
      },
      // A mutation made offline fails with a message instead of waiting unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function createPersistOptions(userId: string | null): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister(
      userId
        ? {
            storage: createUserStorage(userId),
            key: getStorageKey(userId, 'records'),
            throttleTime: PERSIST_THROTTLE_MS,
          }
        : { storage: null },
    ),
    maxAge: Infinity,
    buster: String(DEVICE_FORMAT_VERSION),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isStoredKey(query.queryKey) && query.state.data !== undefined,
    },
  };
}

function RestoreGate({ children }: { children: ReactNode }) {
  return useIsRestoring() ? null : children;
}

/** Provides one user's query cache, restored from the device. Mount it with the user's ID as its key. */
export function QueryProvider({ userId, children }: { userId: string | null; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}
