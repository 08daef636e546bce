import { AwsClient } from 'aws4fetch';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startBackgroundProcess } from '../../dev/backgroundProcess';
import { assertCommandExists } from '../../dev/commands';
import { resolveFromRoot } from '../../dev/paths';
import { assertPortsFree, fetchStatus, LOOPBACK_HOST, type Service } from '../../dev/servers';
import { FILE_HOST_CREDENTIALS, TEST_PORT_OFFSET } from '../../dev/stack/config';

const FIRST_PORT = 7330 + TEST_PORT_OFFSET;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);
const PORTS = Object.fromEntries(PORT_FLAGS.map((flag, index) => [flag, FIRST_PORT + index]));
const DATA_DIRECTORY = resolveFromRoot('dev/dist', `seaweedfs-${TEST_PORT_OFFSET}`);
const IDENTITIES_PATH = path.join(DATA_DIRECTORY, 'identities.json');

const SERVER_FLAGS = {
  ...PORTS,
  dir: DATA_DIRECTORY,
  // Both default to the computer's external address.
  ip: LOOPBACK_HOST,
  'ip.bind': LOOPBACK_HOST,
  'master.telemetry': false,
  'master.volumeSizeLimitMB': 64,
  'volume.max': 32,
  'volume.minFreeSpace': 0,
  'volume.preStopSeconds': 0,
  s3: true,
  's3.port.iceberg': 0,
  // Without identities, SeaweedFS accepts unsigned requests.
  's3.config': IDENTITIES_PATH,
};

export const SEAWEEDFS_URL = `http://${LOOPBACK_HOST}:${FIRST_PORT}`;

const { bucket, region, accessKey, secretKey } = FILE_HOST_CREDENTIALS;
const client = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, region, service: 's3' });

async function sendPut(resourcePath: string, body?: string): Promise<number | null> {
  return fetchStatus(await client.sign(`${SEAWEEDFS_URL}/${resourcePath}`, { method: 'PUT', body }));
}

/** Starts SeaweedFS with an empty bucket. */
export async function startSeaweedFs(): Promise<Service> {
  assertCommandExists('weed', 'install SeaweedFS');
  await assertPortsFree(PORTS);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const identity = {
    name: 'tactus',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write'],
  };
  await writeFile(IDENTITIES_PATH, JSON.stringify({ identities: [identity] }));
  return startBackgroundProcess({
    command: 'weed',
    args: [
      '-logtostderr',
      'server',
      ...Object.entries(SERVER_FLAGS).map(([flag, value]) => `-${flag}=${value}`),
    ],
    cwd: DATA_DIRECTORY,
    logPath: path.join(DATA_DIRECTORY, 'weed.log'),
    async isReady() {
      await sendPut(bucket);
      return (await sendPut(`${bucket}/readiness`, 'ready')) === 200;
    },
  });
}
