import AsyncStorage from "@react-native-async-storage/async-storage";
import { startApp } from "../app/startApp";
import { authPersistence } from "../lib/firebase/authPersistence";
import { createId } from "../utils/createId";
import { createEmulatorClient } from "./emulatorClient";
import { addUploadFault } from "./standIns/addUploadFault";
import { deviceClock } from "./standIns/deviceClock";
import { createLocalMediaStore } from "./standIns/localMediaStore";
import { createLocalPushReceiver } from "./standIns/localPushReceiver";

startApp({
  firebase: createEmulatorClient({ persistence: authPersistence }),
  clock: deviceClock,
  pushGateway: createLocalPushReceiver(AsyncStorage, createId),
  mediaStore: addUploadFault(createLocalMediaStore(), AsyncStorage),
});
