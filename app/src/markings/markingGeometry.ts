import {
  clamp,
  getItem,
  getSkewOffset,
  LIMITS,
  type Marking,
  type PageLayout,
  type PrintedBar,
  type Rotation,
  type TableLine,
} from '@tactus/core';
import simplify from 'simplify-js';

import type { Point, Size } from '../reader/scene/geometry';
import { STROKE_STYLES, TEXT_SIZE_FRACTION, type PencilTool } from './strokes';

const SIMPLIFY_TOLERANCE = 0.0004;
const COORDINATE_DECIMALS = 4;

/** Average width of a character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

/** Maps a point, in page fractions, to the same spot after the page has been rotated clockwise. */
function rotatePoint({ x, y }: Point, degrees: number): Point {
  if (degrees === 90) return { x: 1 - y, y: x };
  if (degrees === 180) return { x: 1 - x, y: 1 - y };
  return degrees === 270 ? { x: y, y: 1 - x } : { x, y };
}

/** Converts a stroke on the upright page to stored coordinates, simplified until it fits the limit. */
export function encodePoints(uprightPoints: Point[], rotation: Rotation): number[] {
  let points = simplify(uprightPoints, SIMPLIFY_TOLERANCE);
  for (
    let tolerance = 2 * SIMPLIFY_TOLERANCE;
    2 * points.length > LIMITS.markingCoordinates;
    tolerance *= 2
  ) {
    points = simplify(uprightPoints, tolerance);
  }
  return points
    .map((point) => rotatePoint(point, 360 - rotation))
    .flatMap(({ x, y }) => [x, y])
    .map((coordinate) => Number(clamp(coordinate, 0, 1).toFixed(COORDINATE_DECIMALS)));
}

/** Converts stored coordinates to pixels of the upright page. */
export function decodePoints(coordinates: number[], rotation: Rotation, pageSize: Size): Point[] {
  return Array.from({ length: Math.floor(coordinates.length / 2) }, (_, index) => {
    const { x, y } = rotatePoint(
      { x: getItem(coordinates, 2 * index), y: getItem(coordinates, 2 * index + 1) },
      rotation,
    );
    return { x: x * pageSize.width, y: y * pageSize.height };
  });
}

/** Returns the stroke that boxes, highlights or labels a whole bar. The eraser's stroke crosses all three. */
export function createBarStroke(tool: PencilTool, { left, right }: PrintedBar, line: TableLine): Point[] {
  const centreX = (left + right) / 2;
  const centreY = (line.topFraction + line.bottomFraction) / 2;
  const top = (line.cropTop + line.topFraction) / 2;
  const bottom = (line.bottomFraction + line.cropBottom) / 2;
  const createPoint = (x: number, y: number) => ({ x, y: y + getSkewOffset(line, x) });
  switch (tool) {
    case 'pen':
      return [
        createPoint(left, top),
        createPoint(right, top),
        createPoint(right, bottom),
        createPoint(left, bottom),
        createPoint(left, top),
      ];
    case 'highlighter':
      return [createPoint(left, centreY), createPoint(right, centreY)];
    case 'text':
      return [createPoint(centreX, top)];
    case 'eraser':
      return [createPoint(centreX, top), createPoint(centreX, bottom)];
  }
}

/** Returns points along a path, at most `spacing` apart. */
function samplePath(points: Point[], spacing: number): Point[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1] ?? start;
    const sampleCount = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / spacing));
    return Array.from({ length: sampleCount }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / sampleCount,
      y: start.y + ((end.y - start.y) * step) / sampleCount,
    }));
  });
}

/** Returns a fraction of the page width. */
function estimateTextWidth(text: string): number {
  return text.length * CHARACTER_WIDTH_RATIO * TEXT_SIZE_FRACTION;
}

/** Moves a text's stored `coordinates` sideways until it is clear of the margins, which the reader crops. */
export function fitTextOnPage(
  coordinates: number[],
  text: string,
  { rotation, lines }: PageLayout,
): number[] {
  const left = lines.length === 0 ? 0 : Math.min(...lines.map((line) => line.leftFraction));
  const right = lines.length === 0 ? 1 : Math.max(...lines.map((line) => line.rightFraction));
  const halfWidth = Math.min(estimateTextWidth(text), right - left) / 2;
  const centres = decodePoints(coordinates, rotation, { width: 1, height: 1 });
  return encodePoints(
    centres.map(({ x, y }) => ({ x: clamp(x, left + halfWidth, right - halfWidth), y })),
    rotation,
  );
}

/** Returns a stroke's path, or the line through the middle of a text, in pixels. */
function getMarkingPath({ tool, points, text }: Marking, rotation: Rotation, pageSize: Size): Point[] {
  const path = decodePoints(points, rotation, pageSize);
  const textWidth = estimateTextWidth(text) * pageSize.width;
  return tool === 'text'
    ? path.flatMap(({ x, y }) => [
        { x: x - textWidth / 2, y },
        { x: x + textWidth / 2, y },
      ])
    : path;
}

/** Returns the markings that an eraser stroke touches. `eraserPoints` are fractions of the upright page. */
export function findErasedMarkings(
  markings: Marking[],
  eraserPoints: Point[],
  rotation: Rotation,
  pageSize: Size,
): Marking[] {
  const radius = (STROKE_STYLES.eraser.widthFraction * pageSize.width) / 2;
  const eraserSamples = samplePath(decodePoints(encodePoints(eraserPoints, 0), 0, pageSize), radius / 2);
  return markings.filter((marking) =>
    samplePath(getMarkingPath(marking, rotation, pageSize), radius / 2).some((point) =>
      eraserSamples.some((sample) => Math.hypot(sample.x - point.x, sample.y - point.y) <= radius),
    ),
  );
}
