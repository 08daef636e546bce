import { createShutdownSignal, runScript, waitForAbort } from '../../dev/commands';
import { TEST_STACK } from '../../dev/stack/config';
import { getEmulatorLogPath } from '../../dev/stack/emulators';
import { startStack } from '../../dev/stack/stack';

// `npm run test:stack`: keeps the test stack running, so that test runs skip its start.
runScript(async () => {
  const signal = createShutdownSignal();
  const stack = await startStack(TEST_STACK, { verbose: true, signal });
  console.log(`The test stack is ready. Emulator log: ${getEmulatorLogPath(TEST_STACK)}`);
  await waitForAbort(signal);
  await stack.stop();
});
