import { chromium, type Browser } from '@playwright/test';
import which from 'which';

import { SetupError } from './setupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new SetupError('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium, with background networking off. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch(getChromiumLaunchOptions());
}
