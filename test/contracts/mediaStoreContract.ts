import { randomUUID } from "node:crypto";
import type { MediaStore } from "../../services/mediaStore";

function createFileUri(content: string) {
  return `data:application/pdf;base64,${btoa(content)}`;
}

/** The behaviour that the app relies on. Call it from a test file with any provider. */
export function describeMediaStoreContract(name: string, mediaStore: MediaStore) {
  describe(`${name} fulfils the MediaStore contract`, () => {
    let path;

    beforeEach(() => {
      path = `facilities/contract-test/${randomUUID()}.pdf`;
    });

    afterEach(() => mediaStore.remove(path));

    async function downloadFile() {
      const response = await fetch(await mediaStore.getUrl(path));
      if (!response.ok) throw new Error(`Download of path=${path} answered status=${response.status}.`);
      return response.text();
    }

    test("an uploaded file downloads unchanged", async () => {
      await mediaStore.upload(createFileUri("menu"), path, jest.fn());
      expect(await downloadFile()).toBe("menu");
    });

    test("progress rises and ends at 1", async () => {
      const fractions = [];
      await mediaStore.upload(createFileUri("menu"), path, (fraction) => fractions.push(fraction));
      expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
      expect(fractions.at(-1)).toBe(1);
    });

    test("a repeated upload replaces the file", async () => {
      await mediaStore.upload(createFileUri("first"), path, jest.fn());
      await mediaStore.upload(createFileUri("second"), path, jest.fn());
      expect(await downloadFile()).toBe("second");
    });

    test("a removed file no longer downloads", async () => {
      await mediaStore.upload(createFileUri("menu"), path, jest.fn());
      await mediaStore.remove(path);
      await expect(downloadFile()).rejects.toThrow();
    });

    test("removing a missing file succeeds", async () => {
      await expect(mediaStore.remove(path)).resolves.toBeUndefined();
    });
  });
}
