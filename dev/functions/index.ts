import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "../../backend/src/createFunctions";
import { devMedia } from "./devMedia";
import { createLocalPushSender, devPushLog } from "./localPushSender";

// The emulator's discovery process does not inherit this variable, and would probe for a Google metadata server.
process.env.METADATA_SERVER_DETECTION = "none";
initializeApp();

module.exports = { ...createFunctions({ pushGateway: createLocalPushSender() }), devMedia, devPushLog };
