import type { CallableName, CallableRequest, CallableResponses } from '@tactus/core';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { getServiceUrl, PROJECT_ID, type StackConfig } from '../stack/config';

/** One device's connection through the client SDK, subject to the rules like the app. */
export interface Client {
  auth: Auth;
  /** Uses REST, because the emulator can corrupt a gRPC listen stream (firebase/firebase-tools#8654). */
  firestore: Firestore;
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponses[Name]>;
  close(): Promise<void>;
}

export interface Login {
  displayName: string;
  email: string;
  password: string;
}

export interface UserClient extends Client, Login {
  uid: string;
}

/** Returns a client that is signed out. */
export function createClient(stack: StackConfig): Client {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const [auth, firestore, functions] = [getAuth(app), getFirestore(app), getFunctions(app)];
  connectAuthEmulator(auth, getServiceUrl(stack, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, stack.host, stack.ports.firestore);
  connectFunctionsEmulator(functions, stack.host, stack.ports.functions);
  return {
    auth,
    firestore,
    async call<Name extends CallableName>(name: Name, request: CallableRequest<Name>) {
      const { data } = await httpsCallable<unknown, CallableResponses[Name]>(functions, name)(request);
      return data;
    },
    close: () => deleteApp(app),
  };
}

export async function signUpUser(stack: StackConfig, login: Login): Promise<UserClient> {
  const client = createClient(stack);
  const { user } = await createUserWithEmailAndPassword(client.auth, login.email, login.password);
  await client.call('saveDisplayName', { displayName: login.displayName });
  return { ...client, ...login, uid: user.uid };
}
