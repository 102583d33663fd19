export { OfficeCalendarScreen } from "./OfficeCalendarScreen";
export { OfficeChildrenScreen } from "./OfficeChildrenScreen";
export { OfficeChildScreen } from "./OfficeChildScreen";
export { OfficeClassesScreen } from "./OfficeClassesScreen";
export { OfficeFacilityScreen } from "./OfficeFacilityScreen";
export { OfficeScreen } from "./OfficeScreen";
export { OfficeStaffScreen } from "./OfficeStaffScreen";
