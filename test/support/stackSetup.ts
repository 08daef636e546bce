import { TEST_STACK } from '../../dev/stack/config';
import { ensureStack } from '../../dev/stack/stack';

/** Vitest's global setup for the emulator project. Returns the teardown. */
export default async function setUpStack(): Promise<() => Promise<void>> {
  const { stop } = await ensureStack(TEST_STACK);
  return stop;
}
