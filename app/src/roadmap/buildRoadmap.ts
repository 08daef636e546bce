import { getFirstMeasure, RoadmapError, type Roadmap, type Sign } from '@tactus/core';

import { SIGN_NAMES, type BarSign, type SignType } from './barSigns';

type SelectSigns = <Type extends SignType>(...types: Type[]) => (BarSign & { type: Type; measure: number })[];

function createSelector(signs: BarSign[], firstMeasure: number): SelectSigns {
  return <Type extends SignType>(...types: Type[]) =>
    signs
      .filter((sign): sign is BarSign & { type: Type } => types.some((type) => type === sign.type))
      .map((sign) => ({ ...sign, measure: firstMeasure + sign.measureIndex }));
}

/** Returns the part of a roadmap that numbers the measures. It is valid for any list of signs. */
export function buildNumbering(signs: BarSign[]): Roadmap {
  const pickupBeats = createSelector(signs, 0)('pickup')[0]?.beats;
  const select = createSelector(signs, getFirstMeasure({ pickupBeats }));
  return { pickupBeats, numbering: select('number').map(({ measure, printed }) => ({ measure, printed })) };
}

/** A closing sign with no opening sign repeats from the end of the previous repeat and its endings, or from the top. */
function buildRepeats(
  select: SelectSigns,
  numbering: Roadmap,
  endings: Sign<'endings'>[],
): Sign<'repeats'>[] {
  const starts = select('repeatStart').map(({ measure }) => measure);
  let previousEnd = getFirstMeasure(numbering) - 1;
  const repeats = select('repeatEnd').map(({ measure: to, times }) => {
    const laterEndings = endings.filter(
      (ending) => ending.to > previousEnd && ending.to < to && !ending.passes.includes(1),
    );
    const from =
      starts.findLast((start) => start > previousEnd && start <= to) ??
      (laterEndings.at(-1)?.to ?? previousEnd) + 1;
    previousEnd = to;
    return { from, to, times };
  });
  const unclosedStart = starts.find((start) => !repeats.some(({ from }) => from === start));
  if (unclosedStart !== undefined)
    throw new RoadmapError(numbering, unclosedStart, 'the repeat has no closing sign');
  return repeats;
}

/** Each jump takes the To Coda in the music that it replays. The Fine belongs to the last jump. */
function buildJumps(select: SelectSigns, numbering: Roadmap): Sign<'jumps'>[] {
  const unusedSigns = new Set(select('fine', 'toCoda', 'coda'));
  function takeSign(type: SignType, isInRange: (measure: number) => boolean): number | undefined {
    const sign = [...unusedSigns].find(
      (candidate) => candidate.type === type && isInRange(candidate.measure),
    );
    if (sign) unusedSigns.delete(sign);
    return sign?.measure;
  }

  const jumps = select('daCapo', 'dalSegno').map(({ type, measure: at, withRepeats }, index, { length }) => {
    const to =
      type === 'daCapo'
        ? getFirstMeasure(numbering)
        : select('segno').findLast(({ measure }) => measure <= at)?.measure;
    if (to === undefined) throw new RoadmapError(numbering, at, 'the D.S. has no Segno before it');
    const toCoda = takeSign('toCoda', (measure) => measure >= to && measure <= at);
    const coda = toCoda === undefined ? undefined : takeSign('coda', () => true);
    return { at, to, toCoda, coda, fine: takeSign('fine', () => index === length - 1), withRepeats };
  });
  const [unusedSign] = [
    ...unusedSigns,
    ...select('segno').filter(({ measure }) => !jumps.some(({ to }) => to === measure)),
  ];
  if (unusedSign) {
    const { type, measure } = unusedSign;
    const missingSignName = type === 'coda' ? SIGN_NAMES.toCoda : 'D.C. or D.S.';
    throw new RoadmapError(numbering, measure, `no ${missingSignName} leads to the ${SIGN_NAMES[type]}`);
  }
  return jumps;
}

/**
 * Pairs signs, given in measure order, into a roadmap.
 * @throws {RoadmapError} if a sign lacks its counterpart.
 */
export function buildRoadmap(signs: BarSign[]): Roadmap {
  const numbering = buildNumbering(signs);
  const select = createSelector(signs, getFirstMeasure(numbering));
  const endings = select('ending').map(({ measure, measureCount, passes }) => ({
    from: measure,
    to: measure + measureCount - 1,
    passes,
  }));
  return {
    ...numbering,
    endings,
    repeats: buildRepeats(select, numbering, endings),
    jumps: buildJumps(select, numbering),
    meters: select('meter', 'shortBar').map(({ type, measure, beats }) => ({
      measure,
      beats,
      once: type === 'shortBar',
    })),
    tempos: [
      ...select('tempo').map(({ measure, bpm }) => ({ measure, bpm })),
      ...select('ramp').map(({ measure, measureCount, bpm }) => ({
        rampFrom: measure,
        measure: measure + measureCount,
        bpm,
      })),
    ],
    holds: select('fermata').map(({ measure, beat, beats }) => ({ measure, beat, beats })),
    marks: select('mark').map(({ measure, label }) => ({ measure, label })),
  };
}
