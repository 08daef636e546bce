// The form's entries: one for each sheet that an uploaded file will become.
import { getInstrumentKey, instrumentSchema, type SheetKind, type UploadOutput } from '@tactus/core';

import { SCORE_NAME, type Sheet } from '../data/sheets';
import type { SheetProposal } from './naming/proposals';
import type { SheetName } from './naming/sheetNames';

export type NamedSheet = Pick<Sheet, 'id' | 'kind' | 'instrument'>;

export interface OutputDraft extends SheetProposal {
  /** Unique within the file. */
  id: number;
  /** The existing sheet that the instructor chose to replace. */
  replacesSheetId: string | null;
}

/** The one sheet that an upload is for, when the screen was opened for the score or to replace a part. */
export interface FixedTarget {
  kind: SheetKind;
  instrument: string;
  replacesSheetId: string | null;
}

function isSameSheet(left: SheetName, right: SheetName): boolean {
  if (left.kind === 'score' || right.kind === 'score') return left.kind === right.kind;
  return getInstrumentKey(left.instrument) === getInstrumentKey(right.instrument);
}

export function getOutputName({ kind, instrument }: OutputDraft): string {
  return kind === 'score' ? SCORE_NAME : instrument.trim() || 'Unnamed part';
}

export function createOutputDrafts(
  proposals: readonly SheetProposal[],
  pageCount: number,
  target: FixedTarget | null,
): OutputDraft[] {
  if (!target) return proposals.map((proposal, id) => ({ ...proposal, id, replacesSheetId: null }));
  const proposal = proposals.find((candidate) => isSameSheet(candidate, target));
  return [
    { ...target, id: 0, firstPage: proposal?.firstPage ?? 1, lastPage: proposal?.lastPage ?? pageCount },
  ];
}

/** Appends an unnamed part on the pages after the last output, or on its last page when none is left. */
export function appendOutput(outputs: readonly OutputDraft[], pageCount: number): OutputDraft[] {
  const firstPage = Math.min(Math.max(...outputs.map((output) => output.lastPage)) + 1, pageCount);
  const id = Math.max(...outputs.map((output) => output.id)) + 1;
  const shortenedOutputs = outputs.map((output) => ({
    ...output,
    lastPage: Math.max(output.firstPage, Math.min(output.lastPage, firstPage - 1)),
  }));
  return [
    ...shortenedOutputs,
    { id, kind: 'part', instrument: '', firstPage, lastPage: pageCount, replacesSheetId: null },
  ];
}

/** Gives every page to the first output and removes the others. */
export function mergeOutputs(outputs: readonly OutputDraft[], pageCount: number): OutputDraft[] {
  return outputs.slice(0, 1).map((output) => ({ ...output, firstPage: 1, lastPage: pageCount }));
}

export function findExistingSheet(
  output: OutputDraft,
  sheets: readonly NamedSheet[],
): NamedSheet | undefined {
  return sheets.find((sheet) => isSameSheet(sheet, output));
}

/** Returns the message for a name that is invalid, or taken by one of `sheets` or another of `allOutputs`. */
export function findNameError(
  output: OutputDraft,
  allOutputs: readonly OutputDraft[],
  sheets: readonly NamedSheet[],
): string | undefined {
  const isScore = output.kind === 'score';
  const issue = isScore ? undefined : instrumentSchema.safeParse(output.instrument).error?.issues[0];
  if (issue) return issue.message;
  if (allOutputs.some((other) => other !== output && isSameSheet(other, output))) {
    return isScore ? 'A piece can have only one full score.' : 'Two parts have this name. Give each its own.';
  }
  const existingSheet = findExistingSheet(output, sheets);
  if (!existingSheet || existingSheet.id === output.replacesSheetId) return undefined;
  return isScore
    ? 'This piece already has a full score. Replace it, or make this a part.'
    : `This piece already has a part named ${existingSheet.instrument}. Replace it, or change the name.`;
}

export function findRangeError({ firstPage, lastPage }: OutputDraft): string | undefined {
  return firstPage > lastPage ? "The last page can't come before the first." : undefined;
}

export function listUnusedPages(outputs: readonly OutputDraft[], pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => pageIndex + 1).filter(
    (page) => !outputs.some(({ firstPage, lastPage }) => page >= firstPage && page <= lastPage),
  );
}

export function createUploadOutput(output: OutputDraft, pageCount: number): UploadOutput {
  const { kind, instrument, firstPage, lastPage, replacesSheetId } = output;
  const pageRange = firstPage === 1 && lastPage === pageCount ? null : { first: firstPage, last: lastPage };
  return kind === 'score'
    ? { kind, pageRange }
    : { kind, instrument, replacesPartId: replacesSheetId, pageRange };
}
