import { AppState } from 'react-native';

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

/**
 * Calls `listener` on each return from the background. iOS's `inactive` state, in which the app keeps
 * running, does not count. Returns the unsubscribe function.
 */
export function subscribeToForeground(listener: () => void): () => void {
  let wasInBackground = isInBackground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      listener();
    }
  });
  return () => subscription.remove();
}
