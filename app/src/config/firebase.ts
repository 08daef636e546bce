import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { getAuthPersistence } from '../platform/authPersistence';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseServices(options: FirebaseOptions): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getAuthPersistence() }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
