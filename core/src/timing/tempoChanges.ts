import { UserFacingError } from '../errors';
import { LIMITS, MINUTE_MS } from '../limits';
import { clamp, getItem } from '../numbers';
import type { Cue, PieceStructure } from '../schemas/cue';
import { compilePlayback, getServerMs } from './playback';
import { findTempoStepMs } from './schedule';
import { listWrittenMeasures } from './writtenMeasures';

export function clampTempo(tempoBpm: number): number {
  return clamp(Math.round(tempoBpm), LIMITS.minTempoBpm, LIMITS.maxTempoBpm);
}

/** Returns the cue's tempo once all of its steps have taken effect. */
export function getTargetTempo(cue: Cue): number {
  return cue.tempoSteps.at(-1)?.tempoBpm ?? cue.tempoBpm;
}

/** Returns the cue's tempo after the steps that have taken effect by `serverMs`. */
export function getTempoAt(cue: Cue, serverMs: number): number {
  'worklet';
  let { tempoBpm } = cue;
  for (const step of cue.tempoSteps) {
    if (step.atServerMs <= serverMs) tempoBpm = step.tempoBpm;
  }
  return tempoBpm;
}

/** Converts a tempo at `fromMeasure` to the tempo at `toMeasure` that keeps the ratio of the written tempos. */
export function scaleTempo(
  piece: PieceStructure & Pick<Cue, 'beatsPerMeasure'>,
  tempoBpm: number,
  fromMeasure: number,
  toMeasure: number,
): number {
  if (!piece.roadmap.tempos?.length) return tempoBpm;
  const measures = listWrittenMeasures(piece, piece.beatsPerMeasure);
  const getSpeedAt = (measure: number) => measures.find((written) => written.measure === measure)?.speed ?? 1;
  return clampTempo((tempoBpm * getSpeedAt(toMeasure)) / getSpeedAt(fromMeasure));
}

/** Changes the tempo no earlier than `earliestServerMs`, leaving all earlier positions unchanged. */
export function addTempoStep<Value extends Cue>(
  cue: Value,
  tempoBpm: number,
  earliestServerMs: number,
): Value {
  const committedSteps = cue.tempoSteps.filter((step) => step.atServerMs < earliestServerMs);
  if (committedSteps.length >= LIMITS.tempoStepsPerCue) {
    throw new UserFacingError(
      `One run can have ${LIMITS.tempoStepsPerCue} tempo changes at most. Stop and play again.`,
    );
  }
  const atServerMs = findTempoStepMs(
    compilePlayback({ ...cue, tempoSteps: committedSteps }),
    earliestServerMs,
  );
  return { ...cue, tempoSteps: [...committedSteps, { atServerMs, tempoBpm }] };
}

export interface SpeedTrainer {
  incrementBpm: number;
  goalBpm: number;
}

/** Returns the tempo of the pass that follows one at `tempoBpm`. A tempo above the goal is kept. */
export function getNextPassTempo(tempoBpm: number, { incrementBpm, goalBpm }: SpeedTrainer): number {
  return clamp(goalBpm, tempoBpm, tempoBpm + incrementBpm);
}

/** Raises the tempo of a looping cue at the start of each pass, until the goal or an open fermata. */
export function applySpeedTrainer<Value extends Cue>(cue: Value, trainer: SpeedTrainer): Value {
  const playback = compilePlayback({ ...cue, tempoSteps: [] });
  if (!playback.loop) return cue;
  const { fromOffset, length } = playback.loop;
  const passBeats = length * getItem(playback.timeline.measures, cue.startIndex).speed;
  const haltProgress = playback.openHold?.progress ?? Infinity;

  const tempoSteps: Cue['tempoSteps'] = [];
  let passProgress = fromOffset + length;
  let atServerMs = getServerMs(playback, passProgress);
  let { tempoBpm } = cue;
  while (tempoBpm < trainer.goalBpm && passProgress <= haltProgress) {
    tempoBpm = getNextPassTempo(tempoBpm, trainer);
    tempoSteps.push({ atServerMs, tempoBpm });
    passProgress += length;
    atServerMs += (passBeats * MINUTE_MS) / tempoBpm;
  }
  return { ...cue, tempoSteps };
}
