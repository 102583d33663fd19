export { OfficeImportScreen } from "./OfficeImportScreen";
