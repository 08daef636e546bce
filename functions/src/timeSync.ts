import { defineCallableWithAuth } from './common/callable';
import { requireIdToken } from './common/caller';

/** Skips the account look-up: any I/O here would widen the error bound of each clock sample. */
export const timeSync = defineCallableWithAuth('timeSync', {}, requireIdToken, async () => ({
  serverMs: Date.now(),
}));
