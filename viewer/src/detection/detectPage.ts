import { getItem, getMedian, LIMITS, type DetectedPage, type Rotation } from '@tactus/core';

import { detectLine } from './detectLine';
import { extractInk, type RgbaImage } from './image/ink';
import { mergeSplitSystems } from './splitSystems';
import { findUprightPage, type UprightPage } from './uprightPage';

/** About 190 dots per inch on A4, which gives a part 13 pixels per staff space. */
const PIXEL_COUNT = 3_500_000;

/** A page with smaller staves, such as a full score, is drawn again with `FINE_PIXEL_COUNT` pixels. */
const MIN_SPACE_PX = 8;
const FINE_PIXEL_COUNT = 8_500_000;

/** The least share of the page's width that a clef takes. */
const MIN_CLEF_FRACTION = 0.005;

function hasSmallStaves({ systems }: UprightPage): boolean {
  return systems.length > 0 && getMedian(systems.flat().map(({ staff }) => staff.space)) < MIN_SPACE_PX;
}

/** Finds the lines of music on the page that `drawImage` draws. A null `rotation` is detected too. */
export async function detectPage(
  drawImage: (pixelCount: number) => Promise<RgbaImage>,
  rotation: Rotation | null,
): Promise<DetectedPage> {
  let page = findUprightPage(extractInk(await drawImage(PIXEL_COUNT)), rotation);
  if (hasSmallStaves(page)) page = findUprightPage(extractInk(await drawImage(FINE_PIXEL_COUNT)), rotation);
  const systems = mergeSplitSystems(page.bitmap, page.systems);
  const lines = systems.flatMap((strips) => detectLine(page.bitmap, page.skewAngle, strips) ?? []);
  // Ruled paper has lines and strokes too, but no clef before the first bar.
  const hasMusic = lines.some((line) => getItem(line.barlines, 0) - line.leftFraction > MIN_CLEF_FRACTION);
  if (!hasMusic) return { rotation: rotation ?? 0, lines: [] };
  return { rotation: page.rotation, lines: lines.slice(0, LIMITS.linesPerPage) };
}
