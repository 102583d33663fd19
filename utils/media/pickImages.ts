import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import type { PickedFile } from "./pickDocuments";

export type ImageSource = "camera" | "library";

function getPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? "Photo.jpg",
    mime: mimeType ?? null,
  }));
}

/** Asks for permission, then opens the camera or the library. Resolves to an empty list when the user cancels. */
export async function pickImages(source: ImageSource, maxCount: number): Promise<PickedFile[] | "denied"> {
  if (source === "camera") {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? getPickedFiles(await launchCameraAsync()) : "denied";
  }
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return "denied";
  return getPickedFiles(
    await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }),
  );
}

/** What the user picked while Android had destroyed the app to free memory. Empty on other platforms. */
export async function readPendingImages(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? getPickedFiles(result) : [];
}
