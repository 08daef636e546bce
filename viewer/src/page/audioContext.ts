/** `AudioContext.resume` stays pending while autoplay is blocked, so it is awaited for at most this long. */
const RESUME_TIMEOUT_MS = 300;

/** Longer than any audio buffer, within which `currentTime` does not advance. */
const STALL_TIMEOUT_MS = 500;

let sharedContext: AudioContext | undefined;
let lastClockChange = { currentTime: 0, observedAtMs: 0 };

/** Returns true if a context that has run has kept the same `currentTime` for `STALL_TIMEOUT_MS`. */
function detectStall({ currentTime }: AudioContext): boolean {
  const nowMs = performance.now();
  if (currentTime !== lastClockChange.currentTime) lastClockChange = { currentTime, observedAtMs: nowMs };
  return currentTime > 0 && nowMs - lastClockChange.observedAtMs >= STALL_TIMEOUT_MS;
}

/** Returns the page's audio context, which is running unless autoplay is blocked. */
export async function resumeContext(): Promise<AudioContext> {
  // The "playback" session type sounds even when an iPhone's silent switch is on.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';
  // After a return from the background, iOS can leave a context that never resumes (WebKit bug 263627).
  if (sharedContext && detectStall(sharedContext)) {
    void sharedContext.close();
    sharedContext = undefined;
  }
  const context = (sharedContext ??= new AudioContext());
  if (context.state !== 'running') {
    await Promise.race([context.resume(), new Promise((resolve) => setTimeout(resolve, RESUME_TIMEOUT_MS))]);
  }
  return context;
}
