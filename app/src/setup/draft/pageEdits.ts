// Edits to one page of a draft.
import {
  createEvenLines,
  DEFAULT_LINES_PER_PAGE,
  getItem,
  groupLinesByColumn,
  LIMITS,
  UserFacingError,
  type Rotation,
  type StaffLine,
} from '@tactus/core';

import { getOrientation, type Draft, type DraftLine, type DraftPage } from './draft';
import { getCenterY, moveLine } from './lineGeometry';

export interface LineReference {
  pageIndex: number;
  lineId: number;
}

export type LineEdit = (line: StaffLine) => StaffLine;

const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

/** Largest gap between a new line and the line above it, as a page-height fraction. */
const NEW_LINE_GAP = 0.06;

function updatePage(draft: Draft, pageIndex: number, changes: Partial<DraftPage>): Draft {
  const pages = draft.pages.map((page, index) => (index === pageIndex ? { ...page, ...changes } : page));
  return { ...draft, pages };
}

function sortLines(lines: readonly DraftLine[]): DraftLine[] {
  return groupLinesByColumn(lines).flat();
}

/** Gives a page its own set of lines, which neither detection nor `linesPerPage` changes. */
export function setPageLines(draft: Draft, pageIndex: number, lines: readonly DraftLine[]): Draft {
  return updatePage(draft, pageIndex, {
    lines: sortLines(lines),
    hasOwnLineCount: true,
    pendingDetection: null,
  });
}

/** Keeps a copy of the page's lines, with their corrections, for `restoreLines`. */
export function stashLines(page: DraftPage): DraftPage {
  if (page.pendingDetection) return page;
  const { rotation, lines, hasOwnLineCount } = page;
  return { ...page, stashedLines: { ...page.stashedLines, [rotation]: { lines, hasOwnLineCount } } };
}

/** Gives the page the lines stashed for its rotation, or requests detection if there are none. */
export function restoreLines(page: DraftPage): DraftPage {
  const stashed = page.stashedLines[page.rotation];
  if (stashed) return { ...page, ...stashed, pendingDetection: null };
  return { ...page, lines: [], hasOwnLineCount: false, pendingDetection: 'lines' };
}

/** Rotates a page by 90°. Only the lines of manual entry apply at every rotation. */
export function rotatePage(draft: Draft, pageIndex: number): Draft {
  const page = getItem(draft.pages, pageIndex);
  const rotation = NEXT_ROTATIONS[page.rotation];
  if (draft.isManualEntry) return updatePage(draft, pageIndex, { rotation });
  return updatePage(draft, pageIndex, restoreLines({ ...stashLines(page), rotation }));
}

/** Applies `edit` to a line and marks the line as corrected. */
export function editLine(draft: Draft, { pageIndex, lineId }: LineReference, edit: LineEdit): Draft {
  const lines = getItem(draft.pages, pageIndex).lines.map((line): DraftLine => {
    if (line.id !== lineId) return line;
    const editedLine = edit(line);
    const hasOwnMeasureCount = line.hasOwnMeasureCount || editedLine.measures !== line.measures;
    return { ...editedLine, id: lineId, hasOwnMeasureCount, source: 'manual', doubtful: false };
  });
  return updatePage(draft, pageIndex, { lines: sortLines(lines) });
}

export function confirmLine(draft: Draft, reference: LineReference): Draft {
  return editLine(draft, reference, (line) => line);
}

export function removeLine(draft: Draft, { pageIndex, lineId }: LineReference): Draft {
  const remainingLines = getItem(draft.pages, pageIndex).lines.filter((line) => line.id !== lineId);
  return setPageLines(draft, pageIndex, remainingLines);
}

export function getNextLineId({ lines }: DraftPage): number {
  return Math.max(-1, ...lines.map((line) => line.id)) + 1;
}

/** Gives `line` the size and skew of `lineAbove` and positions it under that line. */
function positionBetween(line: StaffLine, lineAbove: StaffLine, lineBelow: StaffLine | undefined): StaffLine {
  const { topFraction, bottomFraction, leftFraction, rightFraction, skew } = lineAbove;
  const availableHeight = (lineBelow ? getCenterY(lineBelow) : 1) - getCenterY(lineAbove);
  const deltaY = Math.min(availableHeight / 2, bottomFraction - topFraction + NEW_LINE_GAP);
  return moveLine({ ...line, topFraction, bottomFraction, leftFraction, rightFraction, skew }, deltaY);
}

function findLineBelow(lines: readonly DraftLine[], line: DraftLine): DraftLine | undefined {
  const column = groupLinesByColumn(lines).find((candidate) => candidate.includes(line));
  return column?.[column.indexOf(line) + 1];
}

/** Adds an evenly spaced line under the line `aboveLineId`, or under the last line when that is null. */
export function addLine(draft: Draft, pageIndex: number, aboveLineId: number | null): Draft {
  const page = getItem(draft.pages, pageIndex);
  const { lines } = page;
  if (lines.length >= LIMITS.linesPerPdfPage) {
    throw new UserFacingError(`A page can have ${LIMITS.linesPerPdfPage} lines at most.`);
  }
  const topLine = getItem(
    createEvenLines(DEFAULT_LINES_PER_PAGE, draft.measuresPerLine, getOrientation(draft)),
    0,
  );
  const lineAbove = lines.find((line) => line.id === aboveLineId) ?? lines.at(-1);
  const newLine = lineAbove ? positionBetween(topLine, lineAbove, findLineBelow(lines, lineAbove)) : topLine;
  return setPageLines(draft, pageIndex, [
    ...lines,
    { ...newLine, id: getNextLineId(page), hasOwnMeasureCount: false },
  ]);
}
