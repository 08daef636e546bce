import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { LIMITS, MINUTE_MS } from '@tactus/core';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { LOOPBACK_HOST } from '../../dev/servers';
import { listMail } from '../support/mail';
import { createEmailAddress } from '../support/users';
import {
  advanceClock,
  auth,
  callSignedOut,
  createUser,
  expectRefusal,
  raceCalls,
  restoreSettings,
} from './harness';
import { createRehearsingClass, findDocumentsContaining, readDocument } from './records';

async function requestCode(email = createEmailAddress()) {
  await callSignedOut('emailCode', { email });
  const code = String((await listMail(email)).at(-1)?.code);
  return {
    email,
    code,
    submitCode: () => callSignedOut('emailCode', { email, code }),
    submitWrongCode: () =>
      callSignedOut('emailCode', { email, code: code === '000000' ? '000001' : '000000' }),
  };
}

async function failAttempts(count: number, submitWrongCode: () => Promise<unknown>) {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await expectRefusal(submitWrongCode(), 'invalid-argument', "isn't right");
  }
}

async function startMailServerOutage() {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(new Error('Service unavailable')),
  });
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  onTestFinished(() => server.close());
  process.env.SMTP_URL = `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`;
}

describe('requesting a code', () => {
  test('answers the same with and without an account', async () => {
    const { email } = await createUser();
    expect(await callSignedOut('emailCode', { email })).toEqual({ signIn: null });
    expect(await callSignedOut('emailCode', { email: createEmailAddress() })).toEqual({ signIn: null });
  });

  test('stores neither the code nor the address', async () => {
    const { email, code } = await requestCode();
    expect(await findDocumentsContaining(`"${code}"`)).toEqual([]);
    expect(await findDocumentsContaining(email)).toEqual([]);
  });

  test('is allowed once a minute', async () => {
    advanceClock(0);
    const { email } = await requestCode();
    advanceClock(LIMITS.emailCodeIntervalMs - 1);
    await expectRefusal(requestCode(email), 'resource-exhausted', 'Wait a minute');
    advanceClock(1);
    await requestCode(email);
    expect(await listMail(email)).toHaveLength(2);
  });

  test('is allowed ten times a day', async () => {
    const email = createEmailAddress();
    advanceClock(0);
    for (let count = 0; count < LIMITS.emailCodesPerDay; count += 1) {
      await requestCode(email);
      advanceClock(MINUTE_MS);
    }
    advanceClock((24 * 60 - LIMITS.emailCodesPerDay) * MINUTE_MS - 1);
    await expectRefusal(requestCode(email), 'resource-exhausted', '10 codes a day');
    advanceClock(1);
    await requestCode(email);
    expect(await listMail(email)).toHaveLength(11);
  });

  test('concurrent requests send one mail', async () => {
    const email = createEmailAddress();
    expect(await raceCalls(3, () => requestCode(email))).toEqual({ ok: 1, 'resource-exhausted': 2 });
    expect(await listMail(email)).toHaveLength(1);
  });

  test('a mail server outage is reported and does not count against the limits', async () => {
    const email = createEmailAddress();
    await startMailServerOutage();
    await expectRefusal(requestCode(email), 'unavailable', "couldn't send the email");
    restoreSettings();
    await requestCode(email);
    expect(await listMail(email)).toHaveLength(1);
  });
});

describe('submitting a code', () => {
  test('creates a verified account for a new address', async () => {
    const { email, submitCode } = await requestCode();
    expect(await submitCode()).toEqual({
      signIn: { customToken: expect.any(String), passwordRevoked: false },
    });
    expect(await auth.getUserByEmail(email)).toMatchObject({ emailVerified: true });
  });

  test('leaves a verified account unchanged', async () => {
    const { uid, email } = await createUser({ emailVerified: true, password: 'test-password' });
    const expectedAccount = await auth.getUser(uid);
    const { signIn } = await (await requestCode(email)).submitCode();
    expect(signIn?.passwordRevoked).toBe(false);
    expect(await auth.getUser(uid)).toEqual(expectedAccount);
  });

  test("unlinks an unverified account's other providers", async () => {
    const { uid, email } = await createUser({ phoneNumber: '+15555550100' });
    await (await requestCode(email)).submitCode();
    expect((await auth.getUser(uid)).phoneNumber).toBeUndefined();
  });

  test("deletes the presence of an unverified account's devices", async () => {
    const { student, sessionId } = await createRehearsingClass();
    await (await requestCode(student.email)).submitCode();
    expect(await readDocument(`liveSessions/${sessionId}/presence/phone`)).toBeUndefined();
  });

  test('revokes nothing if the custom token cannot be signed', async () => {
    const { uid, email } = await createUser({ password: 'test-password' });
    const expectedAccount = await auth.getUser(uid);
    vi.spyOn(auth, 'createCustomToken').mockRejectedValue(new Error('Permission denied'));
    await expect((await requestCode(email)).submitCode()).rejects.toThrow('Permission denied');
    expect(await auth.getUser(uid)).toEqual(expectedAccount);
  });

  test('works once, also concurrently', async () => {
    const { submitCode } = await requestCode();
    expect(await raceCalls(2, submitCode)).toEqual({ ok: 1, 'failed-precondition': 1 });
  });

  test('works for ten minutes', async () => {
    advanceClock(0);
    const [firstRequest, secondRequest] = [await requestCode(), await requestCode()];
    advanceClock(LIMITS.emailCodeLifetimeMs - 1);
    expect((await firstRequest.submitCode()).signIn).not.toBeNull();
    advanceClock(1);
    await expectRefusal(secondRequest.submitCode(), 'failed-precondition', 'expired');
  });

  test('works on the fifth try', async () => {
    const { submitCode, submitWrongCode } = await requestCode();
    await failAttempts(LIMITS.emailCodeAttempts - 1, submitWrongCode);
    expect((await submitCode()).signIn).not.toBeNull();
  });

  test('allows no sixth try, also concurrently', async () => {
    const { submitCode, submitWrongCode } = await requestCode();
    await failAttempts(LIMITS.emailCodeAttempts - 1, submitWrongCode);
    expect(await raceCalls(3, submitWrongCode)).toEqual({ 'invalid-argument': 1, 'resource-exhausted': 2 });
    await expectRefusal(submitCode(), 'resource-exhausted', '5 wrong tries');
  });
});
