import { messageCodec } from '@tactus/viewer/protocol';
import { createBirpc } from 'birpc';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** The methods that the WebView double serves. A test can override or add one. */
export const viewerMethods = {
  describeDocument: jest.fn(async () => ({ pageCount: 3 })),
  measurePages: jest.fn(async () => Array.from({ length: 3 }, () => ({ width: 595, height: 842 }))),
  renderPage: jest.fn(async () => 'data:image/jpeg;base64,cGFnZQ=='),
  scheduleClicks: jest.fn(async () => true),
};

export const requestFocus = jest.fn();

/** `current` calls the app as the viewer page does. */
export const hostClient = { current: null };

/** Stands in for react-native-webview and speaks the viewer's protocol in strings. */
export function WebView({ ref, onMessage, ...props }) {
  const receiveRef = useRef(null);
  useImperativeHandle(ref, () => ({ postMessage: (message) => receiveRef.current(message), requestFocus }));
  useEffect(() => {
    hostClient.current = createBirpc(viewerMethods, {
      ...messageCodec,
      eventNames: ['notifyReady', 'notifyKeyDown'],
      on: (receive) => (receiveRef.current = receive),
      post: (data) => onMessage({ nativeEvent: { data } }),
    });
    hostClient.current.notifyReady();
  }, [onMessage]);
  return <View testID="viewer" {...props} />;
}
