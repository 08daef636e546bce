import { UserFacingError } from '@tactus/core';

import { ConnectionError, hasErrorCode } from './errors';

/** One sentence for an unknown address and a wrong password, so that neither shows whether an account exists. */
const WRONG_CREDENTIALS_MESSAGE = "That email and password don't match. Check them and try again.";
const EXPIRED_SIGN_IN_MESSAGE = 'Your sign-in has expired. Sign out, then sign in again.';
const WEAK_PASSWORD_MESSAGE = 'Choose a longer password, with a mix of letters, digits and symbols.';

const MESSAGES_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': "That doesn't look like an email address.",
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/weak-password': WEAK_PASSWORD_MESSAGE,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD_MESSAGE,
  'auth/too-many-requests': 'There have been too many tries. Wait a few minutes, then try again.',
  'auth/quota-exceeded': 'Tactus is too busy to do that right now. Try again later.',
  'auth/user-disabled': 'This account has been turned off. Ask your school for help.',
  'auth/operation-not-allowed': "Passwords aren't turned on here. Use an email code instead.",
  'auth/admin-restricted-operation': "New accounts aren't allowed here. Ask your school for one.",
  'auth/user-token-expired': EXPIRED_SIGN_IN_MESSAGE,
  'auth/requires-recent-login': 'You signed in a while ago, so use an emailed link to set your password.',
};

/** Rewords a refused re-authentication, whose form has no email field. Any other error is returned unchanged. */
export function translateReauthenticationError(error: unknown): unknown {
  const isWrongPassword =
    hasErrorCode(error, 'auth/invalid-credential') || hasErrorCode(error, 'auth/wrong-password');
  return isWrongPassword ? new UserFacingError("That isn't your current password.", { cause: error }) : error;
}

/** Converts an Auth SDK error to a `UserFacingError`. Any other error is returned unchanged. */
export function translateAuthError(error: unknown): unknown {
  if (hasErrorCode(error, 'auth/network-request-failed')) return new ConnectionError();
  const [, message] = Object.entries(MESSAGES_BY_CODE).find(([code]) => hasErrorCode(error, code)) ?? [];
  return message ? new UserFacingError(message, { cause: error }) : error;
}
