import { findFormError } from './formValidation';
import { appendOutput, createOutputDrafts } from './outputs';

const createOutput = (fields) => ({
  id: 0,
  kind: 'part',
  instrument: 'Oboe',
  firstPage: 1,
  lastPage: 2,
  replacesSheetId: null,
  ...fields,
});
const createItems = (...outputs) => [
  { status: 'editing', file: { name: 'a.pdf' }, outputs: outputs.map(createOutput) },
];
const sheets = [
  { id: 'flute', kind: 'part', instrument: 'Flute 1' },
  { id: 'score', kind: 'score', instrument: 'Full score' },
];

test.each([
  [[{ instrument: '  ' }], 'Enter an instrument name.'],
  [[{ instrument: '1st flute' }], 'already has a part named Flute 1'],
  [[{ kind: 'score' }], 'already has a full score'],
  [[{}, { instrument: 'oboe' }], 'Two parts have this name.'],
  [[{ firstPage: 3 }], "The last page can't come before the first."],
])('the outputs %j are refused with "%s"', (outputs, expected) => {
  expect(findFormError(createItems(...outputs), sheets)).toContain(expected);
});

test('a replacement may keep the name of the part that it replaces', () => {
  expect(
    findFormError(createItems({ instrument: 'Flute 1', replacesSheetId: 'flute' }), sheets),
  ).toBeUndefined();
});

test('the part limit is named', () => {
  const parts = Array.from({ length: 60 }, (_, index) => ({
    id: `${index}`,
    kind: 'part',
    instrument: `Horn ${index}`,
  }));
  expect(findFormError(createItems({}), parts)).toBe(
    'A piece can have 60 parts at most. This would make 61.',
  );
});

test('a replacement takes only its own pages from a PDF with every part', () => {
  const proposals = [createOutput({}), createOutput({ instrument: 'Flute I', firstPage: 3, lastPage: 4 })];
  const target = { kind: 'part', instrument: 'Flute 1', replacesSheetId: 'flute' };
  expect(createOutputDrafts(proposals, 4, target)).toMatchObject([{ ...target, firstPage: 3, lastPage: 4 }]);
});

test('an appended part takes the remaining pages', () => {
  expect(appendOutput([createOutput({})], 5)[1]).toMatchObject({ firstPage: 3, lastPage: 5 });
});
