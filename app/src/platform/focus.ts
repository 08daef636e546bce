// Keyboard behaviour that phones provide natively and react-native-web lacks.
import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** The control that last had the focus in each screen, by the screen's `main` element. */
const lastFocusedControls = new WeakMap<Element, HTMLElement>();

function recordFocusedControl({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement)) return;
  const screen = target.closest('main');
  if (screen) lastFocusedControls.set(screen, target);
}

/** Records the focused control of each screen for `restoreFocus`. Returns the unsubscribe function. */
export function trackFocus(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  document.addEventListener('focusin', recordFocusedControl);
  return () => document.removeEventListener('focusin', recordFocusedControl);
}

function isRendered(element: Element): boolean {
  return element.getClientRects().length > 0;
}

/** If the focused control was removed or hidden, focuses the visible screen's last focused control, or the screen. */
export function restoreFocus(): void {
  if (Platform.OS !== 'web') return;
  const { activeElement, body } = document;
  if (activeElement && activeElement !== body && isRendered(activeElement)) return;
  const screen = [...document.querySelectorAll('main')].find(isRendered);
  if (!screen) return;
  const control = lastFocusedControls.get(screen);
  (control && isRendered(control) ? control : screen).focus({ preventScroll: true });
}

/** Returns the props that make Space call `onActivate`. react-native-web does that only for the button role. */
export function getSpaceKeyProps(onActivate: () => void) {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onActivate();
    },
  };
}
