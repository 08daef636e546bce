import { addEventListener as addNetInfoListener } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { useServices } from '../config/services';
import { useOwnPresence } from '../data/presence';
import { probeFirestore } from '../data/reachability';
import { useFirestoreReconnection } from '../data/reconnection';
import { fetchServerTime } from '../data/serverTime';
import { subscribeToConnectivity } from '../platform/connectivity';
import { useLiveConnection } from './useLiveConnection';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));
jest.mock('../config/services', () => ({ useServices: jest.fn() }));
jest.mock('../data/presence', () => ({ useOwnPresence: jest.fn() }));
jest.mock('../data/reachability', () => ({ probeFirestore: jest.fn() }));
jest.mock('../data/serverTime', () => ({ fetchServerTime: jest.fn() }));

const HOUR_MS = 3_600_000;
const OFFSET_MS = 5000;
const ONE_WAY_MS = 20;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** A server whose stream, once broken, echoes nothing until the client reconnects. */
function createServer() {
  const server = { isReachable: true, hasStream: true, offsetMs: OFFSET_MS, echoDelayMs: 2 * ONE_WAY_MS };
  let observer;
  let echoTimer;
  function scheduleEcho() {
    if (server.hasStream) echoTimer = setTimeout(() => observer?.onEcho(), server.echoDelayMs);
  }
  async function respondToPing() {
    if (!server.isReachable) throw new Error('unreachable');
    const serverMs = Date.now() + server.offsetMs + ONE_WAY_MS;
    return new Promise((resolve) => setTimeout(resolve, 2 * ONE_WAY_MS, serverMs));
  }
  const presence = {
    write: jest.fn(scheduleEcho),
    remove: jest.fn(),
    subscribe(nextObserver) {
      observer = nextObserver;
      return () => (observer = undefined);
    },
  };
  useOwnPresence.mockReturnValue(presence);
  fetchServerTime.mockImplementation(respondToPing);
  probeFirestore.mockImplementation(respondToPing);
  disableNetwork.mockImplementation(() => {
    clearTimeout(echoTimer);
    observer?.onStale();
  });
  enableNetwork.mockImplementation(() => {
    server.hasStream = server.isReachable;
    scheduleEcho();
  });
  const dropNetwork = () => Object.assign(server, { isReachable: false, hasStream: false });
  return { server, presence, dropNetwork };
}

async function joinSession() {
  const network = createServer();
  const hook = renderHook(
    (partStatus) => {
      useFirestoreReconnection();
      return useLiveConnection('session', partStatus);
    },
    { initialProps: 'ready' },
  );
  await advanceTime(10_000);
  return { ...network, ...hook };
}

function emitAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

function emitNetInfo(isConnected) {
  act(() => addNetInfoListener.mock.lastCall[0]({ isConnected }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  useServices.mockReturnValue({ firestore: {}, functions: {} });
  onlineManager.setEventListener(subscribeToConnectivity);
  onlineManager.setOnline(true);
});
afterEach(() => jest.useRealTimers());

describe('presence', () => {
  test('a device is syncing until it has a clock offset', async () => {
    const { presence, result } = await joinSession();
    expect(presence.write.mock.calls).toEqual([['syncing'], ['ready']]);
    expect(result.current).toEqual({ clockOffsetMs: OFFSET_MS, isReconnecting: false });
  });

  test('a change of part status is written at once', async () => {
    const { presence, rerender } = await joinSession();
    rerender('downloading');
    expect(presence.write).toHaveBeenLastCalledWith('downloading');
  });

  test('leaving removes the presence and ends all requests', async () => {
    const { presence, unmount } = await joinSession();
    jest.clearAllMocks();
    unmount();
    await advanceTime(60_000);
    expect(presence.remove).toHaveBeenCalledTimes(1);
    expect(presence.write).not.toHaveBeenCalled();
    expect(fetchServerTime).not.toHaveBeenCalled();
  });
});

describe('connection', () => {
  test('the stream is replaced within 2 s after a reset that ends before the next heartbeat', async () => {
    const { server, dropNetwork } = await joinSession();
    dropNetwork();
    await advanceTime(1500);
    server.isReachable = true;
    await advanceTime(2000);
    expect(server.hasStream).toBe(true);
  });

  test('a reset shows within 1 s while a heartbeat awaits its echo', async () => {
    const { dropNetwork, rerender, result } = await joinSession();
    dropNetwork();
    rerender('downloading');
    await advanceTime(1000);
    expect(result.current.isReconnecting).toBe(true);
  });

  test('a probe that times out on a slow network does not replace the stream', async () => {
    await joinSession();
    probeFirestore.mockImplementation(() => new Promise((_resolve, reject) => setTimeout(reject, 3000)));
    await advanceTime(60_000);
    expect(disableNetwork).not.toHaveBeenCalled();
  });

  test('a healthy connection is never replaced', async () => {
    await joinSession();
    await advanceTime(60_000);
    expect(disableNetwork).not.toHaveBeenCalled();
  });

  test('a drop that NetInfo reports shows at once', async () => {
    const { dropNetwork, result } = await joinSession();
    dropNetwork();
    emitNetInfo(false);
    expect(result.current.isReconnecting).toBe(true);
  });

  test('the connection recovers as soon as NetInfo reports a network', async () => {
    const { server, dropNetwork, result } = await joinSession();
    dropNetwork();
    emitNetInfo(false);
    await advanceTime(5100);
    server.isReachable = true;
    emitNetInfo(true);
    await advanceTime(200);
    expect(result.current.isReconnecting).toBe(false);
  });

  test('a silent drop just after a heartbeat shows within 20 s', async () => {
    const { dropNetwork, result } = await joinSession();
    await advanceTime(5100);
    dropNetwork();
    await advanceTime(20_000);
    expect(result.current.isReconnecting).toBe(true);
  });

  test("the connection recovers within 2 s of the network's unannounced return", async () => {
    const { server, dropNetwork, result } = await joinSession();
    dropNetwork();
    await advanceTime(60_000);
    server.isReachable = true;
    await advanceTime(2000);
    expect(result.current.isReconnecting).toBe(false);
  });

  test('heartbeats do not accumulate during an outage', async () => {
    const { presence, dropNetwork } = await joinSession();
    presence.write.mockClear();
    dropNetwork();
    await advanceTime(60_000);
    expect(presence.write).not.toHaveBeenCalled();
  });

  test('a handshake slower than the echo timeout completes on the second attempt', async () => {
    const { server, result } = await joinSession();
    Object.assign(server, { hasStream: false, echoDelayMs: 6000 });
    await advanceTime(19_500);
    expect(enableNetwork).toHaveBeenCalledTimes(2);
    expect(result.current.isReconnecting).toBe(false);
  });
});

describe('app state and clock steps', () => {
  test('a return from the background replaces the connection and restarts the clock', async () => {
    await joinSession();
    fetchServerTime.mockClear();
    emitAppState('background');
    emitAppState('active');
    await advanceTime(500);
    expect(enableNetwork).toHaveBeenCalledTimes(1);
    expect(fetchServerTime).toHaveBeenCalledTimes(5);
  });

  test("iOS's inactive state does not replace the connection", async () => {
    await joinSession();
    emitAppState('inactive');
    emitAppState('active');
    await advanceTime(500);
    expect(disableNetwork).not.toHaveBeenCalled();
  });

  test('sleep, which stops the monotonic clock, does not change the offset', async () => {
    const { dropNetwork, result } = await joinSession();
    emitAppState('background');
    dropNetwork();
    jest.setSystemTime(Date.now() + HOUR_MS);
    await advanceTime(200);
    emitAppState('active');
    await advanceTime(200);
    expect(result.current.clockOffsetMs).toBeCloseTo(OFFSET_MS);
  });

  test.each([HOUR_MS, -HOUR_MS])('a clock step of %i ms is corrected without the network', async (stepMs) => {
    const { dropNetwork, result } = await joinSession();
    dropNetwork();
    jest.setSystemTime(Date.now() + stepMs);
    await advanceTime(100);
    expect(result.current.clockOffsetMs).toBeCloseTo(OFFSET_MS - stepMs);
  });
});
