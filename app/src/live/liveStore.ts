import { create } from 'zustand';

export interface LiveConnection {
  /** Server time minus `Date.now()`. Null until the first estimate. */
  clockOffsetMs: number | null;
  isReconnecting: boolean;
}

/** The state of this device in its live session. `useLiveConnection` writes it. */
export const useLiveStore = create<LiveConnection>(() => ({ clockOffsetMs: null, isReconnecting: false }));
