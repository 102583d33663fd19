import AsyncStorage from "@react-native-async-storage/async-storage";
import { startApp } from "../app/startApp";
import { authPersistence } from "../lib/firebase/authPersistence";
import { createId } from "../utils/createId";
import { createEmulatorClient } from "./emulatorClient";
import { addUploadFault } from "./standIns/addUploadFault";
import { deviceClock } from "./standIns/deviceClock";
import { createLocalMediaStore } from "./standIns/localMediaStore";
import { createLocalPushReceiver } from "./standIns/localPushReceiver";

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;

startApp({
  firebase: createEmulatorClient({ persistence: authPersistence, host }),
  clock: deviceClock,
  pushGateway: createLocalPushReceiver(AsyncStorage, createId, host),
  mediaStore: addUploadFault(createLocalMediaStore(host), AsyncStorage),
});
