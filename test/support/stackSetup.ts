import { getAdminEnvironment, TEST_STACK } from '../../dev/stack/config';
import { ensureStack } from '../../dev/stack/stack';

/** Vitest's global setup for the emulator project. Returns the teardown. */
export default async function setUpStack(): Promise<() => Promise<void>> {
  Object.assign(process.env, getAdminEnvironment(TEST_STACK));
  const { stop } = await ensureStack(TEST_STACK);
  return stop;
}
