import { getItem, sum, type PageLayout, type StaffLine } from '@tactus/core';
import { execa } from 'execa';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';

import { runScript } from '../commands';

// Engraves sources/*.ly into engraved/, with each PDF's layout taken from LilyPond's own geometry.

const SOURCE_DIRECTORY = path.join(import.meta.dirname, 'sources');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'engraved');

/** A barline this close to the clef, key or meter opens the first bar, as a page-width fraction. */
const OPENING_BARLINE_DISTANCE = 0.03;

/** A LilyPond graphical object, as written by sources/common.ily. */
const grobSchema = z.object({
  name: z.string(),
  left: z.number(),
  right: z.number(),
  top: z.number(),
  bottom: z.number(),
  glyph: z.string(),
  measures: z.int(),
});
const systemSchema = z.object({ pageIndex: z.int(), grobs: z.array(grobSchema) });

type Grob = z.infer<typeof grobSchema>;

/** Returns the grobs with one of `names` from left to right, once for all the staves of a system. */
function selectColumns(grobs: Grob[], ...names: string[]): Grob[] {
  const columns = new Map(grobs.filter(({ name }) => names.includes(name)).map((grob) => [grob.right, grob]));
  return [...columns.values()].sort((first, second) => first.right - second.right);
}

function createStaffLine(grobs: Grob[]): StaffLine {
  const staves = grobs.filter(({ name }) => name === 'StaffSymbol');
  const rests = selectColumns(grobs, 'MultiMeasureRest');
  const prefix = selectColumns(grobs, 'Clef', 'KeySignature', 'TimeSignature');
  const prefixEnd = getItem(prefix, prefix.length - 1);
  const printedBarlines = selectColumns(grobs, 'BarLine');
  const hasOpeningBarline = getItem(printedBarlines, 0).left - prefixEnd.right < OPENING_BARLINE_DISTANCE;
  const edges = hasOpeningBarline ? printedBarlines : [prefixEnd, ...printedBarlines];
  const bars = edges.slice(1).map((end, index) => ({ start: getItem(edges, index), end, index }));
  const measuresPerBar = bars.map(
    ({ start, end }) => rests.find((rest) => rest.left > start.left && rest.right < end.right)?.measures ?? 1,
  );
  return {
    measures: sum(measuresPerBar),
    topFraction: Math.min(...staves.map(({ top }) => top)),
    bottomFraction: Math.max(...staves.map(({ bottom }) => bottom)),
    leftFraction: getItem(staves, 0).left,
    rightFraction: getItem(edges, edges.length - 1).right,
    barlines: edges.map(({ right }) => right),
    measuresPerBar,
    skew: 0,
    repeatStarts: bars.filter(({ start }) => start.glyph.endsWith(':')).map(({ index }) => index),
    repeatEnds: bars.filter(({ end }) => end.glyph.startsWith(':')).map(({ index }) => index),
    source: 'manual',
    doubtful: false,
  };
}

function parseGeometry(jsonLines: string): PageLayout[] {
  const pages: PageLayout[] = [];
  for (const jsonLine of jsonLines.trim().split('\n')) {
    const { pageIndex, grobs } = systemSchema.parse(JSON.parse(jsonLine));
    pages[pageIndex] ??= { rotation: 0, lines: [] };
    pages[pageIndex].lines.push(createStaffLine(grobs));
  }
  return pages;
}

function roundNumbers(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(4)) : value;
}

async function listFiles(directory: string, extension: string): Promise<string[]> {
  const names = await readdir(directory);
  return names.filter((name) => name.endsWith(extension)).map((name) => path.join(directory, name));
}

runScript(async () => {
  const sourcePaths = await listFiles(SOURCE_DIRECTORY, '.ly');
  await execa('lilypond', ['--loglevel=WARNING', ...sourcePaths], {
    cwd: OUTPUT_DIRECTORY,
    stdio: 'inherit',
  });
  for (const geometryPath of await listFiles(OUTPUT_DIRECTORY, '.jsonl')) {
    const pages = parseGeometry(await readFile(geometryPath, 'utf8'));
    await writeFile(geometryPath.replace(/\.jsonl$/, '.json'), `${JSON.stringify(pages, roundNumbers)}\n`);
    await rm(geometryPath);
  }
});
