import { createHash, createHmac } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { S3Error } from './S3Error';

// AWS Signature Version 4. It shares no code with the functions' signer, so that it can catch its faults.

const UNSIGNED_PAYLOAD = 'UNSIGNED-PAYLOAD';
const MAX_CLOCK_SKEW_SECONDS = 900;

export interface Credentials {
  region: string;
  accessKey: string;
  secretKey: string;
}

interface SignatureFields {
  credential: string;
  /** ISO 8601 basic format, such as 20260101T120000Z. */
  timestamp: string;
  lifetimeSeconds: number;
  signedHeaders: string;
  payloadHash: string;
  signature: string;
}

function readQueryFields({ searchParams }: URL): SignatureFields {
  const getParameter = (name: string) => searchParams.get(`X-Amz-${name}`) ?? '';
  return {
    credential: getParameter('Credential'),
    timestamp: getParameter('Date'),
    lifetimeSeconds: Number(getParameter('Expires')),
    signedHeaders: getParameter('SignedHeaders'),
    payloadHash: UNSIGNED_PAYLOAD,
    signature: getParameter('Signature'),
  };
}

function readHeaderFields({ headers }: IncomingMessage): SignatureFields {
  const getField = (name: string) =>
    new RegExp(`${name}=([^, ]+)`).exec(headers.authorization ?? '')?.[1] ?? '';
  return {
    credential: getField('Credential'),
    timestamp: String(headers['x-amz-date']),
    lifetimeSeconds: MAX_CLOCK_SKEW_SECONDS,
    signedHeaders: getField('SignedHeaders'),
    payloadHash: String(headers['x-amz-content-sha256']),
    signature: getField('Signature'),
  };
}

function encodeRfc3986(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function createCanonicalRequest(request: IncomingMessage, url: URL, fields: SignatureFields): string {
  const path = decodeURIComponent(url.pathname).split('/').map(encodeRfc3986).join('/');
  const parameters = new URLSearchParams(url.searchParams);
  parameters.delete('X-Amz-Signature');
  parameters.sort();
  const query = [...parameters].map((pair) => pair.map(encodeRfc3986).join('=')).join('&');
  const headers = fields.signedHeaders.split(';').map((name) => `${name}:${request.headers[name] ?? ''}\n`);
  return [request.method, path, query, headers.join(''), fields.signedHeaders, fields.payloadHash].join('\n');
}

function computeHmac(key: Buffer, data: string): Buffer {
  return createHmac('sha256', key).update(data).digest();
}

function assertNotExpired({ timestamp, lifetimeSeconds }: SignatureFields): void {
  const signedAtMs = Date.parse(timestamp.replace(/^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)/, '$1-$2-$3:$4:'));
  const ageSeconds = (Date.now() - signedAtMs) / 1000;
  const isCurrent = ageSeconds >= -MAX_CLOCK_SKEW_SECONDS && ageSeconds <= lifetimeSeconds;
  if (!isCurrent) throw new S3Error(403, 'AccessDenied', 'The signature has expired.');
}

/** Throws unless the request has a valid, unexpired signature in its query or its Authorization header. */
export function verifySignature(request: IncomingMessage, url: URL, credentials: Credentials): void {
  const fields = url.searchParams.has('X-Amz-Signature') ? readQueryFields(url) : readHeaderFields(request);
  if (!fields.signature) throw new S3Error(403, 'AccessDenied', 'The request is not signed.');

  const scope = [fields.timestamp.slice(0, 8), credentials.region, 's3', 'aws4_request'];
  if (fields.credential !== [credentials.accessKey, ...scope].join('/')) {
    throw new S3Error(403, 'InvalidAccessKeyId', 'The access key or the credential scope is wrong.');
  }
  const requestHash = createHash('sha256')
    .update(createCanonicalRequest(request, url, fields))
    .digest('hex');
  const stringToSign = ['AWS4-HMAC-SHA256', fields.timestamp, scope.join('/'), requestHash].join('\n');
  const signingKey = scope.reduce<Buffer>(computeHmac, Buffer.from(`AWS4${credentials.secretKey}`));
  if (fields.signature !== computeHmac(signingKey, stringToSign).toString('hex')) {
    throw new S3Error(403, 'SignatureDoesNotMatch', 'The signature does not match the request.');
  }
  assertNotExpired(fields);
}
