import { LIMITS } from '../limits';
import type { MeasureRange } from '../schemas/cue';
import type { Roadmap } from '../schemas/roadmap';
import { getFirstMeasure, getPrintedNumber } from './numbering';
import { RoadmapError } from './RoadmapError';

/** Lists every measure number that the roadmap refers to, by the name of its sign. */
function listReferences(roadmap: Roadmap): Record<string, (number | undefined)[]> {
  const { meters = [], tempos = [], repeats = [], endings = [], jumps = [] } = roadmap;
  const { holds = [], marks = [], numbering = [] } = roadmap;
  return {
    'meter change': meters.map((meter) => meter.measure),
    // A ramp ends at the start of `measure`, so a final rit. names the measure after the last.
    'tempo change': tempos.flatMap(({ measure, rampFrom }) =>
      rampFrom === undefined ? [measure] : [rampFrom, Math.max(rampFrom, measure - 1)],
    ),
    repeat: repeats.flatMap((repeat) => [repeat.from, repeat.to]),
    ending: endings.flatMap((ending) => [ending.from, ending.to]),
    jump: jumps.flatMap((jump) => [jump.at, jump.to]),
    Fine: jumps.map((jump) => jump.fine),
    Coda: jumps.flatMap((jump) => [jump.toCoda, jump.coda]),
    fermata: holds.map((hold) => hold.measure),
    'rehearsal mark': marks.map((mark) => mark.measure),
    'printed number': numbering.map((entry) => entry.measure),
  };
}

function checkReferences(roadmap: Roadmap, lastMeasure: number): void {
  const firstMeasure = getFirstMeasure(roadmap);
  const extent = `${getPrintedNumber(roadmap, firstMeasure)} to ${getPrintedNumber(roadmap, lastMeasure)}`;
  for (const [signName, measures] of Object.entries(listReferences(roadmap))) {
    for (const measure of measures.filter((value) => value !== undefined)) {
      if (!Number.isInteger(measure) || measure < firstMeasure || measure > lastMeasure) {
        throw new RoadmapError(
          roadmap,
          measure,
          `the ${signName} is outside the piece, which runs from ${extent}`,
        );
      }
    }
  }
}

function checkRanges(roadmap: Roadmap, ranges: readonly MeasureRange[], signName: string): void {
  let previousEnd = -Infinity;
  for (const { from, to } of [...ranges].sort((left, right) => left.from - right.from)) {
    if (to < from) throw new RoadmapError(roadmap, from, `the ${signName} ends before it starts`);
    if (from <= previousEnd) throw new RoadmapError(roadmap, from, `the ${signName} overlaps another`);
    previousEnd = to;
  }
}

function checkJumps(roadmap: Roadmap): void {
  for (const { at, to, fine, toCoda, coda } of roadmap.jumps ?? []) {
    if (to > at) throw new RoadmapError(roadmap, at, 'a D.S. must go back to an earlier measure');
    if (fine !== undefined && fine < to) {
      throw new RoadmapError(roadmap, fine, 'the Fine comes before the measure that its jump goes back to');
    }
    if ((toCoda === undefined) !== (coda === undefined)) {
      throw new RoadmapError(roadmap, at, 'a jump al Coda needs both a To Coda and a Coda');
    }
    if (coda !== undefined && coda <= at) {
      throw new RoadmapError(roadmap, coda, 'the Coda must come after its D.C. or D.S.');
    }
    if (toCoda !== undefined && (toCoda < to || toCoda > at)) {
      throw new RoadmapError(roadmap, toCoda, 'To Coda must be in the music that is played again');
    }
  }
}

function checkTempos(roadmap: Roadmap): void {
  const tempos = roadmap.tempos ?? [];
  const hasOpeningTempo = tempos.some((tempo) => tempo.measure <= 1 && tempo.rampFrom === undefined);
  for (const { measure, rampFrom } of tempos) {
    if (!hasOpeningTempo) {
      throw new RoadmapError(
        roadmap,
        rampFrom ?? measure,
        'a tempo change needs an opening tempo in the first measure',
      );
    }
    if (rampFrom === undefined) continue;
    if (rampFrom >= measure)
      throw new RoadmapError(roadmap, rampFrom, 'the rit. or accel. ends before it starts');
    if (tempos.some((other) => other.measure > rampFrom && other.measure < measure)) {
      throw new RoadmapError(roadmap, rampFrom, 'the rit. or accel. runs across another tempo change');
    }
  }
}

/** Throws a `RoadmapError` for the first sign that is invalid on its own or conflicts with another. */
export function validateRoadmap(roadmap: Roadmap, lastMeasure: number): void {
  if (lastMeasure > LIMITS.measuresPerPiece) {
    const limit = LIMITS.measuresPerPiece.toLocaleString('en-US');
    throw new RoadmapError(roadmap, lastMeasure, `a piece can have ${limit} measures at most`);
  }
  checkReferences(roadmap, lastMeasure);
  checkRanges(roadmap, roadmap.repeats ?? [], 'repeat');
  checkRanges(roadmap, roadmap.endings ?? [], 'ending');
  checkJumps(roadmap);
  checkTempos(roadmap);
}
