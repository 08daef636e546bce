import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useCacheSession, useOpenSession } from './liveSessions';
import { fetchServerTime } from './serverTime';

jest.mock('firebase/firestore', () => ({ doc: jest.fn() }));
jest.mock('../config/services', () => ({ useServices: () => ({}) }));
jest.mock('./callables', () => ({}));
jest.mock('./serverTime', () => ({ fetchServerTime: jest.fn() }));
jest.mock('./liveQueries', () => ({
  createDocumentQuery: (queryKey) => ({ queryKey, queryFn: () => new Promise(() => {}) }),
}));

const HOUR_MS = 3_600_000;
const SERVER_MS = 100 * HOUR_MS;
const SESSION = { id: 'session', state: 'playing', sequence: 5, updatedAt: SERVER_MS };

/** Caches `versions` in order, and returns the data of `useOpenSession`. */
async function readOpenSession(versions, liveSessionId = SESSION.id) {
  const client = new QueryClient();
  const { result } = renderHook(
    () => ({ query: useOpenSession({ liveSessionId }), cacheSession: useCacheSession() }),
    { wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider> },
  );
  await act(async () => {
    versions.forEach(result.current.cacheSession);
    await jest.advanceTimersByTimeAsync(10);
  });
  return result.current.query.data;
}

beforeEach(() => {
  jest.useFakeTimers({ now: SERVER_MS });
  fetchServerTime.mockResolvedValue(SERVER_MS);
});
afterEach(() => jest.useRealTimers());

test('the data is null for a class without a session', async () => {
  expect(await readOpenSession([], null)).toBeNull();
});

test('the data is undefined while the session loads', async () => {
  expect(await readOpenSession([])).toBeUndefined();
});

test('a session that has been idle for six hours counts as ended', async () => {
  expect(await readOpenSession([{ ...SESSION, updatedAt: SERVER_MS - 6 * HOUR_MS }])).toBeNull();
});

test('a device clock that is a day fast does not hide the session', async () => {
  jest.setSystemTime(SERVER_MS + 24 * HOUR_MS);
  expect(await readOpenSession([SESSION])).toEqual(SESSION);
});

test('a version with a lower sequence number does not replace the cached one', async () => {
  expect(await readOpenSession([SESSION, { ...SESSION, sequence: 4 }])).toEqual(SESSION);
});

test('a Stop outranks a Play with the same sequence number', async () => {
  const stoppedSession = { ...SESSION, state: 'stopped' };
  expect(await readOpenSession([stoppedSession, SESSION])).toEqual(stoppedSession);
});

test('a late response does not reopen an ended session', async () => {
  expect(await readOpenSession([{ ...SESSION, state: 'ended' }, SESSION])).toBeNull();
});
