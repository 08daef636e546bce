import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

// Every function imports this module, so the options are set before any function is defined.
setGlobalOptions({ maxInstances: 10 });

const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);
