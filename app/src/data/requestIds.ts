import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that adds a `requestId` to a callable's request. Equal requests get the same ID for as
 * long as the component is mounted, so the server treats a double tap or a retry as one action.
 */
export function useRequestIds() {
  const [requestIds] = useState(() => new Map<string, string>());
  return function addRequestId<Request extends object>(request: Request) {
    const key = JSON.stringify(request);
    const requestId = requestIds.get(key) ?? randomUUID();
    requestIds.set(key, requestId);
    return { ...request, requestId };
  };
}
