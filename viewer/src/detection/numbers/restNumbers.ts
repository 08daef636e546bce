import { getHeight, type Bitmap, type Box } from '../image/bitmap';
import { getCentre, getLength } from '../series';
import { getCentreY } from '../staves/staff';
import type { RestSymbol } from '../symbols/restSymbols';
import { BARLINE_CLEARANCE, getStaffOffset, SPACE, type Strip } from '../symbols/strip';
import { readNumber } from './readNumber';
import type { NumberGuess } from './readWord';

// In staff spaces.
const NUMBER_REGION_RADIUS = 4.5;
const NUMBER_HEIGHT = 2.3;
const MAX_NUMBER_MISALIGNMENT = 1.3;
const MAX_NUMBER_ELEVATION = 3.2;
const MIN_NUMBER_HEIGHT = 1.1;
const NUMBER_BELOW_ROWS = { top: 1.6, bottom: 5.8 };

/** A number set by hand over a long bar is off centre by up to this share of the bar's half length. */
const MAX_MISALIGNMENT_SHARE = 0.15;

/** The upper edge of a five-line staff's top line, from the middle line. */
const STAFF_TOP = -2.2;

/** Reads the number above `rest`. `upperStrip` is the staff above it in the same system. */
export function readNumberAbove(
  page: Bitmap,
  { staff }: Strip,
  rest: RestSymbol,
  upperStrip?: Strip,
): NumberGuess[] {
  const centre = getStaffOffset(getCentre(rest));
  const bottom = staff.lineCount > 1 ? Math.min(STAFF_TOP, rest.top) : rest.top;
  // Two staves can share one number, halfway between them.
  const staffDistance = upperStrip ? (getCentreY(staff) - getCentreY(upperStrip.staff)) / staff.space : 0;
  const maxElevation = Math.max(MAX_NUMBER_ELEVATION, staffDistance / 2 + STAFF_TOP);
  // A number that stands on the bar is between its serifs, which must not be read with it.
  const innerRadius = (getLength(rest) / 2 - BARLINE_CLEARANCE) / SPACE;
  const radius = Math.min(
    NUMBER_REGION_RADIUS,
    staff.lineCount === 1 && rest.impliedCount === null ? innerRadius : Infinity,
  );
  const region = {
    left: centre - radius,
    right: centre + radius,
    top: bottom - maxElevation - NUMBER_HEIGHT,
    bottom,
  };
  const maxMisalignment = Math.max(MAX_NUMBER_MISALIGNMENT, MAX_MISALIGNMENT_SHARE * innerRadius);
  const isExpected = (bounds: Box) =>
    Math.abs((bounds.left + bounds.right) / 2 - centre) <= maxMisalignment &&
    bottom - bounds.bottom <= maxElevation &&
    getHeight(bounds) >= MIN_NUMBER_HEIGHT;
  return readNumber(page, staff, region, isExpected);
}

/** Reads the number under a rest, where old editions put it if a tempo or a fermata stands above. */
export function readNumberBelow(page: Bitmap, { staff }: Strip, rest: RestSymbol): NumberGuess[] {
  const centre = getStaffOffset(getCentre(rest));
  const region = {
    left: centre - NUMBER_REGION_RADIUS,
    right: centre + NUMBER_REGION_RADIUS,
    ...NUMBER_BELOW_ROWS,
  };
  const isExpected = (bounds: Box) =>
    Math.abs((bounds.left + bounds.right) / 2 - centre) <= MAX_NUMBER_MISALIGNMENT &&
    bounds.bottom < region.bottom - 0.1 &&
    getHeight(bounds) >= MIN_NUMBER_HEIGHT;
  return readNumber(page, staff, region, isExpected);
}
