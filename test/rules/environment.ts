import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Firestore as AdminFirestore } from 'firebase-admin/firestore';
import { setLogLevel, type Firestore } from 'firebase/firestore';

import { resolveFromRoot } from '../../dev/paths';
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

export async function createRulesEnvironment() {
  // A project of its own, so that concurrent runs on one emulator do not clear each other's documents.
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  setLogLevel('silent');
  const loadRules = (rules: string) => initializeTestEnvironment({ projectId, firestore: { rules } });
  const environment = await loadRules(RULES);
  const adminFirestore = new AdminFirestore({ projectId });
  const clients = new Map(
    ACTORS.map((actor) => {
      const identity = IDENTITIES[actor];
      const context = identity
        ? environment.authenticatedContext(identity.uid, { email_verified: identity.isVerified })
        : environment.unauthenticatedContext();
      return [actor, context.firestore()];
    }),
  );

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
        // The modular API accepts the library's compat instance, although their types differ.
        await operation(clients.get(actor) as unknown as Firestore, IDENTITIES[actor]?.uid ?? actor);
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
