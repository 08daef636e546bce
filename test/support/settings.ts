import { resolveFromRoot } from '../../dev/paths';
import { LOOPBACK_HOST } from '../../dev/servers';
import { DEV_APP_PORT, TEST_PORT_OFFSET } from '../../dev/stack/config';

/** Runs with different ports use different directories, so they can share a checkout. */
export const WEB_PORT = Number(process.env.TEST_WEB_PORT ?? DEV_APP_PORT + TEST_PORT_OFFSET);
export const WEB_DIRECTORY = resolveFromRoot('dev/dist', `web-${WEB_PORT}`);
export const RESULTS_DIRECTORY = resolveFromRoot('test-results', String(WEB_PORT));
/** An app that is already served, to test in place of a new export. */
export const EXTERNAL_APP_URL = process.env.TEST_APP_URL;
export const APP_URL = EXTERNAL_APP_URL ?? `http://${LOOPBACK_HOST}:${WEB_PORT}`;
export const SKIPS_EXPORT = process.env.TEST_SKIP_EXPORT === '1';
