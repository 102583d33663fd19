import { onCall } from "firebase-functions/https";
import { createAttendanceFunctions } from "./attendance/functions";
import type { BackendServices } from "./backendServices";

export function createFunctions(services: BackendServices) {
  return {
    serverTime: onCall(() => Date.now()),
    ...createAttendanceFunctions(),
  };
}
