import { clamp, getItem, type BarReading, type DetectedLine } from '@tactus/core';

import { findBarBoundaries } from './bars';
import type { Bitmap } from './image/bitmap';
import { applySkew, type Point } from './image/transforms';
import { countBarMeasures, type MeasureCount } from './multiBarRests';
import { readMeasureNumber } from './numbers/readNumber';
import { listReadings } from './readings';
import type { Run } from './series';
import { isDamaged } from './staves/damage';
import { getBottomY, getTopY } from './staves/staff';
import type { Strip } from './symbols/strip';

const FRACTION_DIGITS = 4;

function roundFraction(value: number, minimum = 0): number {
  return Number(clamp(value, minimum, 1).toFixed(FRACTION_DIGITS));
}

/** Memoizes `countBarMeasures`, because the alternative readings of a line share most of their bars. */
function createMeasureCounter(page: Bitmap, strips: Strip[]) {
  const counts = new Map<string, MeasureCount>();
  return (bar: Run): MeasureCount => {
    const key = `${bar.start}:${bar.end}`;
    const count = counts.get(key) ?? countBarMeasures(page, strips, bar);
    counts.set(key, count);
    return count;
  };
}

/**
 * Reads the system whose staves are `strips`, in fractions of the page as it was before `skewAngle` was
 * removed. Returns null for staves without music.
 */
export function detectLine(page: Bitmap, skewAngle: number, strips: Strip[]): DetectedLine | null {
  const boundaries = findBarBoundaries(page, strips);
  const readings = listReadings(boundaries, createMeasureCounter(page, strips));
  if (!readings) return null;

  const topStaff = getItem(strips, 0).staff;
  const bottomStaff = getItem(strips, strips.length - 1).staff;
  const getFractions = (point: Point): Point => {
    const { x, y } = applySkew(page, skewAngle, point);
    return { x: roundFraction(x / page.width), y: roundFraction(y / page.height) };
  };
  const getAxisPoint = (x: number) =>
    getFractions({ x, y: (getTopY(topStaff, x) + getBottomY(bottomStaff, x)) / 2 });
  const convertReading = (reading: BarReading) => ({
    ...reading,
    barlines: reading.barlines.map((x) => getAxisPoint(x).x),
  });

  const leftEnd = getAxisPoint(boundaries.left);
  const rightEnd = getAxisPoint(boundaries.right);
  const middleX = (boundaries.left + boundaries.right) / 2;
  return {
    ...convertReading(readings.best),
    topFraction: getFractions({ x: middleX, y: getTopY(topStaff, middleX) }).y,
    bottomFraction: getFractions({ x: middleX, y: getBottomY(bottomStaff, middleX) }).y,
    leftFraction: leftEnd.x,
    rightFraction: rightEnd.x,
    skew: roundFraction((rightEnd.y - leftEnd.y) / (rightEnd.x - leftEnd.x), -1),
    source: 'detected',
    doubtful: readings.isDoubtful || strips.every(({ staff }) => isDamaged(page, staff)),
    printedNumber: readMeasureNumber(page, topStaff),
    alternatives: readings.alternatives.map(convertReading),
    uncertainRests: readings.uncertainRests,
    upbeatCount: readings.upbeatCount,
    endsSection: readings.endsSection,
  };
}
