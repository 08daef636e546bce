import { LIMITS, type DetectedPage, type Rotation } from '@tactus/core';

import { detectLine } from './detectLine';
import { extractInk, type RgbaImage } from './image/ink';
import { findUprightPage } from './uprightPage';

/** Finds the lines of music in the image of a page. A null `rotation` is detected too. */
export function detectPage(image: RgbaImage, rotation: Rotation | null): DetectedPage {
  const page = findUprightPage(extractInk(image), rotation);
  const lines = page.systems.flatMap((strips) => detectLine(page.bitmap, page.skewAngle, strips) ?? []);
  return {
    rotation: lines.length > 0 ? page.rotation : (rotation ?? 0),
    lines: lines.slice(0, LIMITS.linesPerPage),
  };
}
