export { OfficeDrillLogScreen } from "./OfficeDrillLogScreen";
export { OfficeNotebookScreen } from "./OfficeNotebookScreen";
export { OfficeRegisterScreen } from "./OfficeRegisterScreen";
export { OfficeSleepLogScreen } from "./OfficeSleepLogScreen";
