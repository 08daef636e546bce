import { getInstrumentKey } from '@tactus/core';
import type { PageText, TextItem } from '@tactus/viewer/protocol';

import {
  chooseSheetName,
  parseFileName,
  parsePrintedName,
  SCORE_SHEET_NAME,
  type SheetName,
} from './sheetNames';

export interface SheetProposal extends SheetName {
  /** Counted from 1 and inclusive. */
  firstPage: number;
  lastPage: number;
}

interface SheetStart {
  name: SheetName;
  firstPage: number;
}

const UNNAMED_PART: SheetName = { kind: 'part', instrument: '' };

/** A part's name is printed within this fraction of the page height from the top. */
const HEADER_HEIGHT = 0.22;
/** A score's staff labels start within this fraction of the page width from the left. */
const STAFF_LABEL_WIDTH = 0.15;
const MIN_SCORE_STAFF_LABELS = 3;
/** Font size of a title as a fraction of the page's longer side: 13 points on A4. */
const MIN_TITLE_SIZE = 0.0155;

// Distances between text items, as multiples of the font size.
const MAX_PHRASE_GAP = 1;
const MIN_SPACE_WIDTH = 0.12;
const MAX_BASELINE_SHIFT = 0.5;

/** SMuFL's flat sign, which is in the Private Use Area. */
const MUSIC_FONT_FLAT = /\ue260/g;

/** Joins adjacent items on one baseline, because a PDF may store each word or glyph separately. */
function joinPhrases(items: readonly TextItem[]): TextItem[] {
  const phrases: TextItem[] = [];
  for (const item of items) {
    const text = item.text
      .replace(MUSIC_FONT_FLAT, '♭')
      .replace(/[\p{Cc}\p{Co}]/gu, '')
      .trim();
    if (text === '') continue;
    const phrase = phrases.at(-1);
    const gap = phrase ? (item.left - phrase.left - phrase.width) / phrase.fontSize : Infinity;
    const shift = phrase ? (item.baseline - phrase.baseline) / phrase.fontSize : Infinity;
    if (phrase && Math.abs(gap) < MAX_PHRASE_GAP && Math.abs(shift) < MAX_BASELINE_SHIFT) {
      phrase.text += gap > MIN_SPACE_WIDTH ? ` ${text}` : text;
      phrase.width = item.left + item.width - phrase.left;
    } else {
      phrases.push({ ...item, text });
    }
  }
  return phrases.sort((upper, lower) => upper.baseline - lower.baseline);
}

function findPrintedName(page: PageText, phrases: readonly TextItem[]): SheetName | undefined {
  const labels = phrases.flatMap((phrase) => {
    const name = parsePrintedName(phrase.text);
    return name ? [{ ...phrase, name }] : [];
  });
  const headerLabel = labels.find(({ baseline }) => baseline < page.height * HEADER_HEIGHT);
  // A percussion part also labels several staves.
  if (headerLabel && /percus|drum|schlagzeug/i.test(headerLabel.text)) return headerLabel.name;
  const staffLabels = labels.filter(({ left }) => left < page.width * STAFF_LABEL_WIDTH);
  const staffNameCount = new Set(staffLabels.map(({ text }) => getInstrumentKey(text))).size;
  return staffNameCount >= MIN_SCORE_STAFF_LABELS ? SCORE_SHEET_NAME : headerLabel?.name;
}

function hasTitle(page: PageText, phrases: readonly TextItem[]): boolean {
  const minFontSize = Math.max(page.width, page.height) * MIN_TITLE_SIZE;
  return phrases.some(
    ({ text, baseline, fontSize }) =>
      baseline < page.height * HEADER_HEIGHT && fontSize >= minFontSize && /[A-Z][A-Za-z]{2}/.test(text),
  );
}

/** Lists the pages on which a sheet starts. After the first, each needs a title, so that a cue starts none. */
export function listSheetStarts(pages: readonly PageText[]) {
  const starts: SheetStart[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    const phrases = joinPhrases(page.items);
    const name = findPrintedName(page, phrases);
    if (!name) continue;
    const previous = starts.at(-1)?.name;
    const isNewSheet =
      !previous ||
      (hasTitle(page, phrases) &&
        getInstrumentKey(name.instrument) !== getInstrumentKey(previous.instrument));
    if (isNewSheet) starts.push({ name, firstPage: pageIndex + 1 });
  }
  return starts;
}

function createProposals(starts: readonly SheetStart[], pageCount: number): SheetProposal[] {
  return starts.map(({ name, firstPage }, index) => {
    const nextStart = starts[index + 1];
    return { ...name, firstPage, lastPage: nextStart ? nextStart.firstPage - 1 : pageCount };
  });
}

/** Proposes the name and page range of each sheet in a PDF, from the text of all its pages and its file name. */
export function proposeSheets(pages: readonly PageText[], fileName: string): SheetProposal[] {
  const starts = listSheetStarts(pages);
  if (starts.length <= 1) {
    return [{ ...chooseSheetName(starts[0]?.name, fileName), firstPage: 1, lastPage: pages.length }];
  }
  return createProposals(starts, pages.length);
}

/** Proposes a sheet from each of `startIndexes` in a scan. The file name can name only the first. */
export function proposeScannedSheets(
  startIndexes: readonly number[],
  pageCount: number,
  fileName: string,
): SheetProposal[] {
  const firstStart = { name: parseFileName(fileName) ?? UNNAMED_PART, firstPage: 1 };
  const laterStarts = startIndexes
    .slice(1)
    .map((pageIndex) => ({ name: UNNAMED_PART, firstPage: pageIndex + 1 }));
  return createProposals([firstStart, ...laterStarts], pageCount);
}
