import { getPrintedNumber, listPlayedRanges, type Roadmap } from '@tactus/core';

import { formatCount } from '../components/format';

/** Describes a played order as a conductor would say it. */
export function describePlayedOrder(roadmap: Roadmap, order: number[]): string {
  const nameMeasure = (measure: number) =>
    measure === 0 ? 'the pickup' : String(getPrintedNumber(roadmap, measure));
  const steps = listPlayedRanges(order).map(({ from, to }, index, ranges) => {
    const previous = ranges[index - 1];
    if (!previous) return `Play from ${nameMeasure(from)} to ${nameMeasure(to)}.`;
    const move = `${from <= previous.to ? 'Go back' : 'Skip'} to ${nameMeasure(from)}`;
    return from === to ? `${move}.` : `${move} and play to ${nameMeasure(to)}.`;
  });
  return [...steps, `That makes ${formatCount(order.length, 'measure')}.`].join(' ');
}
