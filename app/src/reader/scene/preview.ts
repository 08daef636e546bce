import { clamp, getItem, type BarTable } from '@tactus/core';

import { getFollowingCamera, getRowOffset, projectRectangle, type Camera } from './camera';
import { createTile, type Rectangle, type Scene, type SceneRow, type Size, type Tile } from './geometry';
import { getBarRow, type Destination } from './lookahead';

/** The preview appears when the read line will leave its row within this many measures. */
const PREVIEW_LEAD_MEASURES = 3;

export const PREVIEW_LABEL_HEIGHT = 22;
const PREVIEW_GAP = 4;

export interface Preview {
  /** The label and the music under it, in viewport pixels. */
  frame: Rectangle;
  tile: Tile;
}

function isBarInViewport(viewport: Size, camera: Camera, row: SceneRow, barLeft: number): boolean {
  const { x, y, height } = projectRectangle(camera, row.frame);
  const barX = x + getRowOffset(row, barLeft) * camera.zoom;
  return barX >= 0 && barX < viewport.width && y >= 0 && y + height <= viewport.height;
}

/** Lists the parts of the viewport around `frame`, in order of preference. */
function listFreeRegions({ width, height }: Size, frame: Rectangle): Rectangle[] {
  const [top, left] = [frame.y - PREVIEW_GAP, frame.x - PREVIEW_GAP];
  const [bottom, right] = [frame.y + frame.height + PREVIEW_GAP, frame.x + frame.width + PREVIEW_GAP];
  return [
    { x: 0, y: bottom, width, height: height - bottom },
    { x: 0, y: 0, width, height: top },
    { x: 0, y: 0, width: left, height },
    { x: right, y: 0, width: width - right, height },
  ];
}

/** Shows an imminent destination that is off screen, as large as the space around the current row allows. */
export function createPreview(
  scene: Scene,
  table: BarTable,
  barIndex: number,
  destination: Destination,
  zoom: number,
): Preview | undefined {
  if (destination.measuresAhead > PREVIEW_LEAD_MEASURES) return undefined;
  const { viewport } = scene;
  const [row, nextRow] = [getBarRow(scene, barIndex), getBarRow(scene, destination.barIndex)];
  const nextBar = getItem(table.bars, destination.barIndex);
  const camera = getFollowingCamera(scene, row, getRowOffset(row, getItem(table.bars, barIndex).right), zoom);
  if (nextRow.spreadIndex === row.spreadIndex && isBarInViewport(viewport, camera, nextRow, nextBar.left))
    return undefined;

  const { pageIndex, pageSize } = getItem(scene.tiles, nextRow.tileIndex);
  // A zoomed row can be wider than the viewport; the crop then keeps the destination bar near its start.
  const cropWidth = Math.min(
    nextRow.crop.right - nextRow.crop.left,
    viewport.width / (pageSize.width * zoom),
  );
  const left = clamp(nextBar.left - cropWidth / 4, nextRow.crop.left, nextRow.crop.right - cropWidth);
  const crop = { ...nextRow.crop, left, right: left + cropWidth };

  const getScale = ({ width, height }: Size) =>
    Math.min(
      zoom,
      width / (cropWidth * pageSize.width),
      (height - PREVIEW_LABEL_HEIGHT) / ((crop.bottom - crop.top) * pageSize.height),
    );
  const region = listFreeRegions(viewport, projectRectangle(camera, row.frame)).reduce((best, candidate) =>
    getScale(candidate) > getScale(best) ? candidate : best,
  );
  const scale = getScale(region);
  if (scale <= 0) return undefined;

  const tile = createTile(
    pageIndex,
    row.spreadIndex,
    crop,
    { width: pageSize.width * scale, height: pageSize.height * scale },
    region,
  );
  const height = tile.frame.height + PREVIEW_LABEL_HEIGHT;
  return { tile, frame: { ...region, y: region.y === 0 ? 0 : viewport.height - height, height } };
}
