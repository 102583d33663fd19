import { getApps, initializeApp } from "firebase-admin/app";
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from "./emulatorSettings";

/** Points this process's Admin SDK at the emulators. Later calls do nothing. */
export function connectAdminToEmulators(projectId = PROJECT_ID): void {
  if (getApps().length > 0) return;
  process.env.METADATA_SERVER_DETECTION = "none";
  process.env.GCLOUD_PROJECT = projectId;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  initializeApp({ projectId });
}
