import { onCall } from "firebase-functions/https";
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
