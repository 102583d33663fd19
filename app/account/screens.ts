export { ChangePasswordScreen } from "./ChangePasswordScreen";
