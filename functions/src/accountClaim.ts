import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { UserRecord } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';

import { ignoreMissingAccount } from './common/caller';
import { collections } from './common/database';
import { auth } from './common/firebase';

/** Twice the lifetime of an ID token. */
const REVOCATION_RETENTION_MS = 2 * 60 * 60_000;

/** Firebase stores the revocation time in whole seconds and keeps tokens issued within that second. */
const REVOCATION_RESOLUTION_MS = 1000;

/** The suffix satisfies any character classes that the project's password policy requires. */
function generatePassword(): string {
  return `${randomBytes(32).toString('base64url')}aA1!`;
}

/**
 * Marks the address as verified last, so every token of an earlier sign-in has `email_verified: false`.
 * `findCaller` and the security rules (through `revocations`) reject those tokens.
 */
async function revokeOtherSignIns({ uid, email, providerData }: UserRecord): Promise<void> {
  const providersToUnlink = providerData
    .map(({ providerId }) => providerId)
    .filter((id) => id !== 'password');
  await auth.updateUser(uid, { password: generatePassword(), providersToUnlink });
  await collections.revocations
    .doc(uid)
    .set({ expiresAt: Timestamp.fromMillis(Date.now() + REVOCATION_RETENTION_MS) });
  await sleep(REVOCATION_RESOLUTION_MS);
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, { email, emailVerified: true, password: generatePassword() });
}

/**
 * Returns the account of someone who has proved that they own `email`, creating it if needed. Anyone could
 * have registered an unverified account, so its password and other sign-ins are revoked.
 */
export async function claimAccount(email: string): Promise<{ uid: string; passwordRevoked: boolean }> {
  const account =
    (await auth.getUserByEmail(email).catch(ignoreMissingAccount)) ??
    (await auth.createUser({ email, emailVerified: true }));
  if (!account.emailVerified) await revokeOtherSignIns(account);
  return { uid: account.uid, passwordRevoked: !account.emailVerified };
}
