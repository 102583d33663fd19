import type { ComponentType } from "react";
import { createLazyScreen, type LazyChunk } from "./lazyScreen";
import type { StackParamList, StackScreenProps } from "./routeTypes";

function defineRoute<TName extends keyof StackParamList>(
  name: TName,
  path: string,
  selectScreen: (chunk: LazyChunk) => ComponentType<StackScreenProps<TName>>,
) {
  // The signature has checked the screen's props against its name, so the list can drop them.
  return { name, path, component: createLazyScreen(selectScreen) as ComponentType<object> };
}

/** Every screen above the tabs, with its address in a browser. */
export const STACK_ROUTES = [
  defineRoute(
    "AttendanceDetail",
    "attendance/:classId/:date/:childId",
    (chunk) => chunk.AttendanceDetailScreen,
  ),
  defineRoute("SafetyCard", "safety/:childId", (chunk) => chunk.SafetyCardScreen),
  defineRoute("RollCall", "roll-call/:classId?", (chunk) => chunk.RollCallScreen),
  defineRoute("PostCompose", "board/compose", (chunk) => chunk.PostComposeScreen),
  defineRoute("ChildDayEntry", "book/:classId/:date/:childId", (chunk) => chunk.ChildDayEntryScreen),
  defineRoute("NoticeCompose", "notices/:noticeId/compose", (chunk) => chunk.NoticeComposeScreen),
  defineRoute("NoticeDetail", "notices/:noticeId", (chunk) => chunk.NoticeDetailScreen),
  defineRoute("NoticeReadStatus", "notices/:noticeId/read-status", (chunk) => chunk.NoticeReadStatusScreen),
  defineRoute("OfficeOverview", "office/overview", (chunk) => chunk.OfficeOverviewScreen),
  defineRoute("OfficeRegister", "office/register", (chunk) => chunk.OfficeRegisterScreen),
  defineRoute("OfficeNotebook", "office/notebook", (chunk) => chunk.OfficeNotebookScreen),
  defineRoute("OfficeSleepLog", "office/sleep-log", (chunk) => chunk.OfficeSleepLogScreen),
  defineRoute("OfficeDrillLog", "office/drill-log", (chunk) => chunk.OfficeDrillLogScreen),
  defineRoute("ChangePassword", "settings/password", (chunk) => chunk.ChangePasswordScreen),
  defineRoute("OfficeChildren", "office/children", (chunk) => chunk.OfficeChildrenScreen),
  defineRoute("OfficeChild", "office/children/:childId", (chunk) => chunk.OfficeChildScreen),
  defineRoute("OfficeClasses", "office/classes", (chunk) => chunk.OfficeClassesScreen),
  defineRoute("OfficeStaff", "office/staff", (chunk) => chunk.OfficeStaffScreen),
  defineRoute("OfficeFacility", "office/facility", (chunk) => chunk.OfficeFacilityScreen),
  defineRoute("OfficeCalendar", "office/calendar", (chunk) => chunk.OfficeCalendarScreen),
  defineRoute("OfficeImport", "office/import", (chunk) => chunk.OfficeImportScreen),
  defineRoute("RoomMeal", "room/:classId/meal", (chunk) => chunk.RoomMealScreen),
  defineRoute("RoomNap", "room/:classId/nap", (chunk) => chunk.RoomNapScreen),
  defineRoute("RoomToileting", "room/:classId/toileting", (chunk) => chunk.RoomToiletingScreen),
  defineRoute("SleepCheck", "room/:classId/sleep-check", (chunk) => chunk.SleepCheckScreen),
  defineRoute("SendAll", "room/:classId/send-all", (chunk) => chunk.SendAllScreen),
];
