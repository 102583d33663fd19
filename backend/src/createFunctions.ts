import { onCall } from "firebase-functions/https";
import { setGlobalOptions } from "firebase-functions/options";
import { createAttendanceFunctions } from "./attendance/functions";
import type { BackendServices } from "./backendServices";
import { createBoardFunctions } from "./board/functions";
import { createBookFunctions } from "./book/functions";
import { createNoticeFunctions } from "./notices/functions";
import { createOfficeFunctions } from "./office/functions";
import { releasePushToken } from "./push/releasePushToken";
import { createReportFunctions } from "./reports/functions";
import { createRosterFunctions } from "./roster/functions";

export function createFunctions(services: BackendServices) {
  // Every function loads the whole bundle and serves up to 80 requests at once, which the default 256 MiB is tight for.
  setGlobalOptions({ memory: "512MiB" });
  return {
    serverTime: onCall(() => Date.now()),
    releasePushToken,
    ...createAttendanceFunctions(),
    ...createNoticeFunctions(services),
    ...createReportFunctions(),
    ...createOfficeFunctions(),
    ...createBoardFunctions(services),
    ...createBookFunctions(services),
    ...createRosterFunctions(),
  };
}
