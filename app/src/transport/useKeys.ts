import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { subscribeToKeys } from '../platform/keyboard';

/** Runs the handler of a pressed key, by `KeyboardEvent.key`, while the screen is focused. */
export function useKeys(handlers: Record<string, (() => void) | undefined>): void {
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent((key: string) => {
    handlers[key]?.();
    return handlers[key] !== undefined;
  });
  useEffect(() => (isFocused ? subscribeToKeys((key) => handleKey(key)) : undefined), [isFocused]);
}
