// A scene arranges crops of pages in "content" pixels. A camera maps the content into the viewport.
import { getItem, getSkewOffset, type TableLine } from '@tactus/core';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** A region of an upright page, in page fractions. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Tile {
  pageIndex: number;
  /** Tiles with the same index are shown together. */
  spreadIndex: number;
  crop: Crop;
  frame: Rectangle;
  /** Size of the whole page at the tile's scale. */
  pageSize: Size;
  /** Heights, in pixels, of the edges of a slice that the neighbouring lines show too. */
  overlap?: { top: number; bottom: number };
}

/** A run of bars that the read line crosses without a break: a line, or a slice of one. */
export interface SceneRow {
  tileIndex: number;
  spreadIndex: number;
  /** The row with its high notes and dynamics. */
  crop: Crop;
  /** The tinted area around the staff, before it is rotated about its centre by `angle` radians. */
  frame: Rectangle;
  angle: number;
}

export interface Scene {
  mode: 'page' | 'line';
  viewport: Size;
  contentHeight: number;
  spreadCount: number;
  tiles: Tile[];
  rows: SceneRow[];
  /** Index into `rows` for each bar of the `BarTable`. */
  rowIndexes: number[];
}

/** A row takes at most this share of the viewport's height, which leaves room to preview the next one. */
export const MAX_ROW_HEIGHT_RATIO = 0.75;

/** How far the tint extends from the staff towards the edge of the line's crop. */
const TINT_MARGIN_RATIO = 0.75;

export function createTile(
  pageIndex: number,
  spreadIndex: number,
  crop: Crop,
  pageSize: Size,
  origin: Point,
): Tile {
  const width = (crop.right - crop.left) * pageSize.width;
  const height = (crop.bottom - crop.top) * pageSize.height;
  return { pageIndex, spreadIndex, crop, pageSize, frame: { x: origin.x, y: origin.y, width, height } };
}

export function getPageSize(pageWidth: number, aspectRatio: number): Size {
  return { width: pageWidth, height: pageWidth / aspectRatio };
}

/** Returns the largest page width at which `crop` fits inside `bounds`. */
export function fitPageWidth(crop: Crop, aspectRatio: number, bounds: Size): number {
  return Math.min(
    bounds.width / (crop.right - crop.left),
    (bounds.height * aspectRatio) / (crop.bottom - crop.top),
  );
}

function convertToContent({ crop, frame, pageSize }: Tile, pagePoint: Point): Point {
  return {
    x: frame.x + (pagePoint.x - crop.left) * pageSize.width,
    y: frame.y + (pagePoint.y - crop.top) * pageSize.height,
  };
}

export function convertToPage({ crop, frame, pageSize }: Tile, contentPoint: Point): Point {
  return {
    x: crop.left + (contentPoint.x - frame.x) / pageSize.width,
    y: crop.top + (contentPoint.y - frame.y) / pageSize.height,
  };
}

/** A slice of line view overlaps its neighbouring lines, so a tap on it is moved to the middle of its own. */
export function convertTapToPage({ mode, tiles, rows }: Scene, tile: Tile, contentPoint: Point): Point {
  const pagePoint = convertToPage(tile, contentPoint);
  if (mode === 'page') return pagePoint;
  const { top, bottom } = getItem(rows, tiles.indexOf(tile)).crop;
  return { x: pagePoint.x, y: (top + bottom) / 2 };
}

/** Returns the crop of a line between two x fractions, following the line's skew. */
export function getLineCrop(line: TableLine, left: number, right: number): Crop {
  const skewOffset = getSkewOffset(line, (left + right) / 2);
  return { left, right, top: line.cropTop + skewOffset, bottom: line.cropBottom + skewOffset };
}

export function createRow(tile: Tile, tileIndex: number, line: TableLine, crop: Crop): SceneRow {
  const top = crop.top + (line.topFraction - line.cropTop) * (1 - TINT_MARGIN_RATIO);
  const bottom = crop.bottom - (line.cropBottom - line.bottomFraction) * (1 - TINT_MARGIN_RATIO);
  const { width, height } = tile.pageSize;
  return {
    tileIndex,
    spreadIndex: tile.spreadIndex,
    crop,
    frame: {
      ...convertToContent(tile, { x: crop.left, y: top }),
      width: (crop.right - crop.left) * width,
      height: (bottom - top) * height,
    },
    angle: Math.atan((line.skew * height) / width),
  };
}

/** Returns the tile of a spread that contains a content point, or else the nearest one. */
export function findNearestTile({ tiles }: Scene, spreadIndex: number, { x, y }: Point): Tile {
  const getDistance = ({ frame }: Tile) =>
    Math.hypot(
      Math.max(frame.x - x, 0, x - frame.x - frame.width),
      Math.max(frame.y - y, 0, y - frame.y - frame.height),
    );
  return tiles
    .filter((tile) => tile.spreadIndex === spreadIndex)
    .reduce((nearest, tile) => (getDistance(tile) < getDistance(nearest) ? tile : nearest));
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  'worklet';
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
