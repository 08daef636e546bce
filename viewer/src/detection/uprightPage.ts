import type { Rotation } from '@tactus/core';

import { findGutter, splitAtGutter } from './bookPages';
import type { Bitmap } from './image/bitmap';
import { removeStreaks } from './image/streaks';
import { deskewBitmap, rotateBitmap } from './image/transforms';
import { isUpsideDown } from './orientation';
import { findStaves } from './staves/findStaves';
import { estimateSkew } from './staves/skew';
import { groupSystems } from './staves/systems';
import { createStrip, type Strip } from './symbols/strip';

/** One axis holds the staff lines for certain if its lines are this many times as strong as the other's. */
const DECISIVE_STRENGTH_RATIO = 3;

/** How many staves the borders of a scan can imitate. */
const MAX_BORDER_STAFF_COUNT = 2;

/** A printed page after rotation and deskewing, with the strips of each system. */
export interface PrintedPage {
  skewAngle: number;
  bitmap: Bitmap;
  systems: Strip[][];
}

/** A PDF page. It holds one printed page, or the two of an open book from the left. */
export interface UprightPage {
  rotation: Rotation;
  printedPages: PrintedPage[];
}

function createPrintedPage(bitmap: Bitmap, skewAngle: number): PrintedPage {
  const systems = groupSystems(bitmap, findStaves(bitmap)).map((staves) =>
    staves.map((staff) => createStrip(bitmap, staff)),
  );
  return { skewAngle, bitmap, systems };
}

function straightenPage(ink: Bitmap, rotation: Rotation, skewAngle: number): UprightPage {
  const rotatedInk = removeStreaks(rotateBitmap(ink, rotation));
  const bitmap = deskewBitmap(rotatedInk, skewAngle);
  const gutterX = findGutter(bitmap);
  if (gutterX === null) return { rotation, printedPages: [createPrintedPage(bitmap, skewAngle)] };
  const printedPages = splitAtGutter(rotatedInk, gutterX, skewAngle).map((side) => {
    const { angle } = estimateSkew(side);
    return createPrintedPage(deskewBitmap(side, angle), angle);
  });
  return { rotation, printedPages };
}

export function listSystems({ printedPages }: UprightPage): Strip[][] {
  return printedPages.flatMap(({ systems }) => systems);
}

/** Returns the page with horizontal staves. Stems can outweigh one-line staves, so the other axis is tried too. */
function findLevelPage(ink: Bitmap): UprightPage {
  const unturned = { rotation: 0, ...estimateSkew(ink) } as const;
  const turned = { rotation: 90, ...estimateSkew(ink, true) } as const;
  const [likely, unlikely] = turned.strength > unturned.strength ? [turned, unturned] : [unturned, turned];
  const page = straightenPage(ink, likely.rotation, likely.angle);
  const staffCount = listSystems(page).flat().length;
  if (staffCount > 0 && likely.strength > DECISIVE_STRENGTH_RATIO * unlikely.strength) return page;
  const otherPage = straightenPage(ink, unlikely.rotation, unlikely.angle);
  return staffCount === 0 || listSystems(otherPage).length > staffCount + MAX_BORDER_STAFF_COUNT
    ? otherPage
    : page;
}

/** For a null `rotation`, the staff lines give it up to a half turn and the clefs decide the rest. */
export function findUprightPage(ink: Bitmap, rotation: Rotation | null): UprightPage {
  if (rotation !== null) return straightenPage(ink, rotation, estimateSkew(ink, rotation % 180 !== 0).angle);
  const page = findLevelPage(ink);
  if (!isUpsideDown(listSystems(page))) return page;
  return {
    rotation: page.rotation === 0 ? 180 : 270,
    printedPages: page.printedPages
      .map(({ bitmap, skewAngle }) => createPrintedPage(rotateBitmap(bitmap, 180), skewAngle))
      .reverse(),
  };
}
