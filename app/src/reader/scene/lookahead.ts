import { getItem, getNextIndex, locateMeasure, type BarTable, type Playback } from '@tactus/core';

import { getFollowingCamera, getRowOffset, projectRectangle } from './camera';
import { createTile, type Scene, type SceneRow, type Tile } from './geometry';

/** The preview appears when the read line will leave its row within this many measures. */
const PREVIEW_LEAD_MEASURES = 3;

/** Enough measures to leave any row, a long rest included. */
const MAX_LOOKAHEAD_MEASURES = 256;

export const PREVIEW_LABEL_HEIGHT = 22;
const PREVIEW_GAP = 4;

/** Where the read line goes when it leaves its row or jumps inside it. */
export interface Destination {
  measure: number;
  barIndex: number;
  measuresAhead: number;
}

export function getBarRow(scene: Scene, barIndex: number): SceneRow {
  return getItem(scene.rows, getItem(scene.rowIndexes, barIndex));
}

export function findDestination(
  scene: Scene,
  table: BarTable,
  playback: Playback,
  currentIndex: number,
): Destination | undefined {
  const { order } = playback.timeline;
  const currentRow = getBarRow(scene, locateMeasure(table, getItem(order, currentIndex), 0).barIndex);
  let index = currentIndex;
  for (let measuresAhead = 1; measuresAhead <= MAX_LOOKAHEAD_MEASURES; measuresAhead += 1) {
    const nextIndex = getNextIndex(playback, index);
    if (nextIndex === null) return undefined;
    const measure = getItem(order, nextIndex);
    const { barIndex } = locateMeasure(table, measure, 0);
    const isJump = measure !== getItem(order, index) + 1;
    if (isJump || getBarRow(scene, barIndex) !== currentRow) return { measure, barIndex, measuresAhead };
    index = nextIndex;
  }
  return undefined;
}

/**
 * Returns a tile, in viewport pixels, that shows an imminent destination which is off screen. It is
 * placed at the top or the bottom, wherever the current row leaves more room, and is scaled to that room.
 */
export function createPreviewTile(
  scene: Scene,
  table: BarTable,
  barIndex: number,
  destination: Destination,
  zoom: number,
): Tile | undefined {
  if (destination.measuresAhead > PREVIEW_LEAD_MEASURES) return undefined;
  const { viewport } = scene;
  const [row, nextRow] = [getBarRow(scene, barIndex), getBarRow(scene, destination.barIndex)];
  const nextBar = getItem(table.bars, destination.barIndex);
  const camera = getFollowingCamera(scene, row, getRowOffset(row, getItem(table.bars, barIndex).right), zoom);

  const nextFrame = projectRectangle(camera, nextRow.frame);
  const nextBarX = nextFrame.x + getRowOffset(nextRow, nextBar.left) * zoom;
  const isInViewport =
    nextBarX >= 0 &&
    nextBarX < viewport.width &&
    nextFrame.y >= 0 &&
    nextFrame.y + nextFrame.height <= viewport.height;
  if (nextRow.spreadIndex === row.spreadIndex && isInViewport) return undefined;

  const frame = projectRectangle(camera, row.frame);
  const spaceBelow = viewport.height - frame.y - frame.height;
  const maxHeight = Math.max(frame.y, spaceBelow) - PREVIEW_LABEL_HEIGHT - PREVIEW_GAP;
  if (maxHeight <= 0) return undefined;

  const { pageIndex, pageSize } = getItem(scene.tiles, nextRow.tileIndex);
  const unscaledHeight = (nextRow.crop.bottom - nextRow.crop.top) * pageSize.height;
  const scale = Math.min(zoom, maxHeight / unscaledHeight);
  const scaledSize = { width: pageSize.width * scale, height: pageSize.height * scale };
  // A zoomed row can be wider than the viewport; the crop then keeps the destination bar in it.
  const cropWidth = Math.min(nextRow.crop.right - nextRow.crop.left, viewport.width / scaledSize.width);
  const left = Math.min(
    Math.max(nextRow.crop.left, nextBar.left - cropWidth / 4),
    nextRow.crop.right - cropWidth,
  );
  return createTile(
    pageIndex,
    row.spreadIndex,
    { ...nextRow.crop, left, right: left + cropWidth },
    scaledSize,
    {
      x: (viewport.width - cropWidth * scaledSize.width) / 2,
      y: frame.y > spaceBelow ? PREVIEW_LABEL_HEIGHT : viewport.height - unscaledHeight * scale,
    },
  );
}
