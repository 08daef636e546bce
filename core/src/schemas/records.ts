import * as z from 'zod';

import { LIMITS } from '../limits';
import { transportSchema } from './cue';
import { measureSchema } from './fields';
import { layoutSettingsSchema, rotationSchema, staffLineSchema } from './layout';
import { removedRepeatSignsSchema, roadmapSchema } from './roadmap';

// Each schema parses `{ ...document.data(), id: document.id }`. `id` is not a stored field.

const id = z.string();
const count = z.int().min(0);

/** A Firestore timestamp, parsed to epoch milliseconds so that records serialize to JSON. */
const timestamp = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1e6));

/** `users/{uid}` */
export const userSchema = z.object({ id, displayName: z.string(), createdAt: timestamp });

/** `classes/{id}` */
export const classSchema = z.object({
  id,
  name: z.string(),
  joinCode: z.string(),
  ownerId: id,
  archived: z.boolean(),
  liveSessionId: id.nullable(),
  createdAt: timestamp,
});

/** `memberships/{classId}_{userId}` */
export const membershipSchema = z.object({
  id,
  classId: id,
  userId: id,
  role: z.enum(['instructor', 'student']),
  displayName: z.string(),
  partId: id.nullable(),
  instrument: z.string().nullable(),
  joinedAt: timestamp,
});

export function getMembershipId(classId: string, userId: string): string {
  return `${classId}_${userId}`;
}

/** `memberships/{membershipId}/picks/{pieceId}` */
export const partPickSchema = z.object({ id, partId: id });

/** `pieces/{id}`. `lastMeasure` is 0 until a part or the score is set up. */
export const pieceSchema = z.object({
  id,
  classId: id,
  title: z.string(),
  order: z.number(),
  roadmap: roadmapSchema,
  removedRepeatSigns: removedRepeatSignsSchema.optional(),
  lastMeasure: measureSchema,
});

const sheetFieldsSchema = layoutSettingsSchema.extend({
  id,
  classId: id,
  pieceId: id,
  storageKey: z.string(),
  byteSize: count,
  pageCount: count,
  setupComplete: z.boolean(),
  /** Random ID shared by the rows of one saved layout; null while the file has no layout. */
  layoutVersion: id.nullable(),
  lineCount: count,
  measureCount: count,
  uploadedAt: timestamp,
  updatedAt: timestamp,
});

/** `parts/{id}` */
export const partSchema = sheetFieldsSchema.extend({ instrument: z.string() });

/** `scoreFiles/{id}`; a piece has at most one. */
export const scoreFileSchema = sheetFieldsSchema;

/** A sheet is either a part or a full score; both have a file and a layout. */
export const sheetKindSchema = z.enum(['part', 'score']);
export const SHEET_COLLECTIONS = { part: 'parts', score: 'scoreFiles' } as const;

const rowFields = { partId: id, pageIndex: count, layoutVersion: id };

/** `{parts|scoreFiles}/{id}/pageSettings/{pageIndex}` */
export const pageSettingSchema = z.object({ ...rowFields, rotation: rotationSchema });

/** `{parts|scoreFiles}/{id}/lineSettings/{pageIndex}_{lineIndex}` */
export const lineSettingSchema = staffLineSchema.extend({ ...rowFields, lineIndex: count });

/** `liveSessions/{id}` */
export const liveSessionSchema = transportSchema.extend({
  id,
  classId: id,
  pieceId: id,
  /** JSON text, which Firestore delivers faster than nested maps. Sessions in format 1 hold a map. */
  roadmap: z.preprocess((value) => (typeof value === 'string' ? JSON.parse(value) : value), roadmapSchema),
  /** Sequence number of the last command applied. */
  sequence: count,
  startedBy: id,
  updatedAt: timestamp,
});

/** `liveSessions/{id}/presence/{deviceId}` */
export const presenceSchema = z.object({
  id,
  userId: id,
  readiness: z.enum(['ready', 'downloading', 'syncing', 'noPart']),
  heartbeatAt: timestamp,
});

/** `markings/{id}`. `partId` holds the ID of a part or of a score file. */
export const markingSchema = z.object({
  id,
  classId: id,
  partId: id,
  storageKey: z.string(),
  pageIndex: count,
  authorId: id,
  shared: z.boolean(),
  tool: z.enum(['pen', 'highlighter', 'text']),
  /** x0, y0, x1, y1, … as fractions of the unrotated page. Text has one point. */
  points: z.array(z.number()).min(2).max(LIMITS.markingCoordinates),
  /** Empty for a stroke. */
  text: z.string().max(LIMITS.markingTextLength),
});

export type ClassRecord = z.infer<typeof classSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type PartPick = z.infer<typeof partPickSchema>;
export type Piece = z.infer<typeof pieceSchema>;
export type Part = z.infer<typeof partSchema>;
export type ScoreFile = z.infer<typeof scoreFileSchema>;
export type SheetKind = z.infer<typeof sheetKindSchema>;
export type PageSetting = z.infer<typeof pageSettingSchema>;
export type LineSetting = z.infer<typeof lineSettingSchema>;
export type LiveSession = z.infer<typeof liveSessionSchema>;
export type Presence = z.infer<typeof presenceSchema>;
export type Marking = z.infer<typeof markingSchema>;
