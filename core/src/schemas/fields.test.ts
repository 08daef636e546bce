import { expect, test } from 'vitest';

import {
  classNameSchema,
  emailCodeSchema,
  emailSchema,
  generateJoinCode,
  JOIN_CODE_ALPHABET,
  joinCodeSchema,
  parseTypedNumber,
} from '..';

const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;

test.each(['k7m2qx', ' K7M 2QX\n', 'K7M-2QX', 'K7M–2QX', 'Ｋ７Ｍ２ＱＸ', 'K7M\u00a02QX\u200b'])(
  'reads the join code %j',
  (text) => {
    expect(joinCodeSchema.parse(text)).toBe('K7M2QX');
  },
);

test.each([
  ['K7M2Q', 'has 6 characters'],
  ['K7M2Q0', 'never O, I, 0 or 1'],
])('says why %j is not a join code', (text, expectedMessage) => {
  expect(getMessage(joinCodeSchema, text)).toContain(expectedMessage);
});

test('a generated join code never contains O, I, 0 or 1', () => {
  const codes = [...JOIN_CODE_ALPHABET].map((_, index) => generateJoinCode(() => index));
  expect(codes.join('')).toMatch(/^[A-HJ-NP-Z2-9]{192}$/);
});

test('a name loses stray whitespace and invisible characters', () => {
  expect(classNameSchema.parse('\ufeff Cafe\u0301 \t Band\u00a0')).toBe('Café Band');
});

test.each([
  [' \u200b ', 'Enter a class name.'],
  ['x'.repeat(60), undefined],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('checks the length of the name %j', (text, expectedMessage) => {
  expect(getMessage(classNameSchema, text)).toBe(expectedMessage);
});

test('an email address is trimmed and lowercased', () => {
  expect(emailSchema.parse(' Flute＠School.Example ')).toBe('flute@school.example');
});

test("a phone keyboard's curly apostrophe in an email address becomes a straight one", () => {
  expect(emailSchema.parse('d’amore@school.example')).toBe("d'amore@school.example");
});

test('a name keeps a whole emoji and loses half of one', () => {
  expect(classNameSchema.parse('Band 🎺\ud83c')).toBe('Band 🎺');
});

test('an email code can be typed in groups', () => {
  expect(emailCodeSchema.parse('012 ３45')).toBe('012345');
});

test.each([
  [' 90 ', 90],
  ['１２０', 120],
  ['1,5', 1.5],
  ['90.', 90],
  ['.5', 0.5],
  ['', NaN],
  ['1e2', NaN],
  ['1,000', NaN],
])('parses the typed number %j as %f', (text, expectedValue) => {
  expect(parseTypedNumber(text)).toBe(expectedValue);
});
