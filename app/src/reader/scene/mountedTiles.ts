import { getItem } from '@tactus/core';

import type { Scene, SceneRow, Tile } from './geometry';

/** The spread on screen, and how many viewport heights the content is scrolled by, rounded down. */
export interface ViewWindow {
  spreadIndex: number;
  screenIndex: number;
}

function isInRange({ frame }: Tile, top: number, bottom: number): boolean {
  return frame.y + frame.height >= top && frame.y <= bottom;
}

/**
 * Lists the tiles to keep drawn: those on screen first, then those around `rows` (the read line's row
 * and its destination), then those one turn away. Their number does not depend on the length of the part.
 */
export function listMountedTileIndexes(
  scene: Scene,
  { spreadIndex, screenIndex }: ViewWindow,
  rows: SceneRow[],
): number[] {
  const { height } = scene.viewport;
  const selectTiles = (isSelected: (tile: Tile) => boolean) =>
    scene.tiles.flatMap((tile, index) => (isSelected(tile) ? [index] : []));
  const selectScreen = (spread: number, top: number) =>
    selectTiles(
      (tile) =>
        tile.spreadIndex === spread &&
        (scene.mode === 'page' || isInRange(tile, top - height, top + 2.5 * height)),
    );

  const tileIndexes = [
    ...selectScreen(spreadIndex, screenIndex * height),
    ...rows.flatMap((row) => selectScreen(row.spreadIndex, getItem(scene.tiles, row.tileIndex).frame.y)),
    ...selectScreen(spreadIndex + 1, 0),
    ...selectScreen(spreadIndex - 1, 0),
  ];
  return [...new Set(tileIndexes)];
}
