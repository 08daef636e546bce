import { expect, test } from 'vitest';

import { PAGE_HEIGHT, SyntheticPage } from '../testing/syntheticPage';
import { removeStreaks } from './streaks';

const createPage = () => new SyntheticPage().drawStaff(20, [30]);

test('removes a streak and keeps the staff lines that it crosses', () => {
  const { data } = removeStreaks(createPage().fillRectangle(50, PAGE_HEIGHT / 2, 0.16, PAGE_HEIGHT).bitmap);
  expect(Buffer.from(data).equals(Buffer.from(createPage().bitmap.data))).toBe(true);
});

test('keeps a barline that ends at the margins', () => {
  const { bitmap } = createPage().fillRectangle(50, PAGE_HEIGHT / 2, 0.16, PAGE_HEIGHT - 6);
  expect(removeStreaks(bitmap)).toBe(bitmap);
});
