import { playedOrder } from '@tactus/core';

import { addSigns } from './barSigns';
import { buildRoadmap } from './buildRoadmap';
import { describePlayedOrder } from './describeOrder';
import { listRoadmapSigns } from './listSigns';
import { SIGN_FORMS } from './signForms';

const createSign = (measure, type, values) => ({ type, measureIndex: measure - 1, ...values });

test('a roadmap with every kind of sign survives the editor unchanged', () => {
  const roadmap = {
    pickupBeats: 1,
    meters: [
      { measure: 1, beats: 3 },
      { measure: 8, beats: 1.5, once: true },
    ],
    tempos: [
      { measure: 0, bpm: 120 },
      { measure: 25, bpm: 60, rampFrom: 22 },
    ],
    repeats: [
      { from: 0, to: 8, times: 3 },
      { from: 12, to: 15 },
    ],
    endings: [
      { from: 7, to: 8, passes: [1, 2] },
      { from: 9, to: 9, passes: [3] },
    ],
    jumps: [
      { at: 18, to: 10, toCoda: 11, coda: 19, withRepeats: true },
      { at: 24, to: 0, fine: 9 },
    ],
    holds: [
      { measure: 4, beat: 2 },
      { measure: 6, beat: 3, beats: 2 },
    ],
    marks: [{ measure: 10, label: 'A' }],
    numbering: [{ measure: 9, printed: 7 }],
  };
  expect(buildRoadmap(listRoadmapSigns(roadmap))).toMatchObject(roadmap);
});

test('a pickup renumbers the measures and leaves each sign on its bar', () => {
  const signs = [createSign(1, 'pickup', { beats: 1 }), createSign(9, 'mark', { label: 'A' })];
  expect(buildRoadmap(signs).marks).toEqual([{ measure: 8, label: 'A' }]);
});

test('a closing repeat sign alone goes back to the end of the previous repeat', () => {
  const signs = [createSign(8, 'repeatEnd', { times: 2 }), createSign(16, 'repeatEnd', { times: 2 })];
  expect(buildRoadmap(signs).repeats).toMatchObject([
    { from: 1, to: 8 },
    { from: 9, to: 16 },
  ]);
});

test.each([
  ['repeatStart', 'Measure 5: the repeat has no closing sign.'],
  ['dalSegno', 'Measure 5: the D.S. has no Segno before it.'],
  ['fine', 'Measure 5: no D.C. or D.S. leads to the Fine.'],
  ['segno', 'Measure 5: no D.C. or D.S. leads to the Segno.'],
])('a lone %s is refused', (type, expectedMessage) => {
  expect(() => buildRoadmap([createSign(5, type)])).toThrow(expectedMessage);
});

test('a Coda whose To Coda is missing is refused for that reason', () => {
  const signs = [createSign(8, 'daCapo'), createSign(9, 'coda')];
  expect(() => buildRoadmap(signs)).toThrow('Measure 9: no To Coda leads to the Coda.');
});

test('two jumps to one Segno list it once', () => {
  const jumps = [8, 16].map((at) => ({ at, to: 3 }));
  expect(listRoadmapSigns({ jumps }).map(({ type }) => type)).toEqual(['segno', 'dalSegno', 'dalSegno']);
});

test('a measure keeps a fermata on each of two beats', () => {
  const signs = addSigns([createSign(4, 'fermata', { beat: 2 })], [createSign(4, 'fermata', { beat: 4 })]);
  expect(buildRoadmap(signs).holds.map(({ beat }) => beat)).toEqual([2, 4]);
});

test('the played order is described with printed numbers', () => {
  const roadmap = {
    pickupBeats: 1,
    repeats: [{ from: 0, to: 4 }],
    numbering: [{ measure: 5, printed: 101 }],
  };
  expect(describePlayedOrder(roadmap, playedOrder(roadmap, 6))).toBe(
    'Play from the pickup to 4. Go back to the pickup and play to 102. That makes 12 measures.',
  );
});

test.each([
  ['1.', [1]],
  ['1, 2', [1, 2]],
  ['1.–3.', [1, 2, 3]],
  ['２nd', [2]],
])('the ending number %j means passes %j', (passes, expectedPasses) => {
  expect(SIGN_FORMS.ending.schema.parse({ passes, measureCount: '1' }).passes).toEqual(expectedPasses);
});

test.each(['3/4', '1½'])('the fraction %j is refused with an example of what to type', (beats) => {
  expect(SIGN_FORMS.meter.schema.safeParse({ beats }).error.issues[0].message).toMatch(/^Type one number/);
});
