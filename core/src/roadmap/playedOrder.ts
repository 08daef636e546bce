import { LIMITS } from '../limits';
import type { Roadmap, Sign } from '../schemas/roadmap';
import { getFirstMeasure } from './numbering';
import { buildRepeatSections, containsMeasure, type RepeatSection } from './repeatSections';
import { RoadmapError } from './RoadmapError';
import { validateRoadmap } from './validation';

type SectionState = RepeatSection & { pass: number };

/** `pending` until the jump is taken, `taken` while its Fine and To Coda apply, `inCoda` after To Coda. */
type JumpState = Sign<'jumps'> & { status: 'pending' | 'taken' | 'inCoda' };

interface UnrollState {
  sections: SectionState[];
  jumps: JumpState[];
  playedMeasures: Set<number>;
}

function findEnding(section: SectionState, measure: number) {
  return section.endings.find((ending) => containsMeasure(ending, measure));
}

function isInSkippedEnding({ sections }: UnrollState, measure: number): boolean {
  return sections.some((section) => findEnding(section, measure)?.passes.includes(section.pass) === false);
}

/** True when no repeat will bring playback to `measure` again. */
function isLastPass({ sections }: UnrollState, measure: number): boolean {
  return sections.every((section) => {
    const ending = findEnding(section, measure);
    if (ending) return section.pass >= Math.max(...ending.passes);
    return !containsMeasure(section, measure) || section.pass >= section.passCount;
  });
}

function takeFineOrCoda(state: UnrollState, measure: number): number | undefined {
  const hasFine = state.jumps.some((jump) => jump.status !== 'pending' && jump.fine === measure);
  const codaJump = state.jumps.find((jump) => jump.status === 'taken' && jump.toCoda === measure);
  if ((!hasFine && !codaJump) || !isLastPass(state, measure)) return undefined;
  if (!codaJump) return Infinity;
  codaJump.status = 'inCoda';
  return codaJump.coda;
}

function takeRepeat(state: UnrollState, measure: number): number | undefined {
  const section = state.sections.find(
    (candidate) =>
      candidate.pass < candidate.passCount &&
      (candidate.to === measure || findEnding(candidate, measure)?.to === measure),
  );
  if (section) section.pass += 1;
  return section?.from;
}

function takeJump(state: UnrollState, measure: number): number | undefined {
  const jump = state.jumps.find((candidate) => candidate.status === 'pending' && candidate.at === measure);
  if (!jump) return undefined;
  jump.status = 'taken';
  for (const section of state.sections) {
    const skipsRepeat = !jump.withRepeats && state.playedMeasures.has(section.to);
    section.pass = skipsRepeat ? section.passCount : 1;
  }
  return jump.to;
}

/**
 * Unrolls repeats, endings and jumps into the list of measures as they are played.
 * @throws {RoadmapError} if the roadmap cannot be played.
 */
export function playedOrder(roadmap: Roadmap, lastMeasure: number): number[] {
  validateRoadmap(roadmap, lastMeasure);
  const state: UnrollState = {
    sections: buildRepeatSections(roadmap).map((section) => ({ ...section, pass: 1 })),
    jumps: (roadmap.jumps ?? []).map((jump) => ({ ...jump, status: 'pending' })),
    playedMeasures: new Set(),
  };
  const order: number[] = [];
  let measure = getFirstMeasure(roadmap);
  while (measure <= lastMeasure) {
    if (isInSkippedEnding(state, measure)) {
      measure += 1;
      continue;
    }
    if (order.length === LIMITS.playedMeasuresPerPiece) {
      const limit = LIMITS.playedMeasuresPerPiece.toLocaleString('en-US');
      throw new RoadmapError(roadmap, measure, `with its repeats a piece can have ${limit} measures at most`);
    }
    order.push(measure);
    state.playedMeasures.add(measure);
    measure =
      takeFineOrCoda(state, measure) ?? takeRepeat(state, measure) ?? takeJump(state, measure) ?? measure + 1;
  }
  return order;
}
