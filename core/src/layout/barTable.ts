import { groupLinesByColumn } from '../detection/readingOrder';
import { clamp, getItem } from '../numbers';
import type { PageLayout, StaffLine } from '../schemas/layout';
import { getLineBars, getSkewOffset } from './staffLines';

export interface TableLine extends StaffLine {
  pageIndex: number;
  /** Vertical extent of the line's notes and dynamics: halfway to the neighbouring lines. */
  cropTop: number;
  cropBottom: number;
  bars: PrintedBar[];
}

export interface PrintedBar {
  /** Index into `BarTable.lines`. */
  lineIndex: number;
  firstMeasure: number;
  measureCount: number;
  left: number;
  right: number;
}

/** A layout flattened for constant-time look-up by measure. It is plain data, so a worklet can read it. */
export interface BarTable {
  firstMeasure: number;
  lastMeasure: number;
  lines: TableLine[];
  bars: PrintedBar[];
  /** Index into `bars` for each measure, starting with `firstMeasure`. */
  barIndexes: number[];
}

export interface PageLocation {
  barIndex: number;
  lineIndex: number;
  pageIndex: number;
  /** Fraction of the page width. */
  x: number;
}

/** Largest distance that a crop extends beyond its staff, as a page-height fraction. */
export const MAX_CROP_MARGIN = 0.045;

function listColumnLines(lines: StaffLine[], pageIndex: number): TableLine[] {
  const getMargin = (gap: number) => clamp(gap / 2, 0, MAX_CROP_MARGIN);
  return lines.map((line, index) => {
    const gapAbove = line.topFraction - (lines[index - 1]?.bottomFraction ?? -Infinity);
    const gapBelow = (lines[index + 1]?.topFraction ?? Infinity) - line.bottomFraction;
    return {
      ...line,
      pageIndex,
      bars: [],
      cropTop: Math.max(0, line.topFraction - getMargin(gapAbove)),
      cropBottom: Math.min(1, line.bottomFraction + getMargin(gapBelow)),
    };
  });
}

/** @param firstMeasure 0 if the piece has a pickup, else 1. */
export function buildBarTable(pages: readonly PageLayout[], firstMeasure: number): BarTable {
  const lines = pages.flatMap((page, pageIndex) =>
    groupLinesByColumn(page.lines).flatMap((column) => listColumnLines(column, pageIndex)),
  );
  const bars: PrintedBar[] = [];
  const barIndexes: number[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    const { barlines, measuresPerBar } = getLineBars(line);
    for (const [index, measureCount] of measuresPerBar.entries()) {
      const [left, right] = [getItem(barlines, index), getItem(barlines, index + 1)];
      const bar = { lineIndex, firstMeasure: firstMeasure + barIndexes.length, measureCount, left, right };
      bars.push(bar);
      line.bars.push(bar);
      barIndexes.push(...Array.from({ length: measureCount }, () => bars.length - 1));
    }
  }
  return { firstMeasure, lastMeasure: firstMeasure + barIndexes.length - 1, lines, bars, barIndexes };
}

/** Maps a position to the page. Past the last measure it stays at the end. The table must have a bar. */
export function locateMeasure(table: BarTable, measure: number, fraction: number): PageLocation {
  'worklet';
  const barIndex = getItem(
    table.barIndexes,
    clamp(measure, table.firstMeasure, table.lastMeasure) - table.firstMeasure,
  );
  const bar = getItem(table.bars, barIndex);
  const barFraction = clamp((measure - bar.firstMeasure + fraction) / bar.measureCount, 0, 1);
  return {
    barIndex,
    lineIndex: bar.lineIndex,
    pageIndex: getItem(table.lines, bar.lineIndex).pageIndex,
    x: bar.left + (bar.right - bar.left) * barFraction,
  };
}

/** Returns the printed bar at a point of the upright page. The clef counts as part of a line's first bar. */
export function findBarAtPoint(
  table: BarTable,
  pageIndex: number,
  x: number,
  y: number,
): PrintedBar | undefined {
  const bars = table.lines.find((line) => {
    const levelY = y - getSkewOffset(line, x);
    const isInColumn = x >= line.leftFraction && x <= line.rightFraction;
    return line.pageIndex === pageIndex && isInColumn && levelY >= line.cropTop && levelY <= line.cropBottom;
  })?.bars;
  return bars?.find((bar) => x <= bar.right) ?? bars?.at(-1);
}
