import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { startHttpServer, type HttpService, type ListenAddress } from '../servers';
import { S3Error } from './S3Error';
import { verifySignature, type Credentials } from './signature';

const PREFLIGHT_HEADERS = {
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Allow-Methods': 'GET, HEAD, PUT, DELETE',
  'Access-Control-Max-Age': '3600',
};

interface FileHostOptions extends Credentials {
  address: ListenAddress;
  bucket: string;
  /** Holds each object in one file, named by its percent-encoded key. */
  directory: string;
}

/** Returns the file of the object at a path-style `/bucket/key`. */
function getObjectPath({ pathname }: URL, { bucket, directory }: FileHostOptions): string {
  const prefix = `/${bucket}/`;
  if (!pathname.startsWith(prefix)) throw new S3Error(404, 'NoSuchBucket', `The only bucket is ${bucket}.`);
  if (pathname === prefix) throw new S3Error(501, 'NotImplemented', 'Bucket operations are not implemented.');
  return path.join(directory, encodeURIComponent(pathname.slice(prefix.length)));
}

async function sendObject(objectPath: string, response: ServerResponse): Promise<void> {
  const stats = statSync(objectPath, { throwIfNoEntry: false });
  if (!stats) throw new S3Error(404, 'NoSuchKey', 'No object has this key.');
  response.writeHead(200, { 'Content-Length': stats.size, 'Content-Type': 'application/pdf' });
  await pipeline(createReadStream(objectPath), response);
}

/** The object appears only once the request has ended, so an interrupted upload leaves nothing. */
async function receiveObject(objectPath: string, request: IncomingMessage): Promise<void> {
  const temporaryPath = path.join(path.dirname(objectPath), randomUUID());
  try {
    await pipeline(request, createWriteStream(temporaryPath));
    await rename(temporaryPath, objectPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  options: FileHostOptions,
): Promise<void> {
  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  verifySignature(request, url, options);
  const objectPath = getObjectPath(url, options);
  switch (request.method) {
    case 'GET':
    case 'HEAD':
      await sendObject(objectPath, response);
      break;
    case 'PUT':
      await receiveObject(objectPath, request);
      response.end();
      break;
    case 'DELETE':
      await rm(objectPath, { force: true });
      response.writeHead(204).end();
      break;
    default:
      throw new S3Error(501, 'NotImplemented', `${request.method} is not implemented.`);
  }
}

function sendError(response: ServerResponse, error: unknown): void {
  if (response.headersSent) {
    response.destroy();
  } else if (error instanceof S3Error) {
    response.writeHead(error.status, { 'Content-Type': 'application/xml' });
    response.end(`<Error><Code>${error.code}</Code><Message>${error.message}</Message></Error>`);
  } else {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Starts a one-bucket S3-protocol server with the operations that Tactus uses. */
export async function startFileHost(options: FileHostOptions): Promise<HttpService> {
  await mkdir(options.directory, { recursive: true });
  return startHttpServer(options.address, (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.method === 'OPTIONS') response.writeHead(204, PREFLIGHT_HEADERS).end();
    else handleRequest(request, response, options).catch((error: unknown) => sendError(response, error));
  });
}
