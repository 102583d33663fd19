import { selectionAsync } from "expo-haptics";

export function playHapticTick(): void {
  // Feedback is optional: a device without a vibrator rejects the call.
  selectionAsync().catch(() => undefined);
}
