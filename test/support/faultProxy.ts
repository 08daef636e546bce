import { EventEmitter, once } from 'node:events';
import { request as createRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { LOOPBACK_HOST, startHttpServer } from '../../dev/servers';
import { getServiceUrl, TEST_STACK } from '../../dev/stack/config';
import { APP_URL } from './settings';

const FIRESTORE_ORIGIN = getServiceUrl(TEST_STACK, 'firestore');
export const FUNCTIONS_ORIGIN = getServiceUrl(TEST_STACK, 'functions');

const ALLOWED_ORIGINS = [
  APP_URL,
  FIRESTORE_ORIGIN,
  FUNCTIONS_ORIGIN,
  getServiceUrl(TEST_STACK, 'auth'),
  getServiceUrl(TEST_STACK, 'files'),
];

/**
 * - `reset` closes every connection with a TCP reset.
 * - `stall` leaves connections open and silent. They stay silent after the fault ends.
 * - `buffer` forwards each response only once it is complete.
 */
export type Fault = 'none' | 'reset' | 'stall' | 'buffer';

export interface ProxiedRequest {
  url: URL;
  method: string | undefined;
  body: Buffer;
}

interface ProxyEvents {
  request: [ProxiedRequest];
  responseData: [ProxiedRequest, Buffer];
}

type Direction = 'up' | 'down';

interface Hold {
  direction: Direction;
  pattern: RegExp;
  events: EventEmitter<{ match: []; release: [] }>;
}

/** Starts an HTTP proxy for one browser context. It forwards only to the test stack and the app. */
export async function startFaultProxy(getDelayMs: (direction: Direction) => number = () => 0) {
  const events = new EventEmitter<ProxyEvents>();
  const activeResponses = new Set<ServerResponse>();
  const holds = new Set<Hold>();
  let fault: Fault = 'none';

  async function waitForTransit(direction: Direction, { url, method }: ProxiedRequest): Promise<void> {
    const delayMs = getDelayMs(direction);
    if (delayMs > 0) await delay(delayMs);
    for (const hold of holds) {
      if (hold.direction !== direction || method === 'OPTIONS' || !hold.pattern.test(url.pathname)) continue;
      hold.events.emit('match');
      await once(hold.events, 'release');
    }
  }

  function applyFault(response: ServerResponse): void {
    if (fault === 'reset') response.socket?.resetAndDestroy();
    if (fault === 'reset' || fault === 'stall') activeResponses.delete(response);
  }

  async function forwardResponse(request: ProxiedRequest, source: IncomingMessage, response: ServerResponse) {
    let previousDelivery: Promise<unknown> = Promise.resolve();
    function deliverInOrder(write: () => void): void {
      previousDelivery = Promise.all([previousDelivery, waitForTransit('down', request)]).then(() => {
        if (activeResponses.has(response)) write();
      });
    }

    response.writeHead(source.statusCode ?? 502, source.headers);
    const isStreamed = fault !== 'buffer' && request.url.origin === FIRESTORE_ORIGIN;
    if (isStreamed) source.on('data', (chunk) => deliverInOrder(() => response.write(chunk)));
    const body = await buffer(source);
    deliverInOrder(() => response.end(isStreamed ? undefined : body));
  }

  async function forwardRequest(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = URL.parse(incoming.url ?? '');
    if (!url || !ALLOWED_ORIGINS.includes(url.origin)) return void response.writeHead(403).end();
    const exchange = new AbortController();
    activeResponses.add(response);
    response.on('close', () => {
      activeResponses.delete(response);
      exchange.abort();
    });
    applyFault(response);

    const request = { url, method: incoming.method, body: await buffer(incoming) };
    await waitForTransit('up', request);
    if (!activeResponses.has(response)) return;
    events.emit('request', request);
    const source = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method: request.method, headers: incoming.headers, signal: exchange.signal };
      createRequest(url, options, resolve).on('error', reject).end(request.body);
    });
    source.on('data', (chunk) => events.emit('responseData', request, chunk));
    await forwardResponse(request, source, response);
  }

  const server = await startHttpServer({ host: LOOPBACK_HOST, port: 0 }, (incoming, response) => {
    forwardRequest(incoming, response).catch(() => {
      // A stalled connection must not learn that the server has closed its side.
      if (activeResponses.has(response)) response.destroy();
    });
  });

  return {
    ...server,
    events,
    setFault(nextFault: Fault): void {
      fault = nextFault;
      activeResponses.forEach(applyFault);
    },
    /** Delays the traffic of matching paths until `release` is called. `matched` resolves once some is held. */
    holdTraffic(direction: Direction, pattern: RegExp) {
      const hold: Hold = { direction, pattern, events: new EventEmitter() };
      hold.events.setMaxListeners(Infinity);
      holds.add(hold);
      return {
        matched: once(hold.events, 'match'),
        release(): void {
          holds.delete(hold);
          hold.events.emit('release');
        },
      };
    },
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
