import { getDensity, type Bitmap } from '../image/bitmap';
import { getBottomY, getTopY, type Staff } from './staff';

/** The width of the margin that is checked after a staff's right end, in staff spaces. */
const MARGIN_WIDTH = 2;
const MIN_BORDER_DENSITY = 0.5;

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

/** Tells whether `staff` can have lost barlines. */
export function isDamaged(page: Bitmap, staff: Staff): boolean {
  return staff.isClear === false || endsInBorder(page, staff);
}
