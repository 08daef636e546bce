import {
  beatCountSchema,
  createIntegerSchema,
  LIMITS,
  markLabelSchema,
  MAX_REPEAT_PASSES,
  measureSchema,
  parseTypedNumber,
  tempoSchema,
} from '@tactus/core';
import type { InputModeOptions } from 'react-native';
import * as z from 'zod';

import type { SignDetails, SignType } from './barSigns';

interface SignField {
  name: string;
  label: string;
  initialText: string;
  inputMode: InputModeOptions;
}

/** The text fields that a sign needs, and the schema that turns them into the sign. */
export interface SignForm {
  fields: SignField[];
  hint?: string;
  schema: z.ZodType<SignDetails, Record<string, string>>;
}

function createField(
  name: string,
  label: string,
  initialText = '',
  inputMode: InputModeOptions = 'decimal',
): SignField {
  return { name, label, initialText, inputMode };
}

const typedNumber = z.string().transform(parseTypedNumber);
// "3/4" could be a time signature or three quarters of a beat.
const beatsText = z
  .string()
  .regex(/^[^/¼½¾]*$/, 'Type one number, such as 3 for 3/4 time or 0.5 for half a beat.');
const beats = beatsText.transform(parseTypedNumber).pipe(beatCountSchema);
const optionalBeats = beatsText
  .transform((text) => (text.trim() === '' ? undefined : parseTypedNumber(text)))
  .pipe(beatCountSchema.optional());
const bpm = typedNumber.pipe(tempoSchema);
const measureCount = typedNumber.pipe(createIntegerSchema('Measures', 1, LIMITS.measuresPerPiece));

/** Parses ending numbers as they are printed: "1", "1., 2." or "1-3". */
function parsePasses(text: string): number[] {
  return [...text.normalize('NFKC').matchAll(/(\d{1,3})(?:\.?\s*[-–]\s*(\d{1,3}))?/g)].flatMap(
    ([, first, last = first]) =>
      Array.from({ length: Number(last) - Number(first) + 1 }, (_, index) => Number(first) + index),
  );
}

const passes = z
  .string()
  .transform(parsePasses)
  .pipe(
    z
      .array(createIntegerSchema('An ending number', 1, MAX_REPEAT_PASSES))
      .min(1, 'Enter the number under the bracket, such as 1 or 1, 2.'),
  );

function createBeatsForm(
  type: 'pickup' | 'meter' | 'shortBar',
  label: string,
  initialText: string,
): SignForm {
  return {
    fields: [createField('beats', label, initialText)],
    hint: 'Count the beats that you conduct: 6/8 in two has 2. Half a beat is 0.5.',
    schema: z.object({ beats }).transform((values) => ({ type, ...values })),
  };
}

export const SIGN_FORMS: Partial<Record<SignType, SignForm>> = {
  repeatEnd: {
    fields: [createField('times', 'Times played in all', '2')],
    schema: z
      .object({ times: typedNumber.pipe(createIntegerSchema('Times', 2, MAX_REPEAT_PASSES)) })
      .transform((values) => ({ type: 'repeatEnd', ...values })),
  },
  ending: {
    fields: [
      createField('passes', 'Ending number', '1', 'text'),
      createField('measureCount', 'Measures under the bracket', '1'),
    ],
    schema: z.object({ passes, measureCount }).transform((values) => ({ type: 'ending', ...values })),
  },
  pickup: createBeatsForm('pickup', 'Beats in the pickup', '1'),
  meter: createBeatsForm('meter', 'Beats per measure from here', ''),
  shortBar: createBeatsForm('shortBar', 'Beats in this measure only', ''),
  tempo: {
    fields: [createField('bpm', 'Written tempo (BPM)')],
    hint: 'Give the first measure a tempo too. When you rehearse slower, all written tempos scale together.',
    schema: z.object({ bpm }).transform((values) => ({ type: 'tempo', ...values })),
  },
  ramp: {
    fields: [
      createField('measureCount', 'Measures that it lasts', '2'),
      createField('bpm', 'Tempo at its end (BPM)'),
    ],
    hint: 'For an a tempo, add a Tempo sign to the measure after it.',
    schema: z.object({ measureCount, bpm }).transform((values) => ({ type: 'ramp', ...values })),
  },
  fermata: {
    fields: [createField('beat', 'Last beat of the held note', '1'), createField('beats', 'Extra beats')],
    hint: 'Leave Extra beats empty to hold until you press Play on.',
    schema: z
      .object({ beat: beats, beats: optionalBeats })
      .transform((values) => ({ type: 'fermata', ...values })),
  },
  mark: {
    fields: [createField('label', 'Letter or number', '', 'text')],
    schema: z.object({ label: markLabelSchema }).transform((values) => ({ type: 'mark', ...values })),
  },
  number: {
    fields: [createField('printed', 'Number printed for this measure')],
    hint: 'The measures after it count on from this number.',
    schema: z
      .object({ printed: typedNumber.pipe(measureSchema) })
      .transform((values) => ({ type: 'number', ...values })),
  },
};
