import { isInBackground, subscribeToForeground } from '../platform/foreground';

const CHECK_INTERVAL_MS = 100;
/** Above the timer resolution of browsers that reduce it for privacy. */
const MIN_CLOCK_STEP_MS = 40;
const MIN_SUSPENSION_MS = 5000;

interface Interruption {
  cause: 'foreground' | 'suspension' | 'clockStep';
  /** How far `Date.now()` has jumped relative to real time. */
  clockStepMs: number;
}

function readClocks() {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/**
 * Reports each event after which the clock estimate and open sockets cannot be trusted. A step is a change
 * in the difference between the wall clock and the monotonic clock. Returns the unsubscribe function.
 */
export function subscribeToInterruptions(listener: (interruption: Interruption) => void): () => void {
  let previous = readClocks();

  function measureInterval() {
    const current = readClocks();
    const elapsedMs = current.monotonicMs - previous.monotonicMs;
    const clockStepMs = current.wallMs - previous.wallMs - elapsedMs;
    previous = current;
    return { elapsedMs, clockStepMs };
  }

  const timer = setInterval(() => {
    if (isInBackground()) return;
    const { elapsedMs, clockStepMs } = measureInterval();
    if (Math.abs(clockStepMs) >= MIN_CLOCK_STEP_MS) listener({ cause: 'clockStep', clockStepMs });
    else if (elapsedMs >= MIN_SUSPENSION_MS) listener({ cause: 'suspension', clockStepMs: 0 });
  }, CHECK_INTERVAL_MS);

  const unsubscribeFromForeground = subscribeToForeground(() => {
    // The monotonic clock stops while a phone sleeps, so only a backward difference is a step.
    listener({ cause: 'foreground', clockStepMs: Math.min(0, measureInterval().clockStepMs) });
  });

  return () => {
    clearInterval(timer);
    unsubscribeFromForeground();
  };
}
