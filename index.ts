import AsyncStorage from "@react-native-async-storage/async-storage";
import { startApp } from "./app/startApp";
import { authPersistence } from "./lib/firebase/authPersistence";
import { createFirebaseClient } from "./lib/firebase/client";
import { createServerClock, fetchServerTime } from "./lib/serverClock";

const firebase = createFirebaseClient(
  {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  authPersistence,
);

startApp({
  firebase,
  clock: createServerClock(() => fetchServerTime(firebase), AsyncStorage),
  pushGateway: null,
  mediaStore: null,
});
