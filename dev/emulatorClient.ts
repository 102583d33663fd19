import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebaseClient, type FirebaseClient } from "../lib/firebase/client";
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from "./emulatorSettings";

interface EmulatorClientOptions {
  persistence: Persistence;
  appName?: string;
  host?: string;
  ports?: typeof EMULATOR_PORTS;
}

export function createEmulatorClient({
  persistence,
  appName,
  host = LOOPBACK_HOST,
  ports = EMULATOR_PORTS,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient({ projectId: PROJECT_ID, apiKey: "emulator" }, persistence, appName);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
