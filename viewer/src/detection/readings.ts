import { getItem, getMedian, LIMITS, sum, type BarReading } from '@tactus/core';

import { isAccepted, type BarBoundaries } from './bars';
import type { MeasureCount } from './multiBarRests';
import { getLength, type Run } from './series';
import { ACCEPTED_CONFIDENCE, type Barline } from './symbols/barlines';
import { CERTAIN_CONFIDENCE } from './symbols/strokes';

// A candidate between these confidences makes its line doubtful. Stems that pass for barlines reach about 0.9.
const MIN_UNDECIDED_CONFIDENCE = 0.1;
const MAX_UNDECIDED_CONFIDENCE = 0.93;

/** A line's first bar may be an upbeat if it is narrower than this share of the median bar. */
const MAX_UPBEAT_WIDTH_SHARE = 0.6;

interface Bar extends Run {
  opening: Barline;
  closing: Barline;
  count: MeasureCount;
}

/** The readings of one system. Their barlines are page columns. */
export interface SystemReadings {
  best: BarReading;
  alternatives: BarReading[];
  isDoubtful: boolean;
  uncertainRests: number[];
  upbeatCount: number;
  endsSection: boolean;
}

function createReading(bars: Bar[]): BarReading {
  const measuresPerBar = bars.map((bar) => bar.count.value);
  return {
    measures: Math.min(sum(measuresPerBar), LIMITS.measuresPerPiece),
    measuresPerBar,
    barlines: [getItem(bars, 0).start, ...bars.map((bar) => bar.closing.end)],
    repeatStarts: bars.flatMap((bar, index) => (bar.opening.opensRepeat ? [index] : [])),
    repeatEnds: bars.flatMap((bar, index) => (bar.closing.closesRepeat ? [index] : [])),
  };
}

function getMargin(barline: Barline): number {
  return Math.abs(barline.confidence - ACCEPTED_CONFIDENCE);
}

function isUndecided({ confidence }: Barline): boolean {
  return confidence > MIN_UNDECIDED_CONFIDENCE && confidence < MAX_UNDECIDED_CONFIDENCE;
}

function countUpbeats(bars: Bar[]): number {
  const maxWidth = MAX_UPBEAT_WIDTH_SHARE * getMedian(bars.map(getLength));
  return bars.filter((bar, index) => bar.opening.isDouble || (index === 0 && getLength(bar) < maxWidth))
    .length;
}

/** Returns the best reading of a system and those one decision away from it; null if it has no bar. */
export function listReadings(
  { opening, candidates, minBarWidth }: BarBoundaries,
  countMeasures: (bar: Run) => MeasureCount,
): SystemReadings | null {
  const createBars = (toggled?: Barline): Bar[] =>
    candidates
      .filter((barline) => (barline === toggled ? !isAccepted(barline) : isAccepted(barline)))
      .slice(0, LIMITS.barsPerLine)
      .map((closing, index, barlines) => {
        const previous = barlines[index - 1] ?? opening;
        const columns = { start: previous.end, end: closing.start };
        return { ...columns, opening: previous, closing, count: countMeasures(columns) };
      });

  const bars = createBars();
  if (bars.length === 0) return null;
  const barlineAlternatives = candidates
    .filter((barline) => barline.confidence < CERTAIN_CONFIDENCE)
    .sort((first, second) => getMargin(first) - getMargin(second))
    .map(createBars)
    .filter((alternative) => alternative.length > 0);
  const restAlternatives = bars.flatMap((bar, index) =>
    bar.count.alternatives.map((value) => bars.with(index, { ...bar, count: { ...bar.count, value } })),
  );
  return {
    best: createReading(bars),
    alternatives: [...restAlternatives, ...barlineAlternatives].map(createReading),
    isDoubtful:
      bars.some((bar) => bar.count.isDoubtful || getLength(bar) < minBarWidth) ||
      candidates.some(isUndecided),
    uncertainRests: bars.flatMap((bar, index) => (bar.count.isDoubtful ? [index] : [])),
    upbeatCount: countUpbeats(bars),
    endsSection: getItem(bars, bars.length - 1).closing.isDouble,
  };
}
