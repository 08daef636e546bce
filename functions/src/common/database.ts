import { createHash } from 'node:crypto';

import {
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { v5 as createNameBasedUuid } from 'uuid';
import type * as z from 'zod';

import { firestore } from './firebase';

/** Conflicting transactions can collide again on a retry. The backoff of 8 attempts fits a 60 s timeout. */
const MAX_TRANSACTION_ATTEMPTS = 8;

export const collections = {
  users: firestore.collection('users'),
  classes: firestore.collection('classes'),
  memberships: firestore.collection('memberships'),
  pieces: firestore.collection('pieces'),
  parts: firestore.collection('parts'),
  scoreFiles: firestore.collection('scoreFiles'),
  liveSessions: firestore.collection('liveSessions'),
  markings: firestore.collection('markings'),

  // No client can read or write these.
  joinCodes: firestore.collection('joinCodes'),
  enrollments: firestore.collection('enrollments'),
  joinAttempts: firestore.collection('joinAttempts'),
  emailCodes: firestore.collection('emailCodes'),
  revocations: firestore.collection('revocations'),
  uploads: firestore.collection('uploads'),
  detachedFiles: firestore.collection('detachedFiles'),
  deletedClasses: firestore.collection('deletedClasses'),
  deletedAccounts: firestore.collection('deletedAccounts'),
};

/**
 * The SDK resends a query that was aborted by a lock timeout, and then gets INVALID_ARGUMENT because the
 * transaction is closed. It retries only one wording of that error; this makes it retry any.
 */
function rethrowAsRetryable(error: unknown): never {
  const isInvalidArgument =
    error instanceof Error && 'code' in error && error.code === GrpcStatus.INVALID_ARGUMENT;
  if (isInvalidArgument && /transaction/i.test(error.message)) error.code = GrpcStatus.ABORTED;
  throw error;
}

export function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction((transaction) => update(transaction).catch(rethrowAsRetryable), {
    maxAttempts: MAX_TRANSACTION_ATTEMPTS,
  });
}

/** Returns null if the document does not exist. */
export function parseDocument<Value>(schema: z.ZodType<Value>, snapshot: DocumentSnapshot): Value | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function parseDocuments<Value>(schema: z.ZodType<Value>, snapshot: QuerySnapshot): Value[] {
  return snapshot.docs.map((document) => schema.parse({ ...document.data(), id: document.id }));
}

/** Returns the same UUID for each retry of a request, without letting the caller choose a document ID. */
export function deriveDocumentId(parentId: string, requestId: string): string {
  return createNameBasedUuid(parentId, requestId);
}

/** Returns a document ID for `value` that does not contain it. */
export function hashDocumentId(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** Returns the field by which a TTL policy deletes a document `durationMs` from now. */
export function createExpiry(durationMs: number) {
  return { expiresAt: Timestamp.fromMillis(Date.now() + durationMs) };
}

export async function listReferences(query: Query): Promise<DocumentReference[]> {
  return (await query.select().get()).docs.map((document) => document.ref);
}

/** Deletes the documents that match `query`, but not their subcollections. */
export async function deleteDocuments(query: Query): Promise<void> {
  const references = await listReferences(query);
  const writer = firestore.bulkWriter();
  // `close` never rejects, so each write's own promise is awaited too.
  await Promise.all([...references.map((reference) => writer.delete(reference)), writer.close()]);
}
