import { startTestApp } from './webApp';

/** Playwright's global setup. Returns the teardown. */
export default async function setUpApp(): Promise<() => Promise<void>> {
  const { stop } = await startTestApp();
  return stop;
}
