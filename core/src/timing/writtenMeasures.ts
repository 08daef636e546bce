import { DEFAULT_TEMPO_BPM } from '../limits';
import { sum } from '../numbers';
import { findSignInEffect, listMeasures } from '../roadmap/numbering';
import type { PieceStructure } from '../schemas/cue';
import type { Roadmap } from '../schemas/roadmap';

interface MeasureMeter {
  measure: number;
  /** Length of this measure in beats. */
  beatCount: number;
  /** Beats in a full bar of the meter in effect. */
  meterBeats: number;
  /** Beats of the bar that precede this measure: above 0 for a pickup and the second half of a split bar. */
  leadingBeats: number;
}

export interface WrittenMeasure extends MeasureMeter {
  /** Written tempo at the start of the measure, as a multiple of the opening tempo. */
  speed: number;
  /** Change of `speed` per beat, in a rit. or accel. */
  speedSlope: number;
}

function listMeters(piece: PieceStructure, beatsPerMeasure: number): MeasureMeter[] {
  const { meters = [], pickupBeats } = piece.roadmap;
  const lastingMeters = meters.filter((meter) => !meter.once);
  const singleBeatCounts = new Map(
    meters.filter((meter) => meter.once).map((meter) => [meter.measure, meter.beats]),
  );
  if (pickupBeats) singleBeatCounts.set(0, pickupBeats);

  const result: MeasureMeter[] = [];
  for (const measure of listMeasures(piece)) {
    // A pickup takes the meter of measure 1.
    const meterBeats = findSignInEffect(lastingMeters, Math.max(measure, 1))?.beats ?? beatsPerMeasure;
    const beatCount = singleBeatCounts.get(measure) ?? meterBeats;
    const previous = result.at(-1);
    const completesBar = previous?.leadingBeats === 0 && previous.beatCount + beatCount === meterBeats;
    const leadingBeats = measure === 0 || completesBar ? Math.max(0, meterBeats - beatCount) : 0;
    result.push({ measure, beatCount, meterBeats, leadingBeats });
  }
  return result;
}

/** Sorts by measure. At one measure a ramp's target precedes a plain tempo, which is then an "a tempo". */
function sortTempos({ tempos = [] }: Roadmap) {
  return [...tempos].sort(
    (left, right) =>
      left.measure - right.measure || (left.rampFrom ?? left.measure) - (right.rampFrom ?? right.measure),
  );
}

export function getOpeningTempo(roadmap: Roadmap): number {
  return sortTempos(roadmap)[0]?.bpm ?? DEFAULT_TEMPO_BPM;
}

/** Lists the meter and tempo of each measure, in written order. */
export function listWrittenMeasures(piece: PieceStructure, beatsPerMeasure: number): WrittenMeasure[] {
  const tempos = sortTempos(piece.roadmap);
  const openingBpm = getOpeningTempo(piece.roadmap);
  const measures = listMeters(piece, beatsPerMeasure).map((meter) => ({
    ...meter,
    speed: (findSignInEffect(tempos, meter.measure)?.bpm ?? openingBpm) / openingBpm,
    speedSlope: 0,
  }));

  for (const { rampFrom, measure: rampEnd, bpm } of tempos) {
    if (rampFrom === undefined) continue;
    const rampMeasures = measures.filter(({ measure }) => measure >= rampFrom && measure < rampEnd);
    let speed = rampMeasures[0]?.speed ?? 1;
    const speedSlope = (bpm / openingBpm - speed) / sum(rampMeasures.map(({ beatCount }) => beatCount));
    for (const rampMeasure of rampMeasures) {
      Object.assign(rampMeasure, { speed, speedSlope });
      speed += speedSlope * rampMeasure.beatCount;
    }
  }
  return measures;
}
