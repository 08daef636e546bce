// The editor works with signs as they are printed, one per bar. `buildRoadmap` pairs them into a `Roadmap`.
import type { MeasureRange, RepeatSign } from '@tactus/core';

import { formatCount, formatOrdinal } from '../components/format';

export type SignDetails =
  | { type: 'repeatStart' | 'segno' | 'fine' | 'toCoda' | 'coda' }
  | { type: 'repeatEnd'; times: number }
  | { type: 'ending'; passes: number[]; measureCount: number }
  | { type: 'daCapo' | 'dalSegno'; withRepeats: boolean }
  | { type: 'pickup' | 'meter' | 'shortBar'; beats: number }
  | { type: 'tempo'; bpm: number }
  | { type: 'ramp'; bpm: number; measureCount: number }
  | { type: 'fermata'; beat: number; beats?: number }
  | { type: 'mark'; label: string }
  | { type: 'number'; printed: number };

export type SignType = SignDetails['type'];

/** `measureIndex` counts from the first measure, so adding a pickup leaves every sign on its printed bar. */
export type BarSign = SignDetails & { measureIndex: number };

export const SIGN_NAMES: Record<SignType, string> = {
  repeatStart: 'Start repeat',
  repeatEnd: 'End repeat',
  ending: 'Ending',
  daCapo: 'D.C.',
  dalSegno: 'D.S.',
  segno: 'Segno',
  fine: 'Fine',
  toCoda: 'To Coda',
  coda: 'Coda',
  pickup: 'Pickup',
  meter: 'Meter change',
  shortBar: 'Short bar',
  tempo: 'Tempo',
  ramp: 'Rit. or accel.',
  fermata: 'Fermata',
  mark: 'Rehearsal mark',
  number: 'Printed number',
};

/** Signs that act at the closing barline. On a multi-bar rest they belong to its last measure. */
export const CLOSING_SIGNS: SignType[] = ['repeatEnd', 'daCapo', 'dalSegno', 'fine', 'toCoda'];

export function isRepeatSign(sign: BarSign): sign is BarSign & RepeatSign {
  return sign.type === 'repeatStart' || sign.type === 'repeatEnd';
}

export function describeSign(sign: SignDetails): string {
  const name = SIGN_NAMES[sign.type];
  switch (sign.type) {
    case 'repeatEnd':
      return sign.times === 2 ? name : `${name} ×${sign.times}`;
    case 'ending':
      return `${sign.passes.map(formatOrdinal).join(', ')} ending`;
    case 'daCapo':
    case 'dalSegno':
      return sign.withRepeats ? `${name} with repeats` : name;
    case 'pickup':
    case 'meter':
    case 'shortBar':
      return `${name}: ${formatCount(sign.beats, 'beat')}`;
    case 'tempo':
      return `${sign.bpm} BPM`;
    case 'ramp':
      return `To ${sign.bpm} BPM over ${formatCount(sign.measureCount, 'measure')}`;
    case 'fermata':
      return `${name} on beat ${sign.beat}`;
    case 'mark':
      return `Mark ${sign.label}`;
    case 'number':
      return `Numbered ${sign.printed}`;
    default:
      return name;
  }
}

const SIGN_SYMBOLS: Partial<Record<SignType, string>> = {
  repeatStart: '|:',
  repeatEnd: ':|',
  fermata: 'Hold',
};

/** Returns a label short enough to stand over a bar. */
export function abbreviateSign(sign: SignDetails): string {
  switch (sign.type) {
    case 'ending':
      return `${sign.passes.join(',')}.`;
    case 'pickup':
    case 'meter':
    case 'shortBar':
      return `${sign.beats}♩`;
    case 'tempo':
      return `♩= ${sign.bpm}`;
    case 'ramp':
      return `→ ${sign.bpm}`;
    case 'mark':
      return `[${sign.label}]`;
    case 'number':
      return `#${sign.printed}`;
    default:
      return SIGN_SYMBOLS[sign.type] ?? SIGN_NAMES[sign.type];
  }
}

/** A measure holds one sign of each type, except that each of its beats can hold a fermata. */
export function isSameSlot(first: BarSign, second: BarSign): boolean {
  if (first.type === 'fermata' && second.type === 'fermata' && first.beat !== second.beat) return false;
  return first.type === second.type && first.measureIndex === second.measureIndex;
}

export function listSignsInRange(
  signs: BarSign[],
  firstMeasure: number,
  { from, to }: MeasureRange,
): BarSign[] {
  return signs.filter(
    ({ measureIndex }) => firstMeasure + measureIndex >= from && firstMeasure + measureIndex <= to,
  );
}

/** Adds signs in measure order, replacing any sign in the same slot. */
export function addSigns(signs: BarSign[], addedSigns: BarSign[]): BarSign[] {
  const keptSigns = signs.filter((sign) => !addedSigns.some((added) => isSameSlot(sign, added)));
  return [...keptSigns, ...addedSigns].sort((left, right) => left.measureIndex - right.measureIndex);
}
