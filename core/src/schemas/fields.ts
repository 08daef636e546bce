import * as z from 'zod';

import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '../joinCode';
import { LIMITS } from '../limits';

// Zero-width and bidirectional control characters that arrive with pasted text.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// Halves of an emoji that was cut in two. Firestore cannot encode them.
const LONE_SURROGATES = /\p{Cs}/gu;

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LONE_SURROGATES, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Folds full-width characters to ASCII and removes spaces and dashes. */
function normalizeCode(text: string): string {
  return normalizeText(text.normalize('NFKC'))
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}

export function createTextSchema(emptyMessage: string, maxLength: number = LIMITS.nameLength) {
  return z
    .string()
    .overwrite(normalizeText)
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createIntegerSchema(label: string, minimum: number, maximum: number) {
  const message = `${label} must be a whole number from ${minimum} to ${maximum}.`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

/** Parses a typed number, with full-width digits or a decimal comma. Returns NaN for anything else. */
export function parseTypedNumber(text: string): number {
  const digits = normalizeText(text.normalize('NFKC'));
  return /^(\d+[.,]?|\d*[.,]\d{1,2})$/.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/, "That link isn't valid.");
export const storageKeySchema = z
  .string()
  .max(400)
  .regex(/^[A-Za-z0-9-]+(\/[A-Za-z0-9-]+)+\.pdf$/);

export const classNameSchema = createTextSchema('Enter a class name.');
export const displayNameSchema = createTextSchema('Enter your name.');
export const pieceTitleSchema = createTextSchema('Enter a title.');
export const instrumentSchema = createTextSchema('Enter an instrument name.');
export const markingTextSchema = createTextSchema('Enter some text.', LIMITS.markingTextLength);

export const emailSchema = z
  .string()
  .overwrite((text) => normalizeText(text.normalize('NFKC')).replaceAll('’', "'").toLowerCase())
  .min(1, 'Enter your email address.')
  .pipe(z.email("That doesn't look like an email address.").max(254, 'That email address is too long.'));

export const newPasswordSchema = z.string().min(8, 'Use 8 characters or more.');

export const emailCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${LIMITS.emailCodeDigits}}$`), `Enter the ${LIMITS.emailCodeDigits}-digit code.`);

export const joinCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(JOIN_CODE_LENGTH, `A join code has ${JOIN_CODE_LENGTH} characters.`)
  .regex(
    new RegExp(`^[${JOIN_CODE_ALPHABET}]*$`),
    'A join code has only letters and digits, and never O, I, 0 or 1.',
  );

export const tempoSchema = createIntegerSchema('Tempo', LIMITS.minTempoBpm, LIMITS.maxTempoBpm);
export const beatsPerMeasureSchema = createIntegerSchema('Beats per measure', 1, LIMITS.beatsPerMeasure);
export const linesPerPageSchema = createIntegerSchema('Lines per page', 1, LIMITS.linesPerPage);
export const measureSchema = createIntegerSchema('A measure number', 0, LIMITS.measuresPerPiece);

export const UNREADABLE_PDF_MESSAGE = "Couldn't read this PDF";
export const LOCKED_PDF_MESSAGE = `${UNREADABLE_PDF_MESSAGE}: it needs a password. Save a copy without one and upload that.`;

export const pdfByteSizeSchema = z
  .int()
  .min(1, UNREADABLE_PDF_MESSAGE)
  .max(LIMITS.pdfBytes, `A PDF can be ${LIMITS.pdfBytes / 1024 / 1024} MB at most.`);

export const pdfPageCountSchema = z
  .int()
  .min(1, UNREADABLE_PDF_MESSAGE)
  .max(LIMITS.pdfPages, `A PDF can have ${LIMITS.pdfPages} pages at most.`);
