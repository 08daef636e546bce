import { messageCodec, type HostMethods, type ViewerMethods } from '@tactus/viewer/protocol';
import { createBirpc } from 'birpc';
import { createRef } from 'react';
import { create } from 'zustand';

import type { ViewerFrameHandle } from '../platform/ViewerFrame';

const CALL_TIMEOUT_MS = 60_000;

export const viewerFrameRef = createRef<ViewerFrameHandle>();
export const viewerKeyListeners = new Set<(key: string) => void>();

/** Counts the viewer's restarts. The count is the frame's React key. */
export const useViewerRestartCount = create(() => 0);

/** Messages sent before the page has loaded; null once it has. */
let queuedMessages: string[] | null = [];
let deliverMessage: (message: string) => void;

export function receiveViewerMessage(message: string): void {
  deliverMessage(message);
}

export function focusViewer(): void {
  viewerFrameRef.current?.requestFocus();
}

/** Fails the calls in flight and replaces the page. Callers retry against the new page. */
export function restartViewer(): void {
  queuedMessages = [];
  viewer.$rejectPendingCalls();
  useViewerRestartCount.setState((restartCount) => restartCount + 1);
}

/** The viewer's methods. Calls made before its page has loaded wait for it. */
export const viewer = createBirpc<ViewerMethods, HostMethods>(
  {
    notifyReady() {
      queuedMessages?.forEach((message) => viewerFrameRef.current?.postMessage(message));
      queuedMessages = null;
      if (viewerKeyListeners.size > 0) focusViewer();
    },
    notifyKeyDown: (key) => viewerKeyListeners.forEach((listener) => listener(key)),
  },
  {
    ...messageCodec,
    timeout: CALL_TIMEOUT_MS,
    onTimeoutError: restartViewer,
    on: (receive) => (deliverMessage = receive),
    post(message: string) {
      if (queuedMessages) queuedMessages.push(message);
      else viewerFrameRef.current?.postMessage(message);
    },
  },
);
