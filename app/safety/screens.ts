export { RollCallScreen } from "./RollCallScreen";
export { SafetyCardScreen } from "./SafetyCardScreen";
