import { createHttpMediaStore } from '@tactus/media';
import { fetch as expoFetch } from 'expo/fetch';
import { File, Paths } from 'expo-file-system';

import { deviceFiles } from '../../app/src/platform/deviceFiles';
import { createLocalMediaStore } from '../../dev/localMediaStore';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const KEY = 'staging/upload.pdf';
const CONTENT = '%PDF-1.7 content';

/** A file server in memory, behind the phone's own upload and download code. */
const serverFiles = new Map();

async function serveRequest(url, { method }) {
  if (method === 'DELETE') return { status: serverFiles.delete(url) ? 204 : 404 };
  if (!serverFiles.has(url)) return { ok: false, status: 404 };
  const bytes = serverFiles.get(url);
  return {
    ok: true,
    status: 200,
    headers: new Headers({ 'Content-Length': bytes.length }),
    body: ReadableStream.from([bytes]),
  };
}

async function receiveUpload(url, { onProgress, signal }) {
  signal.throwIfAborted();
  serverFiles.set(url, await this.bytes());
  onProgress({ bytesSent: this.size, totalBytes: this.size });
  return { status: 200 };
}

function createHttpStore() {
  return createHttpMediaStore({
    signUrl: async ({ storageKey }) => ({ url: `https://files.example/${storageKey}` }),
    files: deviceFiles,
  });
}

let pickedFile;
let upload;
beforeEach(async () => {
  jest.useRealTimers();
  serverFiles.clear();
  await deviceFiles.removeAll();
  await createLocalMediaStore().delete(KEY);
  expoFetch.mockReset().mockImplementation(serveRequest);
  jest.spyOn(globalThis, 'fetch').mockImplementation(serveRequest);
  upload = jest.spyOn(File.prototype, 'upload').mockImplementation(receiveUpload);
  pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write(CONTENT);
});

describe.each([
  ['local', createLocalMediaStore],
  ['HTTP', createHttpStore],
])('the %s store', (_name, createStore) => {
  const store = createStore();

  test('returns what was put as a local file', async () => {
    await store.put(KEY, pickedFile);
    expect(await new File(await store.getLocal(KEY)).text()).toBe(CONTENT);
  });

  test('gives a URL that names the key', async () => {
    await store.put(KEY, pickedFile);
    expect(await store.getUrl(KEY)).toContain(KEY);
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    await store.put(KEY, pickedFile, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('has no file after a delete', async () => {
    await store.put(KEY, pickedFile);
    await store.getLocal(KEY);
    await store.delete(KEY);
    expect(await store.getLocal(KEY)).toBeNull();
  });

  test('has no file after a cancelled upload', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(store.put(KEY, pickedFile, { signal: controller.signal })).rejects.toThrow('cancelled');
    expect(await store.getLocal(KEY)).toBeNull();
  });
});

describe('over HTTP', () => {
  const store = createHttpStore();

  test('a file is downloaded once', async () => {
    await store.put(KEY, pickedFile);
    await Promise.all([store.getLocal(KEY), store.getLocal(KEY)]);
    await store.getLocal(KEY);
    expect(expoFetch).toHaveBeenCalledTimes(1);
  });

  test('an interrupted download leaves no partial file', async () => {
    async function* sendFirstByte() {
      yield new Uint8Array([37]);
      throw new Error('Connection reset');
    }
    expoFetch.mockResolvedValueOnce({
      ok: true,
      status: 200,
      headers: new Headers(),
      body: ReadableStream.from(sendFirstByte()),
    });
    await expect(store.getLocal(KEY)).rejects.toThrow('The download failed.');
    expect(await store.getLocal(KEY)).toBeNull();
  });

  test('an upload that makes no progress for 20 s fails as stalled', async () => {
    jest.useFakeTimers();
    upload.mockImplementation(
      (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await Promise.all([
      expect(store.put(KEY, pickedFile)).rejects.toThrow('The upload stalled.'),
      jest.advanceTimersByTimeAsync(20_000),
    ]);
  });

  test('a download whose body never ends fails as stalled', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    expoFetch.mockResolvedValueOnce({
      ok: true,
      status: 200,
      headers: new Headers(),
      body: new ReadableStream(),
    });
    await Promise.all([
      expect(store.getLocal(KEY)).rejects.toThrow('The download stalled.'),
      jest.advanceTimersByTimeAsync(20_000),
    ]);
  });

  test('an upload survives a suspension of the app, after which every pending timer is overdue', async () => {
    jest.useFakeTimers();
    upload.mockImplementation(async (_url, { signal }) => {
      jest.runOnlyPendingTimers();
      signal.throwIfAborted();
      return { status: 200 };
    });
    await expect(store.put(KEY, pickedFile)).resolves.toBeUndefined();
  });

  test("the server's refusal of an upload is reported with its status", async () => {
    upload.mockResolvedValue({ status: 403 });
    await expect(store.put(KEY, pickedFile)).rejects.toThrow('error 403');
  });
});
