import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Keeps the display on while the screen is visible. A browser drops the lock when its tab is hidden, so it is retaken. */
export function useWakeLock(): void {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  useEffect(() => {
    if (!isFocused || !isInForeground) return undefined;
    const tag = randomUUID();
    // The system may refuse the lock, for example in battery saver mode; there is then nothing to release.
    const wasGranted = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () => void wasGranted.then((isGranted) => (isGranted ? deactivateKeepAwake(tag) : undefined));
  }, [isFocused, isInForeground]);
}
