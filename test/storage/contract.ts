import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

import { FILE_HOST_CREDENTIALS } from '../../dev/stack/config';
import { createObjectStore } from '../../functions/src/files/objectStore';

const CONTENT = new Uint8Array(randomBytes(4096));
const APP_ORIGIN = 'http://127.0.0.1:8081';

function createKey(): string {
  return `contract/${randomUUID()}.pdf`;
}

async function signInThePast(ageMinutes: number, sign: () => Promise<string>): Promise<string> {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - ageMinutes * 60_000 });
  return sign().finally(() => vi.useRealTimers());
}

/** Defines the tests of what Tactus needs from a file server, run through the functions' own signer. */
export function defineStorageContract(url: string): void {
  const store = createObjectStore({ ...FILE_HOST_CREDENTIALS, url });

  async function createObject(): Promise<string> {
    const key = createKey();
    await store.sendRequest('PUT', key, CONTENT);
    return key;
  }

  test('a signed PUT stores the bytes', async () => {
    const key = createKey();
    const uploadUrl = await store.createSignedUrl('PUT', key, CONTENT.length);
    await fetch(uploadUrl, { method: 'PUT', headers: { 'Content-Type': 'application/pdf' }, body: CONTENT });
    expect(await store.sendRequest('GET', key)).toEqual(CONTENT);
  });

  test('a signed GET returns the bytes', async () => {
    const response = await fetch(await store.createSignedUrl('GET', await createObject()));
    expect(new Uint8Array(await response.arrayBuffer())).toEqual(CONTENT);
  });

  test('a signed GET of a missing object is a 404', async () => {
    expect((await fetch(await store.createSignedUrl('GET', createKey()))).status).toBe(404);
  });

  test('a signed DELETE removes the object', async () => {
    const key = await createObject();
    await fetch(await store.createSignedUrl('DELETE', key), { method: 'DELETE' });
    expect(await store.sendRequest('GET', key)).toBeNull();
  });

  test('the functions can delete an object twice', async () => {
    const key = await createObject();
    await store.sendRequest('DELETE', key);
    await store.sendRequest('DELETE', key);
    expect(await store.sendRequest('GET', key)).toBeNull();
  });

  test.each([
    { ageMinutes: 2, expectedStatus: 200 },
    { ageMinutes: 6, expectedStatus: 403 },
  ])('a URL signed $ageMinutes minutes ago gets $expectedStatus', async ({ ageMinutes, expectedStatus }) => {
    const key = await createObject();
    const signedUrl = await signInThePast(ageMinutes, () => store.createSignedUrl('GET', key));
    expect((await fetch(signedUrl)).status).toBe(expectedStatus);
  });

  test('a URL is refused for another key', async () => {
    const [signedKey, otherKey] = [await createObject(), await createObject()];
    const signedUrl = await store.createSignedUrl('GET', signedKey);
    expect((await fetch(signedUrl.replace(signedKey, otherKey))).status).toBe(403);
  });

  test('a URL is refused for another method', async () => {
    const downloadUrl = await store.createSignedUrl('GET', await createObject());
    expect((await fetch(downloadUrl, { method: 'DELETE' })).status).toBe(403);
  });

  test('an upload longer than its signed length is refused', async () => {
    const key = createKey();
    const uploadUrl = await store.createSignedUrl('PUT', key, CONTENT.length - 1);
    expect((await fetch(uploadUrl, { method: 'PUT', body: CONTENT })).status).toBe(403);
    expect(await store.sendRequest('GET', key)).toBeNull();
  });

  test('an unsigned request is refused', async () => {
    const key = await createObject();
    expect((await fetch(`${url}/${FILE_HOST_CREDENTIALS.bucket}/${key}`)).status).toBe(403);
  });

  test('a request signed with the wrong secret key is refused', async () => {
    const misconfiguredStore = createObjectStore({ ...FILE_HOST_CREDENTIALS, url, secretKey: 'wrong' });
    await expect(misconfiguredStore.sendRequest('GET', await createObject())).rejects.toThrow('403');
  });

  test("a browser's preflight for an upload is allowed", async () => {
    const { headers } = await fetch(await store.createSignedUrl('PUT', createKey(), CONTENT.length), {
      method: 'OPTIONS',
      headers: { Origin: APP_ORIGIN, 'Access-Control-Request-Method': 'PUT' },
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBeOneOf(['*', APP_ORIGIN]);
    expect(headers.get('Access-Control-Allow-Methods')).toMatch(/PUT|\*/);
  });
}
