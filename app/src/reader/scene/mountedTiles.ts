import { getItem } from '@tactus/core';

import type { Scene, Tile } from './geometry';

/** A spread, and the content y of the viewport's top edge, rounded down by less than a viewport height. */
export interface ViewWindow {
  spreadIndex: number;
  top: number;
}

/** How far line view mounts tiles from `top`, in viewport heights. */
const OVERSCAN = { above: 1, below: 2.5 };

function isInWindow({ mode, viewport }: Scene, { spreadIndex, frame }: Tile, window: ViewWindow): boolean {
  if (spreadIndex !== window.spreadIndex) return false;
  return (
    mode === 'page' ||
    (frame.y + frame.height >= window.top - OVERSCAN.above * viewport.height &&
      frame.y <= window.top + OVERSCAN.below * viewport.height)
  );
}

/** Lists the tiles of `windows` in ascending order. A view that React reorders would be drawn again. */
export function listWindowTileIndexes(scene: Scene, ...windows: ViewWindow[]): number[] {
  return [...scene.tiles.keys()].filter((tileIndex) =>
    windows.some((window) => isInWindow(scene, getItem(scene.tiles, tileIndex), window)),
  );
}

/**
 * Lists the tiles to keep drawn: those in `view`, those of `turnSpreadIndexes`, and those around
 * `readLineTileIndexes`. Their number does not depend on the length of the part.
 */
export function listMountedTileIndexes(
  scene: Scene,
  view: ViewWindow,
  turnSpreadIndexes: number[],
  readLineTileIndexes: number[],
): number[] {
  const turnWindows = turnSpreadIndexes.map((spreadIndex) => ({ ...view, spreadIndex }));
  const readLineWindows = readLineTileIndexes
    .map((tileIndex) => getItem(scene.tiles, tileIndex))
    .map(({ spreadIndex, frame }) => ({ spreadIndex, top: frame.y }));
  return listWindowTileIndexes(scene, view, ...turnWindows, ...readLineWindows);
}
