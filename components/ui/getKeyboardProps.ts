import type { Role } from "react-native";

/** iOS and Android press a focused control from a hardware keyboard whatever its role. */
export function getKeyboardProps(_role: Role): object {
  return {};
}
