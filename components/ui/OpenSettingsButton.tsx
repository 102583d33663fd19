import { Linking, Platform } from "react-native";
import { Button } from "./Button";

/** Opens the app's page in the system settings. A web page cannot open the browser's, so there it draws nothing. */
export function OpenSettingsButton() {
  if (Platform.OS === "web") return null;
  return <Button variant="secondary" label="Open settings" onPress={() => Linking.openSettings()} />;
}
