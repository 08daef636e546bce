import type { ScheduledClick } from '../protocol';
import { resumeContext } from './audioContext';

const CLICK_SECONDS = 0.05;
const DOWNBEAT = { frequencyHz: 1760, gain: 1 };
const OTHER_BEAT = { frequencyHz: 1175, gain: 0.55 };

/** A pending click is moved when the clock estimate has shifted it by more than this. */
const RESCHEDULE_THRESHOLD_SECONDS = 0.004;

const scheduledClicks = new Map<number, { oscillator: OscillatorNode; startTime: number }>();

function startOscillator(context: AudioContext, startTime: number, isDownbeat: boolean): OscillatorNode {
  const { frequencyHz, gain } = isDownbeat ? DOWNBEAT : OTHER_BEAT;
  const oscillator = new OscillatorNode(context, { frequency: frequencyHz, type: 'triangle' });
  const envelope = new GainNode(context);
  envelope.gain.setValueAtTime(gain, startTime);
  envelope.gain.exponentialRampToValueAtTime(0.001, startTime + CLICK_SECONDS);
  oscillator.connect(envelope).connect(context.destination);
  oscillator.start(startTime);
  oscillator.stop(startTime + CLICK_SECONDS);
  return oscillator;
}

function cancelClicksExcept(keptIds: Set<number>): void {
  for (const [id, { oscillator, startTime }] of scheduledClicks) {
    if (keptIds.has(id)) continue;
    if (startTime > oscillator.context.currentTime) oscillator.stop();
    scheduledClicks.delete(id);
  }
}

let latestClicks: ScheduledClick[] = [];

export async function scheduleClicks(clicks: ScheduledClick[]): Promise<boolean> {
  latestClicks = clicks;
  cancelClicksExcept(new Set(clicks.map((click) => click.id)));
  if (clicks.length === 0) return true;

  const context = await resumeContext();
  if (context.state !== 'running') return false;

  // Safari before 18.4 does not report outputLatency.
  const latencySeconds = context.baseLatency + (context.outputLatency ?? 0);
  const epochToContextSeconds = context.currentTime - Date.now() / 1000 - latencySeconds;
  for (const { id, atEpochMs, isDownbeat } of latestClicks) {
    const startTime = Math.max(context.currentTime, atEpochMs / 1000 + epochToContextSeconds);
    const existing = scheduledClicks.get(id);
    if (existing?.oscillator.context === context) {
      const isImminent = existing.startTime < context.currentTime + CLICK_SECONDS;
      if (isImminent || Math.abs(existing.startTime - startTime) < RESCHEDULE_THRESHOLD_SECONDS) continue;
      existing.oscillator.stop();
    }
    scheduledClicks.set(id, { startTime, oscillator: startOscillator(context, startTime, isDownbeat) });
  }
  return true;
}
