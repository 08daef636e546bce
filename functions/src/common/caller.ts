import { MINUTE_MS } from '@tactus/core';
import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';

import { auth } from './firebase';
import { Refusal } from './refusal';

const EXPIRED_SIGN_IN_MESSAGE = 'Your sign-in has expired. Sign out, then sign in again.';

/** How long a record that denies an account's ID tokens is kept: twice their lifetime. */
export const TOKEN_DENIAL_MS = 2 * 60 * MINUTE_MS;

export type Caller = Pick<UserRecord, 'uid'>;

/** Rejection handler that maps `auth/user-not-found` to null and rethrows any other error. */
export function ignoreMissingAccount(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

export function findAccount(userId: string): Promise<UserRecord | null> {
  return auth.getUser(userId).catch(ignoreMissingAccount);
}

export function requireIdToken(request: CallableRequest<unknown>) {
  if (!request.auth) throw new Refusal('unauthenticated', 'Sign in to continue.');
  return request.auth;
}

/**
 * Returns the caller's account, or null if it was deleted. The look-up is needed because an ID token stays
 * valid for up to an hour after its account is deleted, disabled or claimed (see `claimAccount`).
 */
export async function findCaller(request: CallableRequest<unknown>): Promise<Caller | null> {
  const { uid, token } = requireIdToken(request);
  const account = await findAccount(uid);
  const predatesVerification = account?.emailVerified && !token.email_verified;
  if (account?.disabled || predatesVerification)
    throw new Refusal('unauthenticated', EXPIRED_SIGN_IN_MESSAGE);
  return account;
}

export async function verifyCaller(request: CallableRequest<unknown>): Promise<Caller> {
  const caller = await findCaller(request);
  if (!caller) throw new Refusal('unauthenticated', EXPIRED_SIGN_IN_MESSAGE);
  return caller;
}
