import { sum } from '../numbers';
import type { Orientation, PageLayout, StaffLine } from '../schemas/layout';

export const DEFAULT_LINES_PER_PAGE = 10;
export const DEFAULT_MEASURES_PER_LINE = 4;

const PAGE_MARGINS: Record<Orientation, { horizontal: number; vertical: number }> = {
  portrait: { horizontal: 0.07, vertical: 0.08 },
  landscape: { horizontal: 0.05, vertical: 0.1 },
};

/** Height of an evenly spread staff, as a share of the distance between two lines. */
const STAFF_HEIGHT_RATIO = 0.4;

/** Spreads `lineCount` lines evenly inside the page margins. */
export function createEvenLines(
  lineCount: number,
  measuresPerLine: number,
  orientation: Orientation,
): StaffLine[] {
  const { horizontal, vertical } = PAGE_MARGINS[orientation];
  const pitch = (1 - 2 * vertical) / lineCount;
  return Array.from({ length: lineCount }, (_, lineIndex) => ({
    measures: measuresPerLine,
    topFraction: vertical + pitch * (lineIndex + 0.5 - STAFF_HEIGHT_RATIO / 2),
    bottomFraction: vertical + pitch * (lineIndex + 0.5 + STAFF_HEIGHT_RATIO / 2),
    leftFraction: horizontal,
    rightFraction: 1 - horizontal,
    barlines: [],
    measuresPerBar: [],
    skew: 0,
    repeatStarts: [],
    repeatEnds: [],
    source: 'manual',
    doubtful: false,
  }));
}

export function hasPrintedBars(line: StaffLine): boolean {
  return (
    line.barlines.length === line.measuresPerBar.length + 1 && sum(line.measuresPerBar) === line.measures
  );
}

/** Returns the line's printed bars, or one evenly spaced bar per measure if it has none. */
export function getLineBars(line: StaffLine): Pick<StaffLine, 'barlines' | 'measuresPerBar'> {
  if (hasPrintedBars(line)) return { barlines: line.barlines, measuresPerBar: line.measuresPerBar };
  const width = line.rightFraction - line.leftFraction;
  return {
    barlines: Array.from(
      { length: line.measures + 1 },
      (_, index) => line.leftFraction + width * (index / line.measures),
    ),
    measuresPerBar: Array.from({ length: line.measures }, () => 1),
  };
}

/** Returns the vertical displacement of a skewed staff at `x`, in page-height fractions. */
export function getSkewOffset(
  line: Pick<StaffLine, 'skew' | 'leftFraction' | 'rightFraction'>,
  x: number,
): number {
  'worklet';
  return line.skew * (x - (line.leftFraction + line.rightFraction) / 2);
}

export function countMeasures(pages: readonly PageLayout[]): number {
  return sum(pages.flatMap((page) => page.lines.map((line) => line.measures)));
}
