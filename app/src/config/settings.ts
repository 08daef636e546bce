import type { FirebaseOptions } from 'firebase/app';

/** Reads the build's settings. Expo inlines a variable only where its full name is written out. */
export function readSettings(): { firebaseOptions: FirebaseOptions; missingNames: string[] } {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    missingNames: Object.entries(settings).flatMap(([name, value]) => (value ? [] : [name])),
  };
}
