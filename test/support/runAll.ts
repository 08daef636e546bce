import { execa } from 'execa';

import { getChromiumLaunchOptions } from '../../dev/chromium';
import { buildWorkspace, createShutdownSignal, runScript } from '../../dev/commands';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { TEST_STACK } from '../../dev/stack/config';
import { ensureStack } from '../../dev/stack/stack';

const SUITE_SCRIPTS = ['test:unit', 'test:app', 'test:emulator', 'test:browser'];

/** Runs every suite, even after a failure. Returns the scripts that failed. */
async function runSuites(signal: AbortSignal): Promise<string[]> {
  const failedScripts: string[] = [];
  for (const script of SUITE_SCRIPTS) {
    const { failed } = await execa('npm', ['run', script], {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      reject: false,
      cancelSignal: signal,
    });
    signal.throwIfAborted();
    if (failed) failedScripts.push(script);
  }
  return failedScripts;
}

// `npm test`: the suites share one start of the test stack.
runScript(async () => {
  // Reports a missing Chromium now rather than before the last suite.
  getChromiumLaunchOptions();
  await Promise.all([buildWorkspace('viewer'), buildWorkspace('functions')]);
  const signal = createShutdownSignal();
  const stack = await ensureStack(TEST_STACK);
  const failedScripts = await runSuites(signal).finally(stack.stop);
  if (failedScripts.length > 0) {
    console.error(`Failed suites: ${failedScripts.join(', ')}`);
    process.exitCode = 1;
  }
});
