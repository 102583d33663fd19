import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

/** Hands the PDF at `url` to the system's viewer, or to a new tab in a browser. */
export async function openPdf(url: string): Promise<void> {
  // Another app can read a file in this app's sandbox only through the share sheet.
  if (url.startsWith("file:")) await shareAsync(url, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  else await Linking.openURL(url);
}
