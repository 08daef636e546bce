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

function straightenPage(ink: Bitmap, rotation: Rotation, skewAngle: number): UprightPage {
  const bitmap = deskewBitmap(rotateBitmap(ink, rotation), skewAngle);
  return { rotation, skewAngle, bitmap, systems: findSystems(bitmap) };
}

/** For a null `rotation`, the staff lines give it up to a half turn and the clefs decide the rest. */
export function findUprightPage(ink: Bitmap, rotation: Rotation | null): UprightPage {
  if (rotation !== null) return straightenPage(ink, rotation, estimateSkew(ink, rotation % 180 !== 0).angle);
  const unturned = estimateSkew(ink);
  const turned = estimateSkew(ink, true);
  const page =
    turned.strength > unturned.strength
      ? straightenPage(ink, 90, turned.angle)
      : straightenPage(ink, 0, unturned.angle);
  if (!isUpsideDown(page.systems)) return page;
  const bitmap = rotateBitmap(page.bitmap, 180);
  return { ...page, rotation: page.rotation === 0 ? 180 : 270, bitmap, systems: findSystems(bitmap) };
}
