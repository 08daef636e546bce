import { randomInt } from 'node:crypto';

import { generateJoinCode, LIMITS, MINUTE_MS, type ClassRecord } from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { findClass } from './common/access';
import { collections, createExpiry, parseDocument } from './common/database';
import { Refusal } from './common/refusal';

const MAX_GENERATION_ATTEMPTS = 5;

const joinCodeRecordSchema = z.object({ classId: z.string() });
const joinAttemptsSchema = z.object({ failureTimesMs: z.array(z.number()) });

/** Indexes an unused code under `classId`. Reads before it writes, so it must precede other writes. */
export async function reserveJoinCode(
  transaction: Transaction,
  classId: string,
  generateCode = () => generateJoinCode(randomInt),
): Promise<string> {
  for (let attempt = 0; attempt < MAX_GENERATION_ATTEMPTS; attempt += 1) {
    const snapshot = await transaction.get(collections.joinCodes.doc(generateCode()));
    if (snapshot.exists) continue;
    transaction.create(snapshot.ref, { classId });
    return snapshot.id;
  }
  throw new Refusal('aborted', "Couldn't make a join code. Try again.");
}

/**
 * Returns the class that has `code`. For an unknown code it counts a failure against `userId` and returns
 * null; the caller must let the transaction commit for the count to be stored.
 */
export async function findClassByCode(
  transaction: Transaction,
  code: string,
  userId: string,
): Promise<ClassRecord | null> {
  const nowMs = Date.now();
  const attemptsReference = collections.joinAttempts.doc(userId);
  const attempts = parseDocument(joinAttemptsSchema, await transaction.get(attemptsReference));
  const failureTimesMs = (attempts?.failureTimesMs ?? []).filter(
    (timeMs) => nowMs - timeMs < LIMITS.wrongJoinCodeWindowMs,
  );
  if (failureTimesMs.length >= LIMITS.wrongJoinCodes) {
    throw new Refusal(
      'resource-exhausted',
      `That's ${LIMITS.wrongJoinCodes} wrong codes in ${LIMITS.wrongJoinCodeWindowMs / MINUTE_MS} minutes. Wait a little, then try again.`,
    );
  }

  const record = parseDocument(joinCodeRecordSchema, await transaction.get(collections.joinCodes.doc(code)));
  if (record) return findClass(transaction, record.classId);

  transaction.set(attemptsReference, {
    failureTimesMs: [...failureTimesMs, nowMs],
    ...createExpiry(LIMITS.wrongJoinCodeWindowMs),
  });
  return null;
}
