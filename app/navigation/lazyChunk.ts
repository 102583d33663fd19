// Everything that Today's tiles do not need. It is one chunk, because Metro loads at start whatever two chunks share.
export { ChangePasswordScreen } from "../account/ChangePasswordScreen";
export { FirstPasswordScreen } from "../account/FirstPasswordScreen";
export { SignInScreen } from "../account/SignInScreen";
export { AttendanceDetailScreen } from "../attendance/AttendanceDetailScreen";
export { TodayBanners } from "../attendance/TodayBanners";
export { BackgroundTasks } from "../BackgroundTasks";
export * from "../board/screens";
export * from "../book/screens";
export * from "../notices/screens";
export * from "../office/screens";
export * from "../overview/screens";
export * from "../reports/screens";
export * from "../room/screens";
export * from "../roster/screens";
export * from "../safety/screens";
export * from "../settings/screens";
export * from "../sleep/screens";
export { TabDataListener } from "./TabDataListener";
