import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { probeFirestore } from './reachability';

const app = initializeApp({ projectId: 'demo-tactus' });
const firestore = getFirestore(app);
connectFirestoreEmulator(firestore, '127.0.0.1', 8080);

afterEach(() => jest.useRealTimers());
afterAll(() => deleteApp(app));

test('the probe requests the host that Firestore is connected to', async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 404 });
  await probeFirestore(firestore);
  expect(fetchMock).toHaveBeenCalledWith(
    'http://127.0.0.1:8080/',
    expect.objectContaining({ method: 'HEAD' }),
  );
});

test('an unanswered probe is aborted after 3 s', () => {
  jest.useFakeTimers();
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  void probeFirestore(firestore);
  jest.advanceTimersByTime(3000);
  expect(fetchMock.mock.lastCall[1].signal.aborted).toBe(true);
});
