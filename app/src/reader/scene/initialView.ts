import { getItem } from '@tactus/core';

import { clampCamera, getFollowingCamera, projectRectangle, type Camera } from './camera';
import { areOverlapping, type Scene, type SceneRow } from './geometry';

export interface InitialView {
  spreadIndex: number;
  y: number;
}

export function listVisiblePageIndexes(
  { tiles, viewport }: Scene,
  spreadIndex: number,
  camera: Camera,
): number[] {
  const screen = { x: 0, y: 0, ...viewport };
  return tiles
    .filter(
      (tile) =>
        tile.spreadIndex === spreadIndex && areOverlapping(projectRectangle(camera, tile.frame), screen),
    )
    .map((tile) => tile.pageIndex);
}

/**
 * Opens a scene at the read line's `row`, unless the user has turned away from it.
 * @param previousPageIndexes the pages that the replaced scene showed, as before a rotation of the device.
 */
export function getInitialView(
  scene: Scene,
  row: SceneRow | undefined,
  previousPageIndexes: number[],
): InitialView {
  const previousTile = scene.tiles.find((tile) => previousPageIndexes.includes(tile.pageIndex));
  if (row && (!previousTile || previousPageIndexes.includes(getItem(scene.tiles, row.tileIndex).pageIndex))) {
    return { spreadIndex: row.spreadIndex, y: getFollowingCamera(scene, row, 0, 1).y };
  }
  const { spreadIndex, frame } = previousTile ?? getItem(scene.tiles, 0);
  return { spreadIndex, y: clampCamera(scene, { x: 0, y: -frame.y, zoom: 1 }).y };
}
