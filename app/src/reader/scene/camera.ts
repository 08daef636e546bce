import { clamp } from '@tactus/core';

import type { Point, Rectangle, Scene, SceneRow } from './geometry';

/** viewport point = content point × zoom + (x, y) */
export interface Camera extends Point {
  zoom: number;
}

/** The part of a scene that the camera needs; small enough to copy to the UI thread freely. */
export type SceneBounds = Pick<Scene, 'viewport' | 'contentHeight'>;

const MAX_ZOOM = 4;

/** Where a following camera keeps the read line, as a share of the viewport's width. */
const HEAD_POSITION_RATIO = 0.3;

/** Share of the height left over by the current and the next row that stays above the current row. */
const SPACE_ABOVE_RATIO = 0.2;

export function clampZoom(zoom: number): number {
  'worklet';
  return clamp(zoom, 1, MAX_ZOOM);
}

export function clampCamera({ viewport, contentHeight }: SceneBounds, { x, y, zoom }: Camera): Camera {
  'worklet';
  return {
    zoom,
    x: clamp(x, viewport.width * (1 - zoom), 0),
    y: clamp(y, Math.min(0, viewport.height - contentHeight * zoom), 0),
  };
}

/** Converts an x fraction of the page to pixels from the start of the row. */
export function getRowOffset(row: SceneRow, pageX: number): number {
  'worklet';
  return ((pageX - row.crop.left) / (row.crop.right - row.crop.left)) * row.frame.width;
}

/** Returns the camera that follows a read line at `rowOffset` pixels into `row`. */
export function getFollowingCamera(
  bounds: SceneBounds,
  row: SceneRow,
  rowOffset: number,
  zoom: number,
): Camera {
  'worklet';
  const spaceAbove = Math.max(0, bounds.viewport.height - 2 * row.frame.height * zoom) * SPACE_ABOVE_RATIO;
  return clampCamera(bounds, {
    zoom,
    x: bounds.viewport.width * HEAD_POSITION_RATIO - (row.frame.x + rowOffset) * zoom,
    y: spaceAbove - row.frame.y * zoom,
  });
}

export function projectRectangle({ x, y, zoom }: Camera, frame: Rectangle): Rectangle {
  'worklet';
  return {
    x: frame.x * zoom + x,
    y: frame.y * zoom + y,
    width: frame.width * zoom,
    height: frame.height * zoom,
  };
}

export function unprojectPoint({ x, y, zoom }: Camera, viewportPoint: Point): Point {
  'worklet';
  return { x: (viewportPoint.x - x) / zoom, y: (viewportPoint.y - y) / zoom };
}
