import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { UserRecord } from 'firebase-admin/auth';

import { ignoreMissingAccount, TOKEN_DENIAL_MS } from './common/caller';
import { collections, createExpiry, deleteDocuments } from './common/database';
import { auth, firestore } from './common/firebase';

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
  await collections.revocations.doc(uid).set(createExpiry(TOKEN_DENIAL_MS));
  // The rules check for a revocation when a presence is created, but not on its heartbeats.
  await deleteDocuments(firestore.collectionGroup('presence').where('userId', '==', uid));
  await sleep(REVOCATION_RESOLUTION_MS);
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, { email, emailVerified: true, password: generatePassword() });
}

/**
 * Returns a sign-in for someone who has proved that they own `email`, creating their account if needed. Anyone
 * could have registered an unverified account, so its password and other sign-ins are revoked.
 */
export async function claimAccount(
  email: string,
): Promise<{ customToken: string; passwordRevoked: boolean }> {
  const account =
    (await auth.getUserByEmail(email).catch(ignoreMissingAccount)) ??
    (await auth.createUser({ email, emailVerified: true }));
  // Signed first: if signing fails, the user keeps their password.
  const customToken = await auth.createCustomToken(account.uid);
  if (!account.emailVerified) await revokeOtherSignIns(account);
  return { customToken, passwordRevoked: !account.emailVerified };
}
