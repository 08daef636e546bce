import { MEMBERSHIP, SHEET } from '../../../test/app/support/records';
import { getGreeting } from './greeting';
import { getNextStep } from './nextStep';
import { describeMeasureMismatch, describeSheet } from './sheetSummaries';
import { searchMembers } from './textMatching';

const createPart = (instrument, measureCount) => ({ ...SHEET, instrument, measureCount });
const PENDING_PART = { ...createPart('Oboe', 7), setupComplete: false };

describe('describeSheet', () => {
  it('gives pages and measures for a set-up sheet', () => {
    expect(describeSheet(SHEET)).toBe('3 pages · 24 measures');
  });

  it('omits unconfirmed measures', () => {
    expect(describeSheet(PENDING_PART)).toBe('3 pages');
  });
});

describe('describeMeasureMismatch', () => {
  it('ignores sheets that need setup', () => {
    expect(describeMeasureMismatch([SHEET, createPart('Tuba', 24), PENDING_PART])).toBeNull();
  });

  it('names up to three sheets for each total', () => {
    const horns = [1, 2, 3, 4].map((number) => createPart(`Horn ${number}`, 40));
    expect(describeMeasureMismatch([...horns, createPart('Tuba', 39)])).toBe(
      "The parts don't have the same number of measures: 40 in Horn 1, Horn 2, Horn 3 and 1 more; 39 in Tuba.",
    );
  });
});

describe('getNextStep', () => {
  it.each([
    ['an empty piece', [], 1, 'addMusic'],
    ['a piece with only a score', [{ ...SHEET, kind: 'score' }], 1, 'addMusic'],
    ['a part that needs setup', [SHEET, PENDING_PART], 1, null],
    ['a class without students', [SHEET], 1, 'invite'],
    ['a class with students', [SHEET], 2, null],
  ])('handles %s', (_description, sheets, memberCount, expected) => {
    expect(getNextStep(sheets, memberCount)).toBe(expected);
  });
});

describe('searchMembers', () => {
  const flutist = { ...MEMBERSHIP, displayName: 'Élève 1' };
  const newMember = { ...MEMBERSHIP, displayName: 'Élève 2', instrument: null };

  it('ignores letter case, diacritics and stray spaces', () => {
    expect(searchMembers([flutist, newMember], ' ELEVE  2')).toEqual([newMember]);
  });

  it('matches an instrument', () => {
    expect(searchMembers([flutist, newMember], 'flu')).toEqual([flutist]);
  });
});

describe('getGreeting', () => {
  it.each([
    [11, 'Good morning'],
    [12, 'Good afternoon'],
    [18, 'Good evening'],
  ])('at hour %i returns "%s"', (hour, expected) => {
    expect(getGreeting(hour)).toBe(expected);
  });
});
