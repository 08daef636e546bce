import { getInstrumentKey, LIMITS, type ParsedRequest } from '@tactus/core';

import { Refusal } from './common/refusal';
import type { Sheet } from './sheets';

export type Output = ParsedRequest<'finalizeUpload'>['outputs'][number];

export function findReplacedSheet(output: Output, sheets: readonly Sheet[]): Sheet | undefined {
  if (output.kind === 'score') return sheets.find((sheet) => sheet.kind === 'score');
  if (output.replacesPartId === null) return undefined;
  const part = sheets.find((sheet) => sheet.kind === 'part' && sheet.id === output.replacesPartId);
  if (!part) throw new Refusal('not-found', 'The part that you are replacing no longer exists.');
  return part;
}

function listInstruments(items: readonly (Sheet | Output)[]): string[] {
  return items.flatMap((item) => (item.kind === 'part' ? [item.instrument] : []));
}

function validateInstruments(keptInstruments: readonly string[], newInstruments: readonly string[]): void {
  if (keptInstruments.length + newInstruments.length > LIMITS.partsPerPiece) {
    throw new Refusal('resource-exhausted', `A piece can have ${LIMITS.partsPerPiece} parts at most.`);
  }
  const instrumentsByKey = new Map(keptInstruments.map((name) => [getInstrumentKey(name), name]));
  for (const instrument of newInstruments) {
    const duplicate = instrumentsByKey.get(getInstrumentKey(instrument));
    if (duplicate !== undefined) {
      throw new Refusal('already-exists', `This piece already has a part named ${duplicate}.`);
    }
    instrumentsByKey.set(getInstrumentKey(instrument), instrument);
  }
}

/** Splits a piece's sheets into those that `outputs` replace and the rest. Refuses conflicting outputs. */
export function planOutputs(outputs: readonly Output[], sheets: readonly Sheet[]) {
  if (outputs.filter((output) => output.kind === 'score').length > 1) {
    throw new Refusal('invalid-argument', 'A piece can have only one full score.');
  }
  const replacedSheets = outputs.flatMap((output) => findReplacedSheet(output, sheets) ?? []);
  if (new Set(replacedSheets).size < replacedSheets.length) {
    throw new Refusal('invalid-argument', 'A part can be replaced by only one file.');
  }
  const keptSheets = sheets.filter((sheet) => !replacedSheets.includes(sheet));
  validateInstruments(listInstruments(keptSheets), listInstruments(outputs));
  return { replacedSheets, keptSheets };
}
