import { randomUUID } from 'node:crypto';

import { createClient, signUpUser, type Client, type UserClient } from '../../dev/client/users';
import { TEST_STACK } from '../../dev/stack/config';

export type { Client, UserClient };

export function createEmailAddress(): string {
  return `${randomUUID()}@tactus.test`;
}

/** Signs up a user that no other test shares. */
export function createUser(displayName = 'Test user'): Promise<UserClient> {
  return signUpUser(TEST_STACK, { displayName, email: createEmailAddress(), password: 'test-password' });
}

export function createSignedOutClient(): Client {
  return createClient(TEST_STACK);
}
