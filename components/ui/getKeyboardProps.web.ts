import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== " ") return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** React Native for Web maps Space to a press only for buttons. Radios, checkboxes, switches and tabs need it too. */
export function getKeyboardProps(role: Role): object {
  return role === "button" ? {} : { onKeyDown: pressOnSpace };
}
