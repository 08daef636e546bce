import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

import { startHttpServer, type ListenAddress, type Service } from '../servers';
import { ObjectStore } from './ObjectStore';
import { S3Error } from './S3Error';
import { verifySignature, type Credentials } from './signature';
import { serializeXml } from './xml';

const MAX_LISTED_KEYS = 1000;
const XML_HEADERS = { 'Content-Type': 'application/xml' };
const PREFLIGHT_HEADERS = {
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Allow-Methods': 'GET, HEAD, PUT, DELETE',
  'Access-Control-Max-Age': '3600',
};

interface FileHostOptions extends Credentials {
  address: ListenAddress;
  bucket: string;
  directory: string;
}

/** Returns the key in a path-style `/bucket/key`; it is empty for the bucket itself. */
function parseKey(encodedPath: string, bucket: string): string {
  const [requestedBucket, ...segments] = decodeURIComponent(encodedPath).replace(/^\//, '').split('/');
  if (requestedBucket !== bucket) throw new S3Error(404, 'NoSuchBucket', `The only bucket is ${bucket}.`);
  return segments.join('/');
}

/** Returns the body of a ListObjectsV2 response. */
function listObjects(store: ObjectStore, query: URLSearchParams): string {
  const prefix = query.get('prefix') ?? '';
  const startAfter = query.get('continuation-token') ?? query.get('start-after') ?? '';
  const matchingKeys = store.listKeys().filter((key) => key.startsWith(prefix) && key > startAfter);
  const keys = matchingKeys.slice(0, Number(query.get('max-keys') ?? MAX_LISTED_KEYS));
  const isTruncated = keys.length < matchingKeys.length;
  return serializeXml({
    ListBucketResult: {
      Prefix: prefix,
      KeyCount: keys.length,
      IsTruncated: isTruncated,
      NextContinuationToken: isTruncated ? keys.at(-1) : undefined,
      Contents: keys.map((key) => {
        const { mtime, size } = store.getStats(key);
        return { Key: key, LastModified: mtime.toISOString(), Size: size };
      }),
    },
  });
}

function sendError(response: ServerResponse, error: unknown): void {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const { status, code, message } =
    error instanceof S3Error ? error : new S3Error(500, 'InternalError', String(error));
  response.writeHead(status, XML_HEADERS).end(serializeXml({ Error: { Code: code, Message: message } }));
}

/** Starts a one-bucket S3-protocol server that keeps its objects under `directory`. */
export function startFileHost({
  address,
  bucket,
  directory,
  ...credentials
}: FileHostOptions): Promise<Service> {
  const store = new ObjectStore(directory);

  async function handleObjectRequest(key: string, request: IncomingMessage, response: ServerResponse) {
    const copySource = request.headers['x-amz-copy-source'];
    if (request.method === 'GET' || request.method === 'HEAD') {
      const { byteSize, body } = store.readObject(key);
      await pipeline(
        body,
        response.writeHead(200, { 'Content-Length': byteSize, 'Content-Type': 'application/pdf' }),
      );
    } else if (request.method === 'PUT' && typeof copySource === 'string') {
      await store.writeObject(key, store.readObject(parseKey(copySource, bucket)).body);
      const result = { CopyObjectResult: { LastModified: new Date().toISOString() } };
      response.writeHead(200, XML_HEADERS).end(serializeXml(result));
    } else if (request.method === 'PUT') {
      if (!request.headers['content-length'])
        throw new S3Error(411, 'MissingContentLength', 'PUT needs Content-Length.');
      await store.writeObject(key, request);
      response.end();
    } else if (request.method === 'DELETE') {
      await store.deleteObject(key);
      response.writeHead(204).end();
    } else {
      throw new S3Error(501, 'NotImplemented', `${request.method} is not implemented for objects.`);
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    verifySignature(request, url, credentials);
    const key = parseKey(url.pathname, bucket);
    if (key) return handleObjectRequest(key, request, response);
    if (request.method !== 'GET') throw new S3Error(501, 'NotImplemented', 'A bucket can only be listed.');
    response.writeHead(200, XML_HEADERS).end(listObjects(store, url.searchParams));
  }

  return startHttpServer(address, (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.method === 'OPTIONS') response.writeHead(204, PREFLIGHT_HEADERS).end();
    else handleRequest(request, response).catch((error: unknown) => sendError(response, error));
  });
}
