import { chromium, type Browser } from '@playwright/test';
import which from 'which';

import { SetupError } from './setupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Preferred where it is installed: it opens no browser window for each context, which saves CPU time. */
const HEADLESS_SHELL_NAME = 'chromium-headless-shell';

function findChromium(needsFullBrowser: boolean): string {
  const defaultNames = needsFullBrowser ? EXECUTABLE_NAMES : [HEADLESS_SHELL_NAME, ...EXECUTABLE_NAMES];
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : defaultNames;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new SetupError('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium, with background networking off. */
export function getChromiumLaunchOptions({ needsFullBrowser = false } = {}): {
  executablePath: string;
  args: string[];
} {
  return {
    executablePath: findChromium(needsFullBrowser),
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
