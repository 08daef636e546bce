import { getInitialBeatsPerMeasure } from './inheritedMeter';

const READY_SHEET = { setupComplete: true, beatsPerMeasure: 3 };

it('gives a new sheet the meter of a sheet that is set up', () => {
  const newSheet = { setupComplete: false, beatsPerMeasure: 4 };
  expect(getInitialBeatsPerMeasure(newSheet, [newSheet, READY_SHEET])).toBe(3);
});

it('keeps the meter of a sheet that is set up', () => {
  const sheet = { setupComplete: true, beatsPerMeasure: 6 };
  expect(getInitialBeatsPerMeasure(sheet, [READY_SHEET, sheet])).toBe(6);
});

it("keeps the meter of a piece's only sheet after its PDF is replaced", () => {
  const replacedSheet = { setupComplete: false, beatsPerMeasure: 3 };
  expect(getInitialBeatsPerMeasure(replacedSheet, [replacedSheet])).toBe(3);
});
