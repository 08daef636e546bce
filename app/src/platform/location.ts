import { Platform } from 'react-native';

/** Clears the browser's address, so that the next sign-in does not open the previous user's screen. */
export function resetLocation(): void {
  if (Platform.OS === 'web') history.replaceState(null, '', '/');
}

/** Makes the browser ask before it reloads or closes the page. Returns the function that undoes this. */
export function warnBeforeUnload(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const preventUnload = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
