import * as z from 'zod';

import { LIMITS } from '../limits';
import { cueSettingsSchema, measureOccurrenceSchema } from './cue';
import {
  beatsPerMeasureSchema,
  classNameSchema,
  displayNameSchema,
  emailCodeSchema,
  emailSchema,
  idSchema as id,
  instrumentSchema,
  joinCodeSchema,
  pdfByteSizeSchema,
  pieceTitleSchema,
  storageKeySchema,
  tempoSchema,
} from './fields';
import { layoutSettingsSchema, rotationSchema, staffLineSchema } from './layout';
import { sheetKindSchema, type LiveSession, type SheetKind } from './records';
import { removedRepeatSignsSchema, roadmapSchema } from './roadmap';

/** Random ID of one user action. A repeated call with the same ID returns the first call's result. */
const requestId = z.uuid();

const pageNumber = z.int().min(1).max(LIMITS.pdfPages);

/** Pages to extract, counted from 1 and inclusive. Null keeps the whole file. */
const pageRange = z.strictObject({ first: pageNumber, last: pageNumber }).nullable().default(null);

const uploadOutputSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('part'),
    instrument: instrumentSchema,
    /** The part whose file is replaced. It keeps its ID and its players and loses its layout. */
    replacesPartId: id.nullable().default(null),
    pageRange,
  }),
  /** Replaces the piece's score if it has one. */
  z.strictObject({ kind: z.literal('score'), pageRange }),
]);

const pageLayoutSchema = z.object({
  rotation: rotationSchema,
  lines: z
    .array(staffLineSchema)
    .max(LIMITS.linesPerPdfPage, `A page can have ${LIMITS.linesPerPdfPage} lines at most.`),
});

/** Confirming detected layouts sets `beatsPerMeasure` without a new `layoutVersion`, so a save compares both. */
const layoutBaseSchema = z.strictObject({
  layoutVersion: id.nullable(),
  beatsPerMeasure: beatsPerMeasureSchema,
});

/** `sequence` is one more than the highest that the console has seen or sent; see `applySessionCommand`. */
const command = {
  sessionId: id,
  /** 0 never applies; the console sends it to warm the function. */
  sequence: z.int().min(0).max(1e9),
  /** A stalled request that arrives after this time is refused: its console has reported it as failed. */
  deadlineServerMs: z.number().nullish(),
};

export const callableRequestSchemas = {
  timeSync: z.strictObject({}),
  /** Without `code`, sends a code. With it, checks the code. */
  emailCode: z.strictObject({ email: emailSchema, code: emailCodeSchema.nullable().default(null) }),
  /** Creates or updates the user's record and the name on each of their memberships. */
  saveDisplayName: z.strictObject({ displayName: displayNameSchema }),
  deleteAccount: z.strictObject({}),

  createClass: z.strictObject({ requestId, name: classNameSchema }),
  joinClass: z.strictObject({ requestId, code: joinCodeSchema }),
  renewJoinCode: z.strictObject({ classId: id, currentCode: joinCodeSchema }),
  /** Called by the instructor, or by a student with their own `userId` to leave. */
  removeMember: z.strictObject({ classId: id, userId: id }),
  deleteClass: z.strictObject({ classId: id, confirmedName: classNameSchema }),

  createPiece: z.strictObject({ requestId, classId: id, title: pieceTitleSchema }),
  copyPiece: z.strictObject({ requestId, pieceId: id, targetClassId: id }),
  saveRoadmap: z.strictObject({
    pieceId: id,
    roadmap: roadmapSchema,
    removedRepeatSigns: removedRepeatSignsSchema.default([]),
    /** The roadmap that was edited. If given, the save is refused as `aborted` when the piece has another. */
    baseRoadmap: roadmapSchema.optional(),
  }),
  deletePiece: z.strictObject({ pieceId: id }),

  beginUpload: z.strictObject({ requestId, classId: id, byteSize: pdfByteSizeSchema }),
  /** PUT and DELETE are signed only for the caller's own staging keys. */
  signUrl: z.strictObject({ storageKey: storageKeySchema, method: z.enum(['GET', 'PUT', 'DELETE']) }),
  finalizeUpload: z.strictObject({
    stagingKey: storageKeySchema,
    pieceId: id,
    outputs: z
      .array(uploadOutputSchema)
      .min(1)
      .max(LIMITS.partsPerPiece + 1, `A piece can have ${LIMITS.partsPerPiece} parts at most.`),
  }),
  /** Replaces the layout of the sheet whose file has `storageKey`. */
  saveLayout: z.strictObject({
    kind: sheetKindSchema,
    sheetId: id,
    storageKey: storageKeySchema,
    settings: layoutSettingsSchema,
    pages: z.array(pageLayoutSchema).max(LIMITS.pdfPages),
    /** False for a detected layout, which is stored only if the file has none and does not complete the set-up. */
    isConfirmed: z.boolean(),
    /** Becomes the sheet's `layoutVersion`. */
    requestId: requestId.optional(),
    /** The sheet that was edited. If given, the save is refused as `aborted` when the instructor has changed it. */
    base: layoutBaseSchema.optional(),
  }),
  deletePart: z.strictObject({ partId: id }),
  deleteScore: z.strictObject({ scoreId: id }),

  /** Returns the class's open session if it has one. */
  sessionStart: z.strictObject({ classId: id, pieceId: id }),
  /** A null `start` re-cues from the current measure. */
  sessionPlay: z.strictObject({
    ...command,
    ...cueSettingsSchema.shape,
    start: measureOccurrenceSchema.nullable(),
  }),
  /** Moves every reader to a measure without playing. */
  sessionSeek: z.strictObject({ ...command, ...cueSettingsSchema.shape, start: measureOccurrenceSchema }),
  sessionStepTempo: z.strictObject({ ...command, tempoBpm: tempoSchema }),
  sessionSelectPiece: z.strictObject({ ...command, pieceId: id }),
  sessionStop: z.strictObject(command),
  sessionEnd: z.strictObject({ sessionId: id }),
};

type EmptyResponse = Record<string, never>;

/** The session after the command, whether the command was applied or was stale. */
interface SessionResponse {
  session: LiveSession;
}

export interface CallableResponses {
  timeSync: { serverMs: number };
  /** `signIn` is null when a code was requested. */
  emailCode: { signIn: { customToken: string; passwordRevoked: boolean } | null };
  saveDisplayName: EmptyResponse;
  deleteAccount: EmptyResponse;
  createClass: { classId: string };
  joinClass: { classId: string };
  renewJoinCode: { joinCode: string };
  removeMember: EmptyResponse;
  deleteClass: EmptyResponse;
  createPiece: { pieceId: string };
  copyPiece: { pieceId: string };
  saveRoadmap: EmptyResponse;
  deletePiece: EmptyResponse;
  beginUpload: { stagingKey: string };
  signUrl: { url: string };
  /** One entry per output, in order. */
  finalizeUpload: { sheets: { kind: SheetKind; id: string; storageKey: string; pageCount: number }[] };
  saveLayout: EmptyResponse;
  deletePart: EmptyResponse;
  deleteScore: EmptyResponse;
  sessionStart: SessionResponse;
  sessionPlay: SessionResponse;
  sessionSeek: SessionResponse;
  sessionStepTempo: SessionResponse;
  sessionSelectPiece: SessionResponse;
  sessionStop: SessionResponse;
  sessionEnd: SessionResponse;
}

export type CallableName = keyof typeof callableRequestSchemas;
export type CallableRequest<Name extends CallableName> = z.input<(typeof callableRequestSchemas)[Name]>;
export type ParsedRequest<Name extends CallableName> = z.output<(typeof callableRequestSchemas)[Name]>;
export type LayoutBase = z.infer<typeof layoutBaseSchema>;
export type UploadOutput = z.input<typeof uploadOutputSchema>;

/** The `details` of a callable's error when it carries a sentence to show to the user. */
export const refusalDetailsSchema = z.object({ userMessage: z.string() });
