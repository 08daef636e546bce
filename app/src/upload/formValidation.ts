import { LIMITS } from '@tactus/core';

import { findNameError, findRangeError, type NamedSheet, type OutputDraft } from './outputs';
import type { UploadItem } from './uploadQueue';

export function listEditedOutputs(items: readonly UploadItem[]): OutputDraft[] {
  return items.filter((item) => item.status === 'editing').flatMap((item) => item.outputs);
}

/**
 * Lists the sheets whose names `item` may not take. After a lost response these can be the item's own
 * sheets, so a retry leaves the check to the server.
 */
export function listConflictCandidates(
  item: UploadItem,
  sheets: readonly NamedSheet[],
): readonly NamedSheet[] {
  return item.isFinalizeRequested ? [] : sheets;
}

/** Returns the first reason why the edited items cannot be uploaded, or undefined when they can. */
export function findFormError(
  items: readonly UploadItem[],
  sheets: readonly NamedSheet[],
): string | undefined {
  const allOutputs = listEditedOutputs(items);
  for (const item of items) {
    for (const output of listEditedOutputs([item])) {
      const error =
        findNameError(output, allOutputs, listConflictCandidates(item, sheets)) ?? findRangeError(output);
      if (error) return `${item.file.name}: ${error}`;
    }
  }
  const newOutputs = listEditedOutputs(items.filter((item) => !item.isFinalizeRequested)).filter(
    (output) => output.replacesSheetId === null,
  );
  const partCount = [...sheets, ...newOutputs].filter(({ kind }) => kind === 'part').length;
  return partCount > LIMITS.partsPerPiece
    ? `A piece can have ${LIMITS.partsPerPiece} parts at most. This would make ${partCount}.`
    : undefined;
}
