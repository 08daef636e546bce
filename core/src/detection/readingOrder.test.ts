import { expect, test } from 'vitest';

import { groupLinesByColumn } from './readingOrder';

function createLine(topFraction: number, leftFraction: number, rightFraction: number) {
  return { topFraction, bottomFraction: topFraction + 0.03, leftFraction, rightFraction };
}

test('orders an open book by page, then from the top', () => {
  const leftPage = [createLine(0.2, 0.1, 0.47), createLine(0.4, 0.05, 0.47)];
  const rightPage = [createLine(0.1, 0.54, 0.95), createLine(0.3, 0.53, 0.7)];
  expect(groupLinesByColumn([...leftPage, ...rightPage].reverse())).toEqual([leftPage, rightPage]);
});

test('keeps a short line and a right-aligned coda in the column of the full lines', () => {
  const lines = [createLine(0.1, 0.1, 0.4), createLine(0.2, 0.6, 0.9), createLine(0.3, 0.1, 0.9)];
  expect(groupLinesByColumn(lines)).toEqual([lines]);
});
