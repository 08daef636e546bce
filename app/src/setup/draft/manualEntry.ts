// Layouts entered as counts: lines per page and measures per line, each with its overrides.
import { createEvenLines, getItem, type Orientation, type StaffLine } from '@tactus/core';

import { createDraftLines, getOrientation, type Draft, type DraftLine, type DraftPage } from './draft';
import { restoreLines, setPageLines, stashLines } from './pageEdits';

const ORIENTATIONS = ['portrait', 'landscape'] as const;
const GEOMETRY_FIELDS = ['topFraction', 'bottomFraction', 'leftFraction', 'rightFraction', 'skew'] as const;

function hasDefaultMeasures(line: DraftLine): boolean {
  return !line.hasOwnMeasureCount && line.barlines.length === 0;
}

/** True when no line has been moved or resized since the lines were spread. */
function hasEvenGeometry(lines: readonly StaffLine[]): boolean {
  const matchesLine = (evenLine: StaffLine, index: number) =>
    GEOMETRY_FIELDS.every((field) => evenLine[field] === getItem(lines, index)[field]);
  return ORIENTATIONS.some((orientation) => createEvenLines(lines.length, 1, orientation).every(matchesLine));
}

/** Spreads `lineCount` lines evenly. Each keeps the measures and barlines of the previous line at its index. */
function spreadLines(draft: Draft, lineCount: number, previousLines: readonly DraftLine[]): DraftLine[] {
  const evenLines = createEvenLines(lineCount, draft.measuresPerLine, getOrientation(draft));
  return createDraftLines(evenLines, draft.measuresPerLine).map((line, index) => {
    const previous = previousLines[index];
    if (!previous) return line;
    const { id, topFraction, bottomFraction } = line;
    if (previous.barlines.length > 0) return { ...previous, id, topFraction, bottomFraction };
    return { ...line, measures: previous.measures, hasOwnMeasureCount: previous.hasOwnMeasureCount };
  });
}

/** Gives evenly spread lines to every page that has not been marked as having no music. */
export function enableManualEntry(draft: Draft): Draft {
  const lines = spreadLines(draft, draft.linesPerPage, []);
  const pages = draft.pages.map((page): DraftPage => {
    if (page.hasOwnLineCount && page.lines.length === 0) return page;
    return { ...stashLines(page), lines, hasOwnLineCount: false, pendingDetection: null };
  });
  return { ...draft, pages, isManualEntry: true };
}

/** Returns to the earlier lines, or to detection, on the pages that hold only the default lines. */
export function disableManualEntry(draft: Draft): Draft {
  const pages = draft.pages.map((page): DraftPage => {
    const isDefault =
      !page.hasOwnLineCount && page.lines.every(hasDefaultMeasures) && hasEvenGeometry(page.lines);
    return isDefault ? restoreLines(page) : page;
  });
  return { ...draft, pages, isManualEntry: false };
}

export function setLinesPerPage(draft: Draft, linesPerPage: number): Draft {
  const pages = draft.pages.map((page) =>
    page.hasOwnLineCount ? page : { ...page, lines: spreadLines(draft, linesPerPage, page.lines) },
  );
  return { ...draft, pages, linesPerPage };
}

export function setPageLineCount(draft: Draft, pageIndex: number, lineCount: number): Draft {
  return setPageLines(draft, pageIndex, spreadLines(draft, lineCount, getItem(draft.pages, pageIndex).lines));
}

export function setMeasuresPerLine(draft: Draft, measuresPerLine: number): Draft {
  const pages = draft.pages.map((page) => ({
    ...page,
    lines: page.lines.map((line) =>
      hasDefaultMeasures(line) ? { ...line, measures: measuresPerLine } : line,
    ),
  }));
  return { ...draft, pages, measuresPerLine };
}

/** Sets the orientation and applies its margins to the pages whose lines are still evenly spread. */
export function setOrientation(draft: Draft, orientation: Orientation): Draft {
  const orientedDraft = { ...draft, chosenOrientation: orientation };
  const pages = draft.pages.map((page) =>
    hasEvenGeometry(page.lines)
      ? { ...page, lines: spreadLines(orientedDraft, page.lines.length, page.lines) }
      : page,
  );
  return { ...orientedDraft, pages };
}
