export { AttendanceDetailScreen } from "./AttendanceDetailScreen";
