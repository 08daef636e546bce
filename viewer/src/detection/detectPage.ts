import { LIMITS, type DetectedPage, type Rotation } from '@tactus/core';

import { detectLine } from './detectLine';
import type { Bitmap } from './image/bitmap';
import { extractInk, type RgbaImage } from './image/ink';
import { deskewBitmap, rotateBitmap } from './image/transforms';
import { isUpsideDown } from './orientation';
import { findStaves } from './staves/findStaves';
import { estimateSkew } from './staves/skew';
import { groupSystems } from './staves/systems';
import { createStrip, type Strip } from './symbols/strip';

/** A page after rotation and deskewing, with the strips of each system. */
interface UprightPage {
  rotation: Rotation;
  skewAngle: number;
  bitmap: Bitmap;
  systems: Strip[][];
}

function findSystems(bitmap: Bitmap): Strip[][] {
  return groupSystems(bitmap, findStaves(bitmap)).map((staves) =>
    staves.map((staff) => createStrip(bitmap, staff)),
  );
}

function measureRotation(ink: Bitmap, rotation: Rotation) {
  const bitmap = rotateBitmap(ink, rotation);
  return { rotation, bitmap, skew: estimateSkew(bitmap) };
}

function deskewPage({ rotation, bitmap, skew }: ReturnType<typeof measureRotation>): UprightPage {
  const deskewed = deskewBitmap(bitmap, skew.angle);
  return { rotation, skewAngle: skew.angle, bitmap: deskewed, systems: findSystems(deskewed) };
}

/** The staff lines give the rotation up to a half turn; the clefs decide the rest. */
export function findUprightPage(ink: Bitmap): UprightPage {
  const unturned = measureRotation(ink, 0);
  const turned = measureRotation(ink, 90);
  const page = deskewPage(turned.skew.strength > unturned.skew.strength ? turned : unturned);
  if (!isUpsideDown(page.systems)) return page;
  const bitmap = rotateBitmap(page.bitmap, 180);
  return { ...page, rotation: page.rotation === 0 ? 180 : 270, bitmap, systems: findSystems(bitmap) };
}

/** Finds the lines of music in the image of a page. A null `rotation` is detected too. */
export function detectPage(image: RgbaImage, rotation: Rotation | null): DetectedPage {
  const ink = extractInk(image);
  const page = rotation === null ? findUprightPage(ink) : deskewPage(measureRotation(ink, rotation));
  const lines = page.systems.flatMap((strips) => detectLine(page.bitmap, page.skewAngle, strips) ?? []);
  return {
    rotation: lines.length > 0 ? page.rotation : (rotation ?? 0),
    lines: lines.slice(0, LIMITS.linesPerPage),
  };
}
