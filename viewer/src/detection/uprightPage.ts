import type { Rotation } from '@tactus/core';

import type { Bitmap } from './image/bitmap';
import { deskewBitmap, rotateBitmap } from './image/transforms';
import { isUpsideDown } from './orientation';
import { findStaves } from './staves/findStaves';
import { estimateSkew } from './staves/skew';
import { groupSystems } from './staves/systems';
import { createStrip, type Strip } from './symbols/strip';

/** A page after rotation and deskewing, with the strips of each system. */
export interface UprightPage {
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

/** For a null `rotation`, the staff lines give it up to a half turn and the clefs decide the rest. */
export function findUprightPage(ink: Bitmap, rotation: Rotation | null): UprightPage {
  if (rotation !== null) return deskewPage(measureRotation(ink, rotation));
  const unturned = measureRotation(ink, 0);
  const turned = measureRotation(ink, 90);
  const page = deskewPage(turned.skew.strength > unturned.skew.strength ? turned : unturned);
  if (!isUpsideDown(page.systems)) return page;
  const bitmap = rotateBitmap(page.bitmap, 180);
  return { ...page, rotation: page.rotation === 0 ? 180 : 270, bitmap, systems: findSystems(bitmap) };
}
