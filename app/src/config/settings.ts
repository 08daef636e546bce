import type { FirebaseOptions } from 'firebase/app';

interface Settings {
  firebaseOptions: FirebaseOptions;
  webAppUrl: string;
  /** The names of the variables that are not set. */
  missingNames: string[];
}

/** Reads the build's settings. Expo inlines a variable only where its full name is written out. */
export function readSettings(): Settings {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_WEB_APP_URL: process.env.EXPO_PUBLIC_WEB_APP_URL,
  };
  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    webAppUrl: settings.EXPO_PUBLIC_WEB_APP_URL ?? '',
    missingNames: Object.entries(settings).flatMap(([name, value]) => (value ? [] : [name])),
  };
}
