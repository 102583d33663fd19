export { SleepCheckScreen } from "./SleepCheckScreen";
