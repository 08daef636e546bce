import {
  getItem,
  getNextIndex,
  getPrintedNumber,
  locateMeasure,
  type BarTable,
  type MeasureRange,
  type Playback,
  type Position,
  type Roadmap,
  type Transport,
} from '@tactus/core';

import type { LiveConnection } from '../live/liveStore';

export interface PlayStatus {
  message: string;
  /** True when the player has to act: in a countdown, and in the last measure of a rest. */
  isUrgent?: boolean;
}

/** Returns the first measure after `index` that is not in a multi-bar rest, and its distance. */
function findEntry(table: BarTable, playback: Playback, index: number) {
  let nextIndex = getNextIndex(playback, index);
  // The bound ends the search in a loop that lies wholly inside the rest.
  for (let distance = 1; nextIndex !== null && distance <= playback.timeline.order.length; distance += 1) {
    const measure = getItem(playback.timeline.order, nextIndex);
    const barIndex = locateMeasure(table, measure, 0).barIndex;
    if (measure > table.lastMeasure) return undefined;
    if (getItem(table.bars, barIndex).measureCount === 1) return { measure, distance };
    nextIndex = getNextIndex(playback, nextIndex);
  }
  return undefined;
}

function describeRest(
  table: BarTable,
  playback: Playback,
  { index, measure }: Position,
): PlayStatus | undefined {
  const { barIndex } = locateMeasure(table, measure, 0);
  const { firstMeasure, measureCount } = getItem(table.bars, barIndex);
  if (measureCount === 1) return undefined;
  const count = `Rest ${measure - firstMeasure + 1} of ${measureCount}`;
  const entry = findEntry(table, playback, index);
  if (!entry) return { message: count };
  if (entry.distance === 1) return { message: `${count} · you're in next`, isUrgent: true };
  return { message: `${count} · you're in at ${getPrintedNumber(playback.cue.roadmap, entry.measure)}` };
}

/** Describes a playing position. `table` is the reader's part; the console has none. */
export function describePosition(
  playback: Playback,
  position: Position,
  countdownSeconds: number,
  table?: BarTable,
): PlayStatus | undefined {
  const { phase } = position;
  if (phase === 'countdown')
    return countdownSeconds > 0 ? { message: `Starting in ${countdownSeconds}`, isUrgent: true } : undefined;
  if (phase === 'countIn') return { message: 'Count-in', isUrgent: true };
  if (table && (phase === 'ended' || position.measure > table.lastMeasure))
    return { message: 'End of part.' };
  if (phase === 'ended') return { message: 'End of piece.' };
  if (phase !== 'playing') return { message: 'Fermata' };
  return table && describeRest(table, playback, position);
}

export function describeLoop(roadmap: Roadmap, { from, to }: MeasureRange): string {
  return `Loop ${getPrintedNumber(roadmap, from)}–${getPrintedNumber(roadmap, to)}`;
}

/** Returns what is wrong with a live device's connection, if anything. */
export function describeConnection({ state }: Transport, connection: LiveConnection): string | undefined {
  if (connection.isReconnecting) return 'Reconnecting…';
  return state === 'playing' && connection.clockOffsetMs === null ? 'Syncing…' : undefined;
}
