import type { FirebaseOptions } from "firebase/app";

interface FirebaseSettings {
  options: FirebaseOptions;
  /** Names of the environment variables that are unset or empty. */
  missingNames: string[];
}

export function readFirebaseSettings(): FirebaseSettings {
  // Expo inlines a variable only where it is written out in full.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  return {
    options: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    missingNames: Object.entries(variables).flatMap(([name, value]) => (value ? [] : [name])),
  };
}
