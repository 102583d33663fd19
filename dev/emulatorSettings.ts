import firebaseConfig from "../firebase.dev.json";

/** The `demo-` prefix stops the Firebase CLI and SDKs from contacting any real service. */
export const PROJECT_ID = "demo-plumlet";
export const LOOPBACK_HOST = "127.0.0.1";
export const WEB_PORT = 8081;

const { auth, firestore, functions } = firebaseConfig.emulators;
export const EMULATOR_PORTS = { auth: auth.port, firestore: firestore.port, functions: functions.port };

export function getFunctionUrl(functionName: string, host = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1/${functionName}`;
}
