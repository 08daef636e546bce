import { rotationSchema, staffLineSchema, type PageLayout, type Roadmap } from '@tactus/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

export interface SheetSource {
  /** The PDF's path or its bytes. */
  pdf: string | Uint8Array;
  /** Without a layout, the sheet is left needing set-up. */
  layout?: PageLayout[];
}

export interface PieceSource {
  title: string;
  /** Parts by instrument. */
  parts: Record<string, SheetSource>;
  score?: SheetSource;
  roadmap?: Roadmap;
  beatsPerMeasure?: number;
}

const ENGRAVED_DIRECTORY = path.join(import.meta.dirname, 'engraved');
const layoutSchema = z.array(z.object({ rotation: rotationSchema, lines: z.array(staffLineSchema) }));

function loadSheet(name: string): { pdf: string; layout: PageLayout[] } {
  const basePath = path.join(ENGRAVED_DIRECTORY, name);
  return {
    pdf: `${basePath}.pdf`,
    layout: layoutSchema.parse(JSON.parse(readFileSync(`${basePath}.json`, 'utf8'))),
  };
}

function loadSheets(baseName: string) {
  return {
    score: loadSheet(`${baseName}-score`),
    parts: {
      Flute: loadSheet(`${baseName}-flute`),
      'Clarinet 1': loadSheet(`${baseName}-clarinet-1`),
      'Trumpet 1': loadSheet(`${baseName}-trumpet-1`),
      Tuba: loadSheet(`${baseName}-tuba`),
    },
  };
}

/** 40 measures. Flute rests in 9–16 and Trumpet 1 in 17–24; Clarinet 1 turns to its second page at 25. */
export const MORNING_MARCH = {
  title: 'Morning March',
  ...loadSheets('morning-march'),
  roadmap: {
    marks: [
      { measure: 9, label: 'A' },
      { measure: 25, label: 'B' },
    ],
    repeats: [{ from: 25, to: 32 }],
    endings: [
      { from: 31, to: 32, passes: [1] },
      { from: 33, to: 34, passes: [2] },
    ],
  },
} satisfies PieceSource;

/** A one-beat pickup and 8 measures, with a fermata in measure 4. */
export const CHORALE = {
  title: 'Chorale',
  ...loadSheets('chorale'),
  roadmap: {
    pickupBeats: 1,
    meters: [{ measure: 8, beats: 3, once: true }],
    holds: [{ measure: 4, beat: 3, beats: 2 }],
  },
} satisfies PieceSource;

/** 24 measures: 3 pages of 2 lines of 4 measures. */
export const THREE_PAGE_STUDY = {
  title: 'Three-Page Study',
  parts: { Flute: loadSheet('three-page-study') },
} satisfies PieceSource;

/** Flute is on page 1, Clarinet 1 on 2–3, Trumpet 1 on 4 and Tuba on 5. */
export const MORNING_MARCH_ALL_PARTS_PDF = path.join(ENGRAVED_DIRECTORY, 'morning-march-all-parts.pdf');
