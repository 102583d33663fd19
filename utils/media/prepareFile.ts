import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getReducedDimensions, type MimeType } from "../../domain/media/mediaFile";
import { readFileSize } from "./localFiles";

const JPEG_QUALITY = 0.8;

/** Always encodes the pixels anew, which applies the rotation tag and drops all metadata, location included. */
async function resizeImage(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // A picker can report the dimensions from before rotation, so they are read from the decoded image.
    const original = await context.renderAsync();
    const dimensions = getReducedDimensions(original);
    const image = dimensions ? await context.resize(dimensions).renderAsync() : original;
    const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
    original.release();
    if (image !== original) image.release();
    return result.uri;
  } finally {
    context.release();
  }
}

/** Returns the file to upload for the picked file at `uri`: a PDF as it is, an image resized and encoded as `mime`. */
export async function prepareFile(uri: string, mime: MimeType): Promise<{ uri: string; size: number }> {
  const format = mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const preparedUri = mime === "application/pdf" ? uri : await resizeImage(uri, format);
  return { uri: preparedUri, size: await readFileSize(preparedUri) };
}
