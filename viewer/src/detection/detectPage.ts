import {
  getItem,
  getMedian,
  LIMITS,
  type DetectedLine,
  type DetectedPage,
  type Rotation,
} from '@tactus/core';

import { detectLine } from './detectLine';
import { extractInk, type RgbaImage } from './image/ink';
import { correctPerspective } from './symbols/perspective';
import { regroupSystems } from './systemGrouping';
import { measureTitle } from './title';
import { findUprightPage, listSystems, type PrintedPage, type UprightPage } from './uprightPage';

/** About 190 dots per inch on A4, which gives a part 13 pixels per staff space. */
const PIXEL_COUNT = 3_500_000;

/** A page with smaller staves, such as a full score, is drawn again with `FINE_PIXEL_COUNT` pixels. */
const MIN_SPACE_PX = 8;
const FINE_PIXEL_COUNT = 8_500_000;

/** The least share of the page's width that a clef takes. */
const MIN_CLEF_FRACTION = 0.005;

function hasSmallStaves(page: UprightPage): boolean {
  const strips = listSystems(page).flat();
  return strips.length > 0 && getMedian(strips.map(({ staff }) => staff.space)) < MIN_SPACE_PX;
}

function detectLines({ bitmap, skewAngle, systems }: PrintedPage): DetectedLine[] {
  const lines = regroupSystems(bitmap, systems).flatMap(
    (strips) => detectLine(bitmap, skewAngle, correctPerspective(strips)) ?? [],
  );
  // Ruled paper has lines and strokes too, but no clef before the first bar.
  const hasMusic = lines.some((line) => getItem(line.barlines, 0) - line.leftFraction > MIN_CLEF_FRACTION);
  return hasMusic ? lines : [];
}

/** Finds the lines of music on the page that `drawImage` draws. A null `rotation` is detected too. */
export async function detectPage(
  drawImage: (pixelCount: number) => Promise<RgbaImage>,
  rotation: Rotation | null,
): Promise<DetectedPage> {
  let page = findUprightPage(extractInk(await drawImage(PIXEL_COUNT)), rotation);
  if (hasSmallStaves(page)) page = findUprightPage(extractInk(await drawImage(FINE_PIXEL_COUNT)), rotation);
  const lines = page.printedPages.flatMap(detectLines).slice(0, LIMITS.linesPerPdfPage);
  if (lines.length === 0) return { rotation: rotation ?? 0, lines };
  return { rotation: page.rotation, lines, title: measureTitle(getItem(page.printedPages, 0)) };
}
