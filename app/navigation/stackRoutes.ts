import type { ComponentType } from "react";
import { createLazyScreen } from "./lazyScreen";
import type { StackParamList, StackScreenProps } from "./routeTypes";

function defineRoute<TName extends keyof StackParamList>(
  name: TName,
  path: string,
  importScreen: () => Promise<ComponentType<StackScreenProps<TName>>>,
) {
  // The signature has checked the screen's props against its name, so the list can drop them.
  return { name, path, component: createLazyScreen(importScreen) as ComponentType<object> };
}

/** Every screen above the tabs, with its address in a browser. */
export const STACK_ROUTES = [
  defineRoute(
    "AttendanceDetail",
    "attendance/:classId/:date/:childId",
    async () => (await import("../attendance/screens")).AttendanceDetailScreen,
  ),
  defineRoute(
    "SafetyCard",
    "safety/:childId",
    async () => (await import("../safety/screens")).SafetyCardScreen,
  ),
  defineRoute(
    "RollCall",
    "roll-call/:classId",
    async () => (await import("../safety/screens")).RollCallScreen,
  ),
  defineRoute(
    "PostCompose",
    "board/compose",
    async () => (await import("../board/screens")).PostComposeScreen,
  ),
  defineRoute(
    "ChildDayEntry",
    "book/:classId/:date/:childId",
    async () => (await import("../book/screens")).ChildDayEntryScreen,
  ),
  defineRoute(
    "NoticeCompose",
    "notices/:noticeId/compose",
    async () => (await import("../notices/screens")).NoticeComposeScreen,
  ),
  defineRoute(
    "NoticeDetail",
    "notices/:noticeId",
    async () => (await import("../notices/screens")).NoticeDetailScreen,
  ),
  defineRoute(
    "NoticeReadStatus",
    "notices/:noticeId/read-status",
    async () => (await import("../notices/screens")).NoticeReadStatusScreen,
  ),
  defineRoute(
    "OfficeOverview",
    "office/overview",
    async () => (await import("../overview/screens")).OfficeOverviewScreen,
  ),
  defineRoute(
    "OfficeRegister",
    "office/register",
    async () => (await import("../reports/screens")).OfficeRegisterScreen,
  ),
  defineRoute(
    "OfficeNotebook",
    "office/notebook",
    async () => (await import("../reports/screens")).OfficeNotebookScreen,
  ),
  defineRoute(
    "OfficeSleepLog",
    "office/sleep-log",
    async () => (await import("../reports/screens")).OfficeSleepLogScreen,
  ),
  defineRoute(
    "OfficeDrillLog",
    "office/drill-log",
    async () => (await import("../reports/screens")).OfficeDrillLogScreen,
  ),
  defineRoute(
    "ChangePassword",
    "settings/password",
    async () => (await import("../account/screens")).ChangePasswordScreen,
  ),
  defineRoute(
    "OfficeChildren",
    "office/children",
    async () => (await import("../office/screens")).OfficeChildrenScreen,
  ),
  defineRoute(
    "OfficeChild",
    "office/children/:childId",
    async () => (await import("../office/screens")).OfficeChildScreen,
  ),
  defineRoute(
    "OfficeClasses",
    "office/classes",
    async () => (await import("../office/screens")).OfficeClassesScreen,
  ),
  defineRoute(
    "OfficeStaff",
    "office/staff",
    async () => (await import("../office/screens")).OfficeStaffScreen,
  ),
  defineRoute(
    "OfficeFacility",
    "office/facility",
    async () => (await import("../office/screens")).OfficeFacilityScreen,
  ),
  defineRoute(
    "OfficeCalendar",
    "office/calendar",
    async () => (await import("../office/screens")).OfficeCalendarScreen,
  ),
  defineRoute(
    "OfficeImport",
    "office/import",
    async () => (await import("../roster/screens")).OfficeImportScreen,
  ),
  defineRoute("RoomMeal", "room/:classId/meal", async () => (await import("../room/screens")).RoomMealScreen),
  defineRoute("RoomNap", "room/:classId/nap", async () => (await import("../room/screens")).RoomNapScreen),
  defineRoute(
    "RoomToileting",
    "room/:classId/toileting",
    async () => (await import("../room/screens")).RoomToiletingScreen,
  ),
  defineRoute(
    "SleepCheck",
    "room/:classId/sleep-check",
    async () => (await import("../sleep/screens")).SleepCheckScreen,
  ),
  defineRoute(
    "SendAll",
    "room/:classId/send-all",
    async () => (await import("../room/screens")).SendAllScreen,
  ),
];
