import * as z from 'zod';

import type { Service } from '../servers';
import { getServiceUrl, PROJECT_ID, type StackConfig } from './config';

const POLL_INTERVAL_MS = 1000;

const outOfBandCodeSchema = z.object({
  requestType: z.string(),
  email: z.string(),
  oobCode: z.string(),
  oobLink: z.string(),
});

export type PasswordReset = z.infer<typeof outOfBandCodeSchema>;

/** Returns the unused password resets. The Auth emulator keeps them in place of sending mail. */
export async function fetchPasswordResets(stack: StackConfig): Promise<PasswordReset[]> {
  const response = await fetch(`${getServiceUrl(stack, 'auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = z.object({ oobCodes: z.array(outOfBandCodeSchema) }).parse(await response.json());
  return oobCodes.filter(({ requestType }) => requestType === 'PASSWORD_RESET');
}

export function startPasswordResetPrinter(stack: StackConfig): Service {
  const printedLinks = new Set<string>();
  async function printNewLinks() {
    for (const { email, oobLink } of await fetchPasswordResets(stack)) {
      if (printedLinks.has(oobLink)) continue;
      printedLinks.add(oobLink);
      console.log(`Password reset for ${email}: ${oobLink}&newPassword=NEW_PASSWORD`);
    }
  }
  const timer = setInterval(() => {
    printNewLinks().catch((error: unknown) => console.error(`The Auth emulator did not answer: ${error}`));
  }, POLL_INTERVAL_MS);
  return { stop: async () => clearInterval(timer) };
}
