import { getInstrumentKey, LIMITS, type SheetKind } from '@tactus/core';

import { foldText } from '../../classes/textMatching';
import { INSTRUMENT_WORDS, QUALIFIER_WORDS, SCORE_QUALIFIER_WORDS, SCORE_WORDS } from './vocabulary';

export interface SheetName {
  kind: SheetKind;
  /** Unused for a score. */
  instrument: string;
}

export const SCORE_SHEET_NAME: SheetName = { kind: 'score', instrument: '' };

const PART_NUMBER = /^[1-9](st|nd|rd|th)?$/;

function normalizeWord(word: string): string {
  return foldText(word)
    .replace(/♭/g, 'b')
    .replace(/\.|'s$/g, '');
}

function splitWords(text: string): string[] {
  return text.match(/\d+(?:st|nd|rd|th)?|\p{L}[\p{L}\p{M}♭.'’]*/gu) ?? [];
}

function isInstrumentWord(word: string): boolean {
  const normalizedWord = normalizeWord(word);
  return INSTRUMENT_WORDS.has(normalizedWord) || INSTRUMENT_WORDS.has(normalizedWord.replace(/s$/, ''));
}

function isPartNameWord(word: string): boolean {
  return isInstrumentWord(word) || QUALIFIER_WORDS.has(normalizeWord(word)) || PART_NUMBER.test(word);
}

/** Parses printed text that consists of a part name or a word for "score" and nothing else. */
export function parsePrintedName(text: string): SheetName | null {
  const words = splitWords(text).map(normalizeWord);
  if (words.some(isInstrumentWord) && words.every(isPartNameWord)) return { kind: 'part', instrument: text };
  const isScore =
    words.some((word) => SCORE_WORDS.has(word)) &&
    words.every((word) => SCORE_WORDS.has(word) || SCORE_QUALIFIER_WORDS.has(word));
  return isScore ? SCORE_SHEET_NAME : null;
}

function capitalizeWord(word: string): string {
  if (/^([iv]+|tc|bc)$/i.test(word)) return word.toUpperCase();
  return /^in$/i.test(word) ? 'in' : word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

/** Returns the part name that surrounds the instrument word at `instrumentIndex`. */
function extractPartName(words: readonly string[], instrumentIndex: number): string {
  // Before the instrument, a bare numeral or the key after "in" belongs to the title: "Suite 2 in F Flute".
  const isTitleWord = (word: string, index: number) =>
    !isPartNameWord(word) || /^(\d|[iv]+|in)$/i.test(word) || words[index - 1]?.toLowerCase() === 'in';
  const startIndex = words.slice(0, instrumentIndex).findLastIndex(isTitleWord) + 1;
  const endIndex = words.findIndex((word, index) => index > instrumentIndex && !isPartNameWord(word));
  return words
    .slice(startIndex, endIndex === -1 ? undefined : endIndex)
    .map(capitalizeWord)
    .join(' ');
}

function removeExtension(fileName: string): string {
  return fileName.normalize('NFC').replace(/( ?\(\d+\))?\.pdf$/i, '');
}

/** Finds a part name or a word for "score" in a file name. The later one wins, because titles come first. */
export function parseFileName(fileName: string): SheetName | null {
  const words = splitWords(removeExtension(fileName).replace(/(\p{Ll})\.?(\p{Lu})|(\p{Ll})\./gu, '$1$3 $2'));
  const instrumentIndex = words.findLastIndex(isInstrumentWord);
  const scoreIndex = words.findLastIndex((word) => SCORE_WORDS.has(normalizeWord(word)));
  if (scoreIndex > instrumentIndex) return SCORE_SHEET_NAME;
  return instrumentIndex === -1
    ? null
    : { kind: 'part', instrument: extractPartName(words, instrumentIndex) };
}

function isMoreSpecific(name: SheetName, other: SheetName): boolean {
  const words = getInstrumentKey(name.instrument).split(' ');
  const otherWords = getInstrumentKey(other.instrument).split(' ');
  return words.length > otherWords.length && otherWords.every((word) => words.includes(word));
}

/** Names a file that holds one sheet. The printed name wins unless the file name says "score" or adds to it. */
export function chooseSheetName(printedName: SheetName | undefined, fileName: string): SheetName {
  const parsedName = parseFileName(fileName);
  if (
    parsedName &&
    (!printedName || parsedName.kind === 'score' || isMoreSpecific(parsedName, printedName))
  ) {
    return parsedName;
  }
  const baseName = removeExtension(fileName)
    .replace(/[\s_-]+/g, ' ')
    .trim();
  return printedName ?? { kind: 'part', instrument: baseName.slice(0, LIMITS.nameLength) };
}
