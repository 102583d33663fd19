export { OfficeOverviewScreen } from "./OfficeOverviewScreen";
