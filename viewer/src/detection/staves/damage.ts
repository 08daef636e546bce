import { getDensity, getInk, type Bitmap } from '../image/bitmap';
import { findRuns } from '../series';
import { getBottomY, getPathY, getTopY, type Staff } from './staff';

/** The width of the margin that is checked after a staff's right end, in staff spaces. */
const MARGIN_WIDTH = 2;
const MIN_BORDER_DENSITY = 0.5;

// Where staff lines are looked for beyond an end, in staff spaces.
const PROBE_DISTANCES = [1.5, 2.5, 3.5, 4.5, 5.5];
const PROBE_HALF_HEIGHT = 3.2;

/** A line has ink this far to both sides, unlike noise. */
const PROBE_RADIUS_PX = 4;
const MIN_LINE_COUNT = 4;

/** Tells whether a staff runs into the black border of a scan, which can hide further bars. */
function endsInBorder(page: Bitmap, staff: Staff): boolean {
  const widthPx = MARGIN_WIDTH * staff.space;
  const margin = {
    left: Math.min(staff.right, page.width - widthPx),
    right: staff.right + widthPx,
    top: getTopY(staff, staff.right) - staff.space,
    bottom: getBottomY(staff, staff.right) + staff.space,
  };
  return getDensity(page, margin) >= MIN_BORDER_DENSITY;
}

/** Tells whether staff lines go on from column `endX` in `direction`, so that tracking lost the rest of the staff. */
function continuesBeyond(page: Bitmap, { path, space }: Staff, endX: number, direction: number): boolean {
  const middleY = getPathY(path, endX);
  const rows = { start: middleY - PROBE_HALF_HEIGHT * space, end: middleY + PROBE_HALF_HEIGHT * space };
  const probesWithLines = PROBE_DISTANCES.filter((distance) => {
    const x = Math.round(endX + direction * distance * space);
    const isLine = (y: number) =>
      Math.min(
        getInk(page, x - PROBE_RADIUS_PX, y),
        getInk(page, x, y),
        getInk(page, x + PROBE_RADIUS_PX, y),
      ) > 0;
    return findRuns(rows, isLine, space / 4).length >= MIN_LINE_COUNT;
  });
  return probesWithLines.length > PROBE_DISTANCES.length / 2;
}

/** Tells whether `staff` can have lost barlines: it is worn, ends in a border or was not tracked to its ends. */
export function isDamaged(page: Bitmap, staff: Staff): boolean {
  return (
    staff.isClear === false ||
    endsInBorder(page, staff) ||
    continuesBeyond(page, staff, staff.left, -1) ||
    continuesBeyond(page, staff, staff.right, 1)
  );
}
