import { Platform } from 'react-native';

/**
 * Calls `listener` with the URL of each HTTP request that completes or fails, those of libraries included.
 * Only a browser reports them. Returns the unsubscribe function.
 */
export function subscribeToRequestEnds(listener: (url: string) => void): () => void {
  if (Platform.OS !== 'web') return () => {};
  const observer = new PerformanceObserver((entries) =>
    entries.getEntries().forEach(({ name }) => listener(name)),
  );
  observer.observe({ type: 'resource' });
  return () => observer.disconnect();
}
