import { DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { viewerFrameRef } from '../viewer/viewerClient';
import { subscribeToKeys } from './keyboard';

const requestFocus = jest.fn();

function hideKeyboard({ focusedInput }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  DeviceEventEmitter.emit('keyboardDidHide');
}

let unsubscribe;
beforeEach(() => {
  viewerFrameRef.current = { requestFocus };
  unsubscribe = subscribeToKeys(() => true);
  requestFocus.mockClear();
});
afterEach(() => unsubscribe());

test('the viewer takes the focus back when editing ends', () => {
  hideKeyboard({ focusedInput: null });

  expect(requestFocus).toHaveBeenCalledTimes(1);
});

test('a focused field keeps the focus on iOS, where the keyboard may be floating, but not on Android', () => {
  hideKeyboard({ focusedInput: {} });

  expect(requestFocus).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
