import AsyncStorage from "@react-native-async-storage/async-storage";
import { reportMissingSettings } from "./app/reportMissingSettings";
import { startApp } from "./app/startApp";
import { authPersistence } from "./lib/firebase/authPersistence";
import { createFirebaseClient } from "./lib/firebase/client";
import { readFirebaseSettings } from "./lib/firebase/settings";
import { createServerClock, fetchServerTime } from "./lib/serverClock";

const { options, missingNames } = readFirebaseSettings();

if (missingNames.length > 0) {
  reportMissingSettings(missingNames);
} else {
  const firebase = createFirebaseClient(options, authPersistence);
  const clock = createServerClock(() => fetchServerTime(firebase), AsyncStorage);
  // Push and media providers are handed in here: see docs/deploy.md.
  startApp({ firebase, clock, pushGateway: null, mediaStore: null });
}
