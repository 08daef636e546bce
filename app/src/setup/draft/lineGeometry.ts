// Edits to the position and size of one line. All distances are page fractions.
import { clamp, type StaffLine } from '@tactus/core';

export const MIN_BAR_WIDTH = 0.005;
const MIN_LINE_HEIGHT = 0.005;
const MIN_LINE_WIDTH = 0.05;
const MAX_SKEW = 0.2;

export function getCenterY(line: StaffLine): number {
  return (line.topFraction + line.bottomFraction) / 2;
}

/** Returns the clockwise angle of the staff in radians, on a page whose width / height is `aspectRatio`. */
export function getSkewAngle(line: StaffLine, aspectRatio: number): number {
  return Math.atan(line.skew / aspectRatio);
}

export function moveLine(line: StaffLine, deltaY: number): StaffLine {
  const height = line.bottomFraction - line.topFraction;
  const topFraction = clamp(line.topFraction + deltaY, 0, 1 - height);
  return { ...line, topFraction, bottomFraction: Math.min(1, topFraction + height) };
}

/** Adds `delta` to a page fraction, stopping at the bounds. A value already outside them can only move inwards. */
export function moveWithinBounds(value: number, delta: number, minimum: number, maximum: number): number {
  return clamp(value + delta, clamp(minimum, 0, value), clamp(maximum, value, 1));
}

export function moveTopEdge(line: StaffLine, deltaY: number): StaffLine {
  const maximum = line.bottomFraction - MIN_LINE_HEIGHT;
  return { ...line, topFraction: moveWithinBounds(line.topFraction, deltaY, 0, maximum) };
}

export function moveBottomEdge(line: StaffLine, deltaY: number): StaffLine {
  const minimum = line.topFraction + MIN_LINE_HEIGHT;
  return { ...line, bottomFraction: moveWithinBounds(line.bottomFraction, deltaY, minimum, 1) };
}

/** Moves the start of the staff. It pushes the first barline along and stops before the second. */
export function moveLeftEdge(line: StaffLine, deltaX: number): StaffLine {
  const secondBarline = line.barlines[1];
  const maximum =
    secondBarline === undefined ? line.rightFraction - MIN_LINE_WIDTH : secondBarline - MIN_BAR_WIDTH;
  const leftFraction = moveWithinBounds(line.leftFraction, deltaX, 0, maximum);
  return { ...line, leftFraction, barlines: line.barlines.map((x) => Math.max(x, leftFraction)) };
}

/** Moves the end of the staff together with the last barline. */
export function moveRightEdge(line: StaffLine, deltaX: number): StaffLine {
  const lastBarStart = line.barlines.at(-2);
  const minimum =
    lastBarStart === undefined ? line.leftFraction + MIN_LINE_WIDTH : lastBarStart + MIN_BAR_WIDTH;
  const rightFraction = moveWithinBounds(line.rightFraction, deltaX, minimum, 1);
  const barlines = lastBarStart === undefined ? [] : [...line.barlines.slice(0, -1), rightFraction];
  return { ...line, rightFraction, barlines };
}

export function adjustSkew(line: StaffLine, deltaSkew: number): StaffLine {
  return { ...line, skew: clamp(line.skew + deltaSkew, -MAX_SKEW, MAX_SKEW) };
}
