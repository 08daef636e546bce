import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { getAuthPersistence } from '../platform/authPersistence';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  /** An unbilled URL on the server that `firestore` talks to. A browser logs an error unless it answers 2xx. */
  firestoreProbeUrl: string;
  functions: Functions;
}

export function createFirebaseServices(options: FirebaseOptions): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getAuthPersistence() }),
    firestore: getFirestore(app),
    firestoreProbeUrl: 'https://firestore.googleapis.com/generate_204',
    functions: getFunctions(app),
  };
}
