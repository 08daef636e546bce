import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { create } from 'zustand';

import type { FirebaseServices } from '../config/firebase';
import { translateAuthError, translateReauthenticationError } from './authErrors';
import { callFunction } from './callables';
import { runOnline } from './connection';
import { hasErrorCode } from './errors';
import { createUserRecord } from './users';

interface Credentials {
  email: string;
  password: string;
}

/** True from an email-code sign-in that revoked the password until the user has been told. */
export const useIsPasswordRevoked = create<boolean>(() => false);

function runAuthRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  return runOnline(request).catch((error) => Promise.reject(translateAuthError(error)));
}

export async function signInWithPassword({ auth }: FirebaseServices, { email, password }: Credentials) {
  await runAuthRequest(() => signInWithEmailAndPassword(auth, email, password));
}

export function createAccount(
  { auth, firestore }: FirebaseServices,
  { displayName, email, password }: Credentials & { displayName: string },
): Promise<void> {
  return runAuthRequest(async () => {
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    await createUserRecord(firestore, user.uid, displayName);
  });
}

export async function signInWithEmailCode(
  { auth, functions }: FirebaseServices,
  request: { email: string; code: string },
): Promise<void> {
  const { signIn } = await callFunction(functions, 'emailCode', request);
  if (!signIn) throw new Error('emailCode returned a null signIn for a request that has a code');
  await runAuthRequest(async () => {
    await signInWithCustomToken(auth, signIn.customToken);
    useIsPasswordRevoked.setState(signIn.passwordRevoked);
  });
}

/** Also succeeds for an unknown address, so that the result does not show whether an account exists. */
export function sendPasswordLink({ auth }: FirebaseServices, email: string): Promise<void> {
  return runAuthRequest(() =>
    sendPasswordResetEmail(auth, email).catch((error) => {
      if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
    }),
  );
}

/** Assumes a password until the Auth SDK has loaded the user. */
export function hasPassword({ auth }: FirebaseServices): boolean {
  return auth.currentUser?.providerData.some(({ providerId }) => providerId === 'password') ?? true;
}

/** Without `currentCredentials`, Firebase requires a sign-in within the last few minutes. */
export function savePassword(
  { auth }: FirebaseServices,
  newPassword: string,
  currentCredentials?: Credentials,
): Promise<void> {
  return runAuthRequest(async () => {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user) throw new Error('savePassword was called while no user is signed in');
    if (currentCredentials) {
      const { email, password } = currentCredentials;
      await reauthenticateWithCredential(user, EmailAuthProvider.credential(email, password)).catch((error) =>
        Promise.reject(translateReauthenticationError(error)),
      );
    }
    await updatePassword(user, newPassword);
  });
}

export function signOutUser({ auth }: FirebaseServices): Promise<void> {
  useIsPasswordRevoked.setState(false);
  return signOut(auth);
}
