import { getFirstMeasure, type BarTable, type Piece, type RepeatSign, type Roadmap } from '@tactus/core';

import { addSigns, isSameSlot, type BarSign, type SignDetails } from './barSigns';

/** Inverse of `buildRoadmap`. */
export function listRoadmapSigns(roadmap: Roadmap): BarSign[] {
  const firstMeasure = getFirstMeasure(roadmap);
  const signs: BarSign[] = [];
  function addSign(measure: number | undefined, details: SignDetails): void {
    if (measure === undefined) return;
    const sign = { ...details, measureIndex: measure - firstMeasure };
    if (!signs.some((other) => isSameSlot(other, sign))) signs.push(sign);
  }

  if (roadmap.pickupBeats) addSign(firstMeasure, { type: 'pickup', beats: roadmap.pickupBeats });
  roadmap.numbering?.forEach(({ measure, printed }) => addSign(measure, { type: 'number', printed }));
  roadmap.marks?.forEach(({ measure, label }) => addSign(measure, { type: 'mark', label }));
  roadmap.meters?.forEach(({ measure, beats, once }) =>
    addSign(measure, { type: once ? 'shortBar' : 'meter', beats }),
  );
  roadmap.holds?.forEach(({ measure, beat, beats }) => addSign(measure, { type: 'fermata', beat, beats }));
  roadmap.endings?.forEach(({ from, to, passes }) =>
    addSign(from, { type: 'ending', passes, measureCount: to - from + 1 }),
  );
  for (const { measure, bpm, rampFrom } of roadmap.tempos ?? []) {
    if (rampFrom === undefined) addSign(measure, { type: 'tempo', bpm });
    else addSign(rampFrom, { type: 'ramp', bpm, measureCount: measure - rampFrom });
  }
  for (const { from, to, times = 2 } of roadmap.repeats ?? []) {
    if (from !== firstMeasure) addSign(from, { type: 'repeatStart' });
    addSign(to, { type: 'repeatEnd', times });
  }
  for (const { at, to, fine, toCoda, coda, withRepeats = false } of roadmap.jumps ?? []) {
    if (to !== firstMeasure) addSign(to, { type: 'segno' });
    addSign(at, { type: to === firstMeasure ? 'daCapo' : 'dalSegno', withRepeats });
    addSign(fine, { type: 'fine' });
    addSign(toCoda, { type: 'toCoda' });
    addSign(coda, { type: 'coda' });
  }
  return addSigns([], signs);
}

/** Returns the `signs` whose type and measure match none of `excludedSigns`. */
export function excludeSigns<Sign extends BarSign | RepeatSign>(
  signs: Sign[],
  excludedSigns: (BarSign | RepeatSign)[],
): Sign[] {
  return signs.filter(
    (sign) =>
      !excludedSigns.some(
        ({ type, measureIndex }) => type === sign.type && measureIndex === sign.measureIndex,
      ),
  );
}

/** Lists the signs as the instructor saved them: without a removed opening sign that a repeat implies. */
export function listPieceSigns({ roadmap, removedRepeatSigns = [] }: Piece): BarSign[] {
  return excludeSigns(listRoadmapSigns(roadmap), removedRepeatSigns);
}

/** Lists the repeat signs that detection found on a sheet. */
export function listDetectedSigns({ lines, firstMeasure }: BarTable): BarSign[] {
  return lines.flatMap(({ bars, repeatStarts, repeatEnds }) =>
    bars.flatMap((bar, barIndex) => {
      const measureIndex = bar.firstMeasure - firstMeasure;
      const signs: BarSign[] = [];
      if (repeatStarts.includes(barIndex) && measureIndex > 0)
        signs.push({ type: 'repeatStart', measureIndex });
      if (repeatEnds.includes(barIndex))
        signs.push({ type: 'repeatEnd', times: 2, measureIndex: measureIndex + bar.measureCount - 1 });
      return signs;
    }),
  );
}
