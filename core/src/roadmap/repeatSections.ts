import { getItem } from '../numbers';
import type { MeasureRange } from '../schemas/cue';
import type { Roadmap, Sign } from '../schemas/roadmap';
import { RoadmapError } from './RoadmapError';

type Ending = Sign<'endings'>;

/** A repeat with the endings that belong to it. */
export interface RepeatSection extends MeasureRange {
  passCount: number;
  endings: Ending[];
}

export function containsMeasure(range: MeasureRange, measure: number): boolean {
  return range.from <= measure && measure <= range.to;
}

/** Groups adjacent endings. A pass number that a group already has starts the next group. */
function groupEndings(endings: readonly Ending[]): Ending[][] {
  const groups: Ending[][] = [];
  for (const ending of [...endings].sort((left, right) => left.from - right.from)) {
    const group = groups.at(-1) ?? [];
    const isAdjacent = group.at(-1)?.to === ending.from - 1;
    const reusesPass = group.some((other) => other.passes.some((pass) => ending.passes.includes(pass)));
    if (isAdjacent && !reusesPass) group.push(ending);
    else groups.push([ending]);
  }
  return groups;
}

export function buildRepeatSections(roadmap: Roadmap): RepeatSection[] {
  const sections = (roadmap.repeats ?? []).map(({ from, to, times = 2 }): RepeatSection => ({
    from,
    to,
    passCount: times,
    endings: [],
  }));
  for (const endings of groupEndings(roadmap.endings ?? [])) {
    const range = { from: getItem(endings, 0).from, to: getItem(endings, endings.length - 1).to };
    const section = sections.find(({ to }) => containsMeasure(range, to));
    if (!section) throw new RoadmapError(roadmap, range.from, 'the ending has no closing repeat sign');
    if (range.from < section.from)
      throw new RoadmapError(roadmap, range.from, 'the ending starts before its repeat');
    section.endings = endings;
    section.passCount = Math.max(section.passCount, ...endings.flatMap((ending) => ending.passes));
  }
  return sections;
}
