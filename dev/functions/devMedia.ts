import { createHash } from "node:crypto";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { onRequest } from "firebase-functions/https";

// The emulator runs functions with dev/functions as the working directory.
const MEDIA_DIRECTORY = path.resolve("../.data/media");

/** GET, PUT and DELETE of the file named by the `path` query parameter. */
export const devMedia = onRequest({ cors: true }, async (request, response) => {
  const mediaPath = String(request.query.path);
  // Hashing keeps any media path inside the directory.
  const filePath = path.join(MEDIA_DIRECTORY, createHash("sha256").update(mediaPath).digest("hex"));
  if (request.method === "PUT") {
    await mkdir(MEDIA_DIRECTORY, { recursive: true });
    await writeFile(filePath, request.rawBody);
    response.sendStatus(204);
  } else if (request.method === "DELETE") {
    await rm(filePath, { force: true });
    response.sendStatus(204);
  } else {
    await readFile(filePath).then(
      (bytes) => response.type(path.extname(mediaPath)).send(bytes),
      () => response.sendStatus(404),
    );
  }
});
