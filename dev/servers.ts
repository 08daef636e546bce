import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { connect, type AddressInfo } from 'node:net';

import { SetupError } from './setupError';

export const LOOPBACK_HOST = '127.0.0.1';

export interface Service {
  stop(): Promise<void>;
}

export interface HttpService extends Service {
  url: string;
}

export interface ListenAddress {
  host: string;
  port: number;
}

export async function startHttpServer(
  address: ListenAddress,
  listener: RequestListener,
): Promise<HttpService> {
  const server = createServer(listener).listen(address);
  await once(server, 'listening');
  return {
    url: `http://${address.host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Starts services in order. They stop in reverse order, also when a later one fails to start. */
export async function startServices(starters: (() => Promise<Service> | Service)[]): Promise<Service> {
  const services: Service[] = [];
  async function stop() {
    for (const service of services.splice(0).reverse()) await service.stop();
  }
  try {
    for (const start of starters) services.push(await start());
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** @param ports Port numbers by the name of the service that needs each. */
export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new SetupError(`Port ${port} (${serviceName}) is in use: stop the program that listens on it.`);
    }
  }
}

/** Returns a request's HTTP status, or null if the connection fails. */
export function fetchStatus(url: string | Request, request?: RequestInit): Promise<number | null> {
  return fetch(url, request).then(
    (response) => response.status,
    () => null,
  );
}
