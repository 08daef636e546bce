import { probeFirestore } from './reachability';

const PROBE_URL = 'http://127.0.0.1:8080';

afterEach(() => jest.useRealTimers());

test('any HTTP status counts as reachable', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 404 });
  await expect(probeFirestore(PROBE_URL)).resolves.toBeUndefined();
});

test('an unanswered probe is aborted after 3 s', () => {
  jest.useFakeTimers();
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  void probeFirestore(PROBE_URL);
  jest.advanceTimersByTime(3000);
  expect(fetchMock.mock.lastCall[1].signal.aborted).toBe(true);
});
