import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Firestore as AdminFirestore } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';

import { resolveFromRoot } from '../../dev/paths';
import { TEST_STACK } from '../../dev/stack/config';
import { DOCUMENTS } from './documents';

export const RULES = readFileSync(resolveFromRoot('firestore.rules'), 'utf8');

const IDENTITIES = {
  visitor: null,
  stranger: { uid: 'stranger', isVerified: true },
  student: { uid: 'student', isVerified: false },
  classmate: { uid: 'classmate', isVerified: true },
  otherInstructor: { uid: 'otherInstructor', isVerified: true },
  owner: { uid: 'owner', isVerified: true },
  /** A token for the owner's account that was issued before an email code revoked its sign-ins. */
  revokedOwner: { uid: 'owner', isVerified: false },
  /** An unexpired token of a deleted account. */
  deletedUser: { uid: 'deletedUser', isVerified: true },
};

export type Actor = keyof typeof IDENTITIES;
export const ACTORS = Object.keys(IDENTITIES) as Actor[];

export type Operation = (firestore: Firestore, userId: string) => Promise<unknown>;

export interface RulesCase {
  name: string;
  actor: Actor;
  operation: Operation;
  isAllowed: boolean;
}

/** Returns a REST client, for the reason given at `Client.firestore`. The test library's own clients use gRPC. */
function createActorClient(projectId: string, actor: Actor): Firestore {
  const identity = IDENTITIES[actor];
  const firestore = getFirestore(initializeApp({ projectId }, `${projectId}-${actor}`));
  const options = identity
    ? { mockUserToken: { sub: identity.uid, email_verified: identity.isVerified } }
    : {};
  connectFirestoreEmulator(firestore, TEST_STACK.host, TEST_STACK.ports.firestore, options);
  return firestore;
}

export async function createRulesEnvironment() {
  // A project of its own, so that concurrent runs on one emulator do not clear each other's documents.
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  setLogLevel('silent');
  const loadRules = (rules: string) => initializeTestEnvironment({ projectId, firestore: { rules } });
  const environment = await loadRules(RULES);
  const adminFirestore = new AdminFirestore({ projectId });
  const clients = Object.fromEntries(ACTORS.map((actor) => [actor, createActorClient(projectId, actor)]));

  return {
    loadRules,

    async resetDocuments(extraDocuments: typeof DOCUMENTS = {}) {
      await environment.clearFirestore();
      const batch = adminFirestore.batch();
      for (const [path, fields] of Object.entries({ ...DOCUMENTS, ...extraDocuments }))
        batch.set(adminFirestore.doc(path), fields);
      await batch.commit();
    },

    /** Returns whether the rules allow the operation. Rejects on any error other than a denial. */
    async checkOperation(actor: Actor, operation: Operation) {
      try {
        await operation(clients[actor], IDENTITIES[actor]?.uid ?? actor);
        return true;
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'permission-denied') return false;
        throw error;
      }
    },

    async close() {
      await Promise.all([environment.cleanup(), adminFirestore.terminate()]);
    },
  };
}
