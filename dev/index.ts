// The dev entry: the production app, with its Firebase services connected to the emulators.
import { App } from '@tactus/app/src/App';
import { createFirebaseServices } from '@tactus/app/src/config/firebase';
import { callFunction } from '@tactus/app/src/data/callables';
import { deviceFiles } from '@tactus/app/src/platform/deviceFiles';
import { createHttpMediaStore } from '@tactus/media';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createElement } from 'react';

const host = String(process.env.EXPO_PUBLIC_EMULATOR_HOST);
const firebase = createFirebaseServices({ projectId: 'demo-tactus', apiKey: 'demo-api-key' });
connectAuthEmulator(firebase.auth, `http://${host}:${process.env.EXPO_PUBLIC_AUTH_PORT}`, {
  disableWarnings: true,
});
connectFirestoreEmulator(firebase.firestore, host, Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT));
connectFunctionsEmulator(firebase.functions, host, Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT));

const mediaStore = createHttpMediaStore({
  signUrl: (request) => callFunction(firebase.functions, 'signUrl', request),
  files: deviceFiles,
});
const firestoreProbeUrl = `http://${host}:${process.env.EXPO_PUBLIC_FIRESTORE_PORT}`;
const webAppUrl = String(process.env.EXPO_PUBLIC_WEB_APP_URL);
const rootElement = createElement(App, {
  services: { ...firebase, firestoreProbeUrl, mediaStore, webAppUrl },
});
registerRootComponent(() => rootElement);
