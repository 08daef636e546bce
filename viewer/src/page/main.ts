import { createBirpc } from 'birpc';

import { messageCodec, type DocumentMethods, type HostMethods, type ViewerMethods } from '../protocol';
import { startDocumentWorker } from './documentWorker';
import { scheduleClicks } from './metronome';

/** Started on first use: a device whose pages are already drawn never needs it. */
let worker: ReturnType<typeof startDocumentWorker> | undefined;
const isInFrame = window.parent !== window;

const host = createBirpc<HostMethods, Omit<ViewerMethods, keyof DocumentMethods>>(
  { scheduleClicks },
  {
    ...messageCodec,
    eventNames: ['notifyReady', 'notifyKeyDown'],
    resolver: (name, pageMethod) =>
      pageMethod ?? (worker ??= startDocumentWorker())[name as keyof DocumentMethods],
    post: (message: string) =>
      isInFrame
        ? window.parent.postMessage(message, location.origin)
        : window.ReactNativeWebView?.postMessage(message),
    // react-native-webview dispatches on `document` on Android and on `window` on iOS; capturing receives both.
    on: (receive) =>
      window.addEventListener(
        'message',
        (event) => {
          if (!isInFrame || event.origin === location.origin) receive(event.data);
        },
        { capture: true },
      ),
  },
);

// On a phone this page holds the keyboard focus on behalf of the app, to receive page-turner pedals.
window.addEventListener('keydown', (event) => {
  // Android's WebView passes the focus to another native view when an arrow key is not handled.
  if (event.key.startsWith('Arrow')) event.preventDefault();
  if (!event.repeat) void host.notifyKeyDown(event.key);
});
window.addEventListener('load', () => void host.notifyReady());
