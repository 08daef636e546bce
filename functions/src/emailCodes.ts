import { randomInt, scryptSync, timingSafeEqual } from 'node:crypto';

import { LIMITS, MINUTE_MS } from '@tactus/core';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

import { claimAccount } from './accountClaim';
import { defineCallableWithAuth } from './common/callable';
import { collections, createExpiry, hashDocumentId, parseDocument, runTransaction } from './common/database';
import { Refusal } from './common/refusal';
import type { Mailer, MailMessage } from './mail/mailer';
import { createSmtpMailer, MAIL_SECRETS } from './mail/smtpMailer';

const DAY_MS = 24 * 60 * MINUTE_MS;

const emailCodeRecordSchema = z.object({
  sendTimesMs: z.array(z.number()),
  code: z
    .object({ hash: z.instanceof(Uint8Array), expiresAtMs: z.number(), failureCount: z.number() })
    .optional(),
});

export function getEmailCodeReference(email: string) {
  return collections.emailCodes.doc(hashDocumentId(email));
}

/** A slow hash, because a fast one over a million possible codes is reversed within the code's lifetime. */
function hashCode(code: string, email: string): Buffer {
  return scryptSync(code, email, 32);
}

function composeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Tactus sign-in code',
    text: [
      `Your Tactus sign-in code is ${code}`,
      `It works once, for ${LIMITS.emailCodeLifetimeMs / MINUTE_MS} minutes. If you didn't ask for it, you can ignore this email.`,
    ].join('\n\n'),
  };
}

/** Counts a send at `nowMs` against the address's rate limits, or refuses it. */
function reserveSend(email: string, nowMs: number): Promise<void> {
  const reference = getEmailCodeReference(email);
  return runTransaction(async (transaction) => {
    const record = parseDocument(emailCodeRecordSchema, await transaction.get(reference));
    const sendTimesMs = (record?.sendTimesMs ?? []).filter((timeMs) => nowMs - timeMs < DAY_MS);
    if (sendTimesMs.length >= LIMITS.emailCodesPerDay) {
      throw new Refusal(
        'resource-exhausted',
        `We can send ${LIMITS.emailCodesPerDay} codes a day to one address. Use your password, or try tomorrow.`,
      );
    }
    if (sendTimesMs.some((timeMs) => nowMs - timeMs < LIMITS.emailCodeIntervalMs)) {
      throw new Refusal(
        'resource-exhausted',
        'We just sent you a code. Wait a minute before asking for another.',
      );
    }
    transaction.set(
      reference,
      { sendTimesMs: [...sendTimesMs, nowMs], ...createExpiry(DAY_MS) },
      { merge: true },
    );
  });
}

/** Never reads the account, so neither the response nor its latency shows whether one exists. */
async function sendCode(mailer: Mailer, email: string): Promise<void> {
  const nowMs = Date.now();
  const reference = getEmailCodeReference(email);
  const code = String(randomInt(10 ** LIMITS.emailCodeDigits)).padStart(LIMITS.emailCodeDigits, '0');
  await reserveSend(email, nowMs);
  try {
    await mailer.sendMessage(composeMessage(email, code));
  } catch (error) {
    logger.error('Sending a sign-in code failed', error);
    await reference.update({ sendTimesMs: FieldValue.arrayRemove(nowMs) });
    throw new Refusal(
      'unavailable',
      "We couldn't send the email. Try again in a few minutes, or use your password.",
    );
  }
  // Stored only after delivery: a failed send is not rate limited, so it must not grant new guesses.
  await reference.update({
    code: { hash: hashCode(code, email), expiresAtMs: nowMs + LIMITS.emailCodeLifetimeMs, failureCount: 0 },
  });
}

/** Deletes the stored code and returns true if `code` matches it; otherwise counts a failure. */
function consumeCode(email: string, code: string): Promise<boolean> {
  const reference = getEmailCodeReference(email);
  const hash = hashCode(code, email);
  return runTransaction(async (transaction) => {
    const storedCode = parseDocument(emailCodeRecordSchema, await transaction.get(reference))?.code;
    if (!storedCode || Date.now() >= storedCode.expiresAtMs) {
      throw new Refusal('failed-precondition', 'That code has expired. Ask for a new one.');
    }
    if (storedCode.failureCount >= LIMITS.emailCodeAttempts) {
      throw new Refusal(
        'resource-exhausted',
        `That's ${LIMITS.emailCodeAttempts} wrong tries. Ask for a new code.`,
      );
    }
    const isMatch = timingSafeEqual(hash, storedCode.hash);
    if (isMatch) transaction.update(reference, { code: FieldValue.delete() });
    else transaction.update(reference, { 'code.failureCount': storedCode.failureCount + 1 });
    return isMatch;
  });
}

const allowAnyCaller = () => null;

export const emailCode = defineCallableWithAuth(
  'emailCode',
  { secrets: MAIL_SECRETS },
  allowAnyCaller,
  async ({ email, code }) => {
    if (code === null) {
      await sendCode(createSmtpMailer(), email);
      return { signIn: null };
    }
    if (!(await consumeCode(email, code))) {
      throw new Refusal('invalid-argument', "That code isn't right. Check the email and try again.");
    }
    return { signIn: await claimAccount(email) };
  },
);
