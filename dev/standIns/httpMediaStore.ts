import type { MediaStore } from "../../services/mediaStore";
import { getFunctionUrl } from "../emulatorSettings";

/** Keeps files behind the `devMedia` function, so that every browser window sees the same ones. */
export function createHttpMediaStore(host?: string): MediaStore {
  const getFileUrl = (path: string) => `${getFunctionUrl("devMedia", host)}?path=${encodeURIComponent(path)}`;

  async function sendRequest(path: string, init: RequestInit): Promise<void> {
    const response = await fetch(getFileUrl(path), init);
    if (!response.ok) throw new Error(`devMedia answered status=${response.status} for path=${path}.`);
  }

  return {
    async upload(localUri, path, onProgress) {
      onProgress(0);
      const body = await (await fetch(localUri)).arrayBuffer();
      onProgress(0.5);
      await sendRequest(path, {
        method: "PUT",
        body,
        headers: { "Content-Type": "application/octet-stream" },
      });
      onProgress(1);
    },
    getUrl: (path) => Promise.resolve(getFileUrl(path)),
    remove: (path) => sendRequest(path, { method: "DELETE" }),
  };
}
