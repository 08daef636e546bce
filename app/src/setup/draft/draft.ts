import {
  DEFAULT_LINES_PER_PAGE,
  DEFAULT_MEASURES_PER_LINE,
  getItem,
  LIMITS,
  type Orientation,
  type PageLayout,
  type Rotation,
  type StaffLine,
} from '@tactus/core';
import type { PageSize } from '@tactus/viewer/protocol';

import type { Layout } from '../../data/layouts';
import { getAspectRatio } from '../../offline/savedSheets';
import type { SavedSheet } from '../../offline/tables';

export interface DraftLine extends StaffLine {
  /** Unique within the page, and stable when lines are reordered. */
  id: number;
  /** True when `Draft.measuresPerLine` no longer applies to the line. */
  hasOwnMeasureCount: boolean;
}

export interface DraftPage extends PageLayout {
  lines: DraftLine[];
  /** True when `Draft.linesPerPage` no longer applies to the page. */
  hasOwnLineCount: boolean;
  /** What detection has yet to find. Detection changes no page on which this is null. */
  pendingDetection: 'lines' | 'linesAndRotation' | null;
  /** The lines that a rotation or manual entry replaced, by the rotation to which they apply. */
  stashedLines: Partial<Record<Rotation, Pick<DraftPage, 'lines' | 'hasOwnLineCount'>>>;
}

/** A layout while it is being edited. */
export interface Draft {
  pages: DraftPage[];
  pageSizes: PageSize[];
  /** True when the lines come from `linesPerPage` and `measuresPerLine` instead of detection. */
  isManualEntry: boolean;
  /** Null follows the shape of the rotated pages. */
  chosenOrientation: Orientation | null;
  linesPerPage: number;
  measuresPerLine: number;
  beatsPerMeasure: number;
}

export function createDraftLines(lines: readonly StaffLine[], measuresPerLine: number): DraftLine[] {
  return lines.map((line, id) => ({ ...line, id, hasOwnMeasureCount: line.measures !== measuresPerLine }));
}

function inferOrientation(pages: readonly PageLayout[], pageSizes: readonly PageSize[]): Orientation {
  const landscapePages = pages.filter(
    ({ rotation }, pageIndex) => getAspectRatio(getItem(pageSizes, pageIndex), rotation) > 1,
  );
  return landscapePages.length > pages.length / 2 ? 'landscape' : 'portrait';
}

export function inferLinesPerPage(pages: readonly PageLayout[]): number {
  const maxLineCount = Math.max(...pages.map((page) => page.lines.length));
  return Math.min(maxLineCount, LIMITS.linesPerPage) || DEFAULT_LINES_PER_PAGE;
}

/** Returns the most frequent measure count of `lines`, which must not be empty; of equals, the earliest. */
function inferMeasuresPerLine(lines: readonly StaffLine[]): number {
  const frequencies = new Map<number, number>();
  for (const { measures } of lines) frequencies.set(measures, (frequencies.get(measures) ?? 0) + 1);
  const lineCounts = [...frequencies.values()];
  return getItem([...frequencies.keys()], lineCounts.indexOf(Math.max(...lineCounts)));
}

export function getOrientation(draft: Draft): Orientation {
  return draft.chosenOrientation ?? inferOrientation(draft.pages, draft.pageSizes);
}

export function createDraft({ sheet, pages, pageSizes }: Omit<SavedSheet, 'piece'>): Draft {
  const hasLayout = sheet.layoutVersion !== null;
  const lines = pages.flatMap((page) => page.lines);
  const evenLines = lines.filter((line) => line.barlines.length === 0);
  const isManualEntry = evenLines.length > 0 && lines.every((line) => line.source === 'manual');
  const measuresPerLine = isManualEntry ? inferMeasuresPerLine(evenLines) : DEFAULT_MEASURES_PER_LINE;
  const hasChosenOrientation = hasLayout && sheet.orientation !== inferOrientation(pages, pageSizes);
  return {
    pages: pages.map((page) => ({
      rotation: page.rotation,
      lines: createDraftLines(page.lines, measuresPerLine),
      hasOwnLineCount: isManualEntry && page.lines.length !== sheet.linesPerPage,
      pendingDetection: hasLayout ? null : 'linesAndRotation',
      stashedLines: {},
    })),
    pageSizes,
    isManualEntry,
    chosenOrientation: hasChosenOrientation ? sheet.orientation : null,
    linesPerPage: sheet.linesPerPage,
    measuresPerLine,
    beatsPerMeasure: sheet.beatsPerMeasure,
  };
}

export function createLayout(draft: Draft): Layout {
  const { linesPerPage, beatsPerMeasure } = draft;
  const pages = draft.pages.map(({ rotation, lines }) => ({ rotation, lines }));
  return { pages, settings: { orientation: getOrientation(draft), linesPerPage, beatsPerMeasure } };
}
