import { resolveFromRoot } from '../paths';
import { LOOPBACK_HOST } from '../servers';

/** The `demo-` prefix stops the emulators from contacting a real Firebase project. */
export const PROJECT_ID = 'demo-tactus';

export const FILE_HOST_CREDENTIALS = {
  bucket: 'tactus',
  region: 'us-east-1',
  accessKey: 'dev-access-key',
  secretKey: 'dev-secret-key',
};

function getPorts(offset: number) {
  return {
    auth: 9099 + offset,
    firestore: 8080 + offset,
    functions: 5001 + offset,
    files: 9000 + offset,
    smtp: 2525 + offset,
    inbox: 8025 + offset,
    // The Firebase CLI opens these beside the emulators above.
    firestoreWebSocket: 9150 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
  };
}

export interface StackConfig {
  /** The address that clients connect to. */
  host: string;
  /** The interface that the services used by clients listen on. */
  listenHost: string;
  ports: ReturnType<typeof getPorts>;
  /** Holds the generated Firebase project and its logs. It is emptied on each start. */
  projectDirectory: string;
  /** Holds accounts, documents and files between runs. Null discards them. */
  dataDirectory: string | null;
}

function createStackConfig(portOffset: number, dataDirectory: string | null): StackConfig {
  return {
    host: LOOPBACK_HOST,
    listenHost: LOOPBACK_HOST,
    ports: getPorts(portOffset),
    // No segment starts with a dot, because the Functions emulator does not watch such paths.
    projectDirectory: resolveFromRoot('dev/dist', `stack-${portOffset}`),
    dataDirectory,
  };
}

export const DEV_APP_PORT = 8081;
export const DEV_DATA_DIRECTORY = resolveFromRoot('dev/.data');
export const DEV_STACK = createStackConfig(0, DEV_DATA_DIRECTORY);
export const TEST_PORT_OFFSET = Number(process.env.TEST_PORT_OFFSET ?? 10_000);
export const TEST_STACK = createStackConfig(TEST_PORT_OFFSET, null);

export function getServiceUrl(stack: StackConfig, service: keyof StackConfig['ports']): string {
  return `http://${stack.host}:${stack.ports[service]}`;
}

/** Returns the variables that dev/index.ts reads when it is bundled. */
export function getAppEnvironment({ host, ports }: StackConfig): Record<string, string> {
  return {
    EXPO_PUBLIC_EMULATOR_HOST: host,
    EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
    EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
    EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
    EXPO_PUBLIC_WEB_APP_URL: `http://${host}:${DEV_APP_PORT}`,
  };
}

/** Returns the variables that point firebase-admin and the rules test library at the emulators. */
export function getAdminEnvironment({ host, ports }: StackConfig): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
