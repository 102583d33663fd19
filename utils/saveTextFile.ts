import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { TextFile } from "./textFile";

/** Opens the share sheet, from which the user saves or sends the file. Cancelling it is not an error. */
export async function saveTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  // On Android the receiving app can read the file after the sheet closes, so it is deleted by the next export.
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
