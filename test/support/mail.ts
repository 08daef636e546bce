import pWaitFor from 'p-wait-for';

import { TEST_STACK } from '../../dev/stack/config';
import { fetchMail, type Mail } from '../../dev/stack/mailCatcher';
import { fetchPasswordResets, type PasswordReset } from '../../dev/stack/passwordResets';

const POLLING = { interval: 100, timeout: 20_000 };

/** Returns the mail sent to `email`, oldest first. */
export function listMail(email: string): Promise<Mail[]> {
  return fetchMail(TEST_STACK, email);
}

/** Waits for a sign-in code. `mailIndex` is 0 for the first mail sent to `email`. */
export function waitForEmailCode(email: string, mailIndex = 0): Promise<string> {
  return pWaitFor<string>(async () => {
    const code = (await listMail(email))[mailIndex]?.code;
    return code ? pWaitFor.resolveWith(code) : false;
  }, POLLING);
}

export function waitForPasswordReset(email: string): Promise<PasswordReset> {
  return pWaitFor<PasswordReset>(async () => {
    const reset = (await fetchPasswordResets(TEST_STACK)).find((candidate) => candidate.email === email);
    return reset ? pWaitFor.resolveWith(reset) : false;
  }, POLLING);
}
