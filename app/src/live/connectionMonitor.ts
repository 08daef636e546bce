export const HEARTBEAT_INTERVAL_MS = 15_000;
export const ECHO_TIMEOUT_MS = 4000;
const PROBE_INTERVAL_MS = 500;
const RESET_CHECK_INTERVAL_MS = 1000;
const MAX_RECONNECT_TIMEOUT_MS = 16_000;

interface MonitoredConnection {
  sendHeartbeat(): void;
  /** Resolves if the server is reachable by a request that does not use the monitored connection. */
  probe(): Promise<void>;
  reconnect(): void;
  onChange(isReconnecting: boolean): void;
}

type State = 'connected' | 'awaitingEcho' | 'probing' | 'reconnecting' | 'stopped';

/**
 * Detects a dead connection by a missing heartbeat echo, and replaces it once a probe succeeds. Probing
 * first allows frequent attempts without interrupting a slow handshake.
 */
export function startConnectionMonitor(connection: MonitoredConnection) {
  let state: State = 'connected';
  let stateTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimeoutMs = ECHO_TIMEOUT_MS;
  let isCheckingForReset = false;
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  const resetCheckTimer = setInterval(checkForReset, RESET_CHECK_INTERVAL_MS);

  function enterState(nextState: State): void {
    clearTimeout(stateTimer);
    state = nextState;
  }

  function isConnected(): boolean {
    return state === 'connected' || state === 'awaitingEcho';
  }

  function isRecovering(): boolean {
    return state === 'probing' || state === 'reconnecting';
  }

  function expectEcho(): void {
    if (state !== 'connected') return;
    enterState('awaitingEcho');
    stateTimer = setTimeout(startRecovery, ECHO_TIMEOUT_MS);
  }

  /** Skipped during recovery, because Firestore would queue each write. */
  function sendHeartbeat(): void {
    if (!isConnected()) return;
    expectEcho();
    connection.sendHeartbeat();
  }

  /**
   * Notices a reset between heartbeats, after which the SDK would wait for its retry backoff. Only a probe
   * that fails at once counts, so that a slow network is left to the heartbeat.
   */
  async function checkForReset(): Promise<void> {
    if (!isConnected() || isCheckingForReset) return;
    isCheckingForReset = true;
    const startMs = performance.now();
    await connection.probe().catch(() => {
      if (isConnected() && performance.now() - startMs < RESET_CHECK_INTERVAL_MS) startRecovery();
    });
    isCheckingForReset = false;
  }

  function startRecovery(): void {
    if (!isRecovering()) connection.onChange(true);
    sendProbe();
  }

  function sendProbe(): void {
    enterState('probing');
    stateTimer = setTimeout(sendProbe, PROBE_INTERVAL_MS);
    // A failed probe needs no handling: the next one is already scheduled.
    connection.probe().then(reconnect, () => {});
  }

  function reconnect(): void {
    if (state !== 'probing') return;
    enterState('reconnecting');
    stateTimer = setTimeout(sendProbe, reconnectTimeoutMs);
    reconnectTimeoutMs = Math.min(2 * reconnectTimeoutMs, MAX_RECONNECT_TIMEOUT_MS);
    connection.reconnect();
  }

  function recordEcho(): void {
    const hasRecovered = isRecovering();
    enterState('connected');
    if (!hasRecovered) return;
    reconnectTimeoutMs = ECHO_TIMEOUT_MS;
    connection.onChange(false);
    sendHeartbeat();
  }

  function stop(): void {
    enterState('stopped');
    clearInterval(heartbeatTimer);
    clearInterval(resetCheckTimer);
  }

  return { sendHeartbeat, expectEcho, recordEcho, checkForReset, startRecovery, stop };
}

export type ConnectionMonitor = ReturnType<typeof startConnectionMonitor>;
