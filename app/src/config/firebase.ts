import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { getAuthPersistence } from '../platform/authPersistence';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  /** The server that `firestore` talks to, for reachability probes. */
  firestoreOrigin: string;
  functions: Functions;
}

export function createFirebaseServices(options: FirebaseOptions): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getAuthPersistence() }),
    firestore: getFirestore(app),
    firestoreOrigin: 'https://firestore.googleapis.com',
    functions: getFunctions(app),
  };
}
