import type { StaffLine } from '../schemas/layout';

type LineBounds = Pick<StaffLine, 'topFraction' | 'bottomFraction' | 'leftFraction' | 'rightFraction'>;

/** Skew lets the two pages of a book overlap by up to this fraction of the width. */
const MAX_COLUMN_OVERLAP = 0.04;

function compareVertically(first: LineBounds, second: LineBounds): number {
  return first.topFraction + first.bottomFraction - second.topFraction - second.bottomFraction;
}

/**
 * Groups a page's lines into columns, from the left, each sorted from the top. A scan of an open book has two
 * columns; any other page has one.
 */
export function groupLinesByColumn<Line extends LineBounds>(lines: readonly Line[]): Line[][] {
  const columns: Line[][] = [];
  for (const line of [...lines].sort((first, second) => first.leftFraction - second.leftFraction)) {
    const column = columns.at(-1);
    if (column?.some((other) => other.rightFraction - line.leftFraction > MAX_COLUMN_OVERLAP))
      column.push(line);
    else columns.push([line]);
  }
  return columns.map((column) => column.sort(compareVertically));
}
