import type { TransferOptions } from '@tactus/app/src/config/mediaStore';
import { UserFacingError } from '@tactus/core';

const STALL_TIMEOUT_MS = 20_000;
const STALL_CHECK_INTERVAL_MS = 1000;

/**
 * Runs a transfer, aborting it when it makes no progress for `STALL_TIMEOUT_MS` or the caller cancels.
 * @param action names the transfer in error messages.
 * @returns the HTTP status.
 */
export async function runTransfer(
  action: string,
  transfer: (options: TransferOptions) => Promise<number>,
  { onProgress, signal }: TransferOptions = {},
): Promise<number> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  // Counted in ticks: iOS continues an upload while the app is suspended, and a timeout would expire on resume.
  let idleMs = 0;
  const stallTimer = setInterval(() => {
    idleMs += STALL_CHECK_INTERVAL_MS;
    if (idleMs >= STALL_TIMEOUT_MS) abortTransfer();
  }, STALL_CHECK_INTERVAL_MS);
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);

  function handleProgress(fraction: number): void {
    idleMs = 0;
    onProgress?.(fraction);
  }

  try {
    return await transfer({ onProgress: handleProgress, signal: controller.signal });
  } catch (cause) {
    if (signal?.aborted) throw new UserFacingError(`The ${action} was cancelled.`, { cause });
    if (cause instanceof Error && cause.name === 'QuotaExceededError') throw cause;
    const outcome = controller.signal.aborted ? 'stalled' : 'failed';
    throw new UserFacingError(`The ${action} ${outcome}. Check your connection and try again.`, { cause });
  } finally {
    clearInterval(stallTimer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
