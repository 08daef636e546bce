import { AwsClient } from 'aws4fetch';

const SIGNED_URL_LIFETIME_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 60_000;

export interface ObjectStoreSettings {
  url: string;
  bucket: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

export type ObjectMethod = 'GET' | 'PUT' | 'DELETE';

/** Creates a client for one bucket of an S3-protocol server, with path-style URLs. */
export function createObjectStore({ url, bucket, region, accessKey, secretKey }: ObjectStoreSettings) {
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    region,
    service: 's3',
    retries: 2,
  });
  const bucketUrl = `${url.replace(/\/$/, '')}/${bucket}`;

  return {
    /** @param byteSize for PUT, the only Content-Length that the URL accepts. */
    async createSignedUrl(method: ObjectMethod, storageKey: string, byteSize?: number): Promise<string> {
      const request = await client.sign(
        `${bucketUrl}/${storageKey}?X-Amz-Expires=${SIGNED_URL_LIFETIME_SECONDS}`,
        {
          method,
          headers: method === 'PUT' ? { 'Content-Length': String(byteSize) } : undefined,
          aws: { signQuery: true, allHeaders: true },
        },
      );
      return request.url;
    },

    /** Returns the response body, or null if a GET or DELETE finds no object. */
    async sendRequest(
      method: ObjectMethod,
      storageKey: string,
      body?: Uint8Array,
    ): Promise<Uint8Array | null> {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const response = await client.fetch(`${bucketUrl}/${storageKey}`, { method, body, signal });
      const responseBody = new Uint8Array(await response.arrayBuffer());
      if (response.ok) return responseBody;
      if (response.status === 404 && method !== 'PUT') return null;
      throw new Error(`HTTP status ${response.status}: ${new TextDecoder().decode(responseBody)}`);
    },
  };
}
