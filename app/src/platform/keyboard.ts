import { Keyboard, Platform, TextInput } from 'react-native';

import { focusViewer, viewerKeyListeners } from '../viewer/viewerClient';

/** Receives a `KeyboardEvent.key` value and returns whether it handled the key. */
type KeyListener = (key: string) => boolean;

/** True when the key belongs to a field, a dialog, or a control that was focused from the keyboard. */
function isKeyForFocusedElement({ key, target }: KeyboardEvent, isKeyboardFocus: boolean): boolean {
  if (!(target instanceof Element) || target === document.body) return false;
  return target.closest('input, textarea, select, [aria-modal]') !== null || (key === ' ' && isKeyboardFocus);
}

function subscribeInBrowser(listener: KeyListener): () => void {
  const subscription = new AbortController();
  const options = { capture: true, signal: subscription.signal };
  let isKeyboardFocus = false;
  window.addEventListener('pointerdown', () => (isKeyboardFocus = false), options);
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Tab') isKeyboardFocus = true;
      const isPlainPress = !event.repeat && !event.altKey && !event.ctrlKey && !event.metaKey;
      if (!isPlainPress || isKeyForFocusedElement(event, isKeyboardFocus) || !listener(event.key)) return;
      event.preventDefault();
      event.stopPropagation();
    },
    options,
  );
  return () => subscription.abort();
}

function handleKeyboardHide(): void {
  // An iPad also reports a floating or undocked keyboard as hidden, while its field is still being edited.
  const isEditing = Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput() !== null;
  if (!isEditing) focusViewer();
}

/** React Native has no hardware key events, so the viewer's WebView takes the focus and forwards them. */
function subscribeOnPhone(listener: KeyListener): () => void {
  viewerKeyListeners.add(listener);
  focusViewer();
  const keyboardSubscription = Keyboard.addListener('keyboardDidHide', handleKeyboardHide);
  return () => {
    viewerKeyListeners.delete(listener);
    keyboardSubscription.remove();
  };
}

/** Reports presses of hardware keys, page-turner pedals included. Returns the unsubscribe function. */
export const subscribeToKeys = Platform.OS === 'web' ? subscribeInBrowser : subscribeOnPhone;
