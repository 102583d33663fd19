import type { Device } from "./Device";

/** The photo and attachment boxes of whichever screen is open. */
export class MediaFieldPage {
  constructor(readonly device: Device) {}

  /** Each of `files` is `{ name, mimeType, buffer }`. */
  async addFiles(source: "camera" | "library" | "files", ...files) {
    const fileChooser = this.device.page.waitForEvent("filechooser");
    await this.device.getButton(`Add from ${source}`).click();
    await (await fileChooser).setFiles(files);
  }

  /** Draws a JPEG whose left half is red and whose right half is blue. */
  async buildPhoto(name = "photo.jpg", width = 800, height = 600) {
    const dataUrl = await this.device.page.evaluate(
      (size) => {
        const canvas = Object.assign(document.createElement("canvas"), size);
        const context = canvas.getContext("2d");
        context.fillStyle = "blue";
        context.fillRect(0, 0, size.width, size.height);
        context.fillStyle = "red";
        context.fillRect(0, 0, size.width / 2, size.height);
        return canvas.toDataURL("image/jpeg");
      },
      { width, height },
    );
    return { name, mimeType: "image/jpeg", buffer: Buffer.from(dataUrl.split(",")[1], "base64") };
  }

  getRetryButton(name: string) {
    return this.device.getButton(`Retry uploading ${name}`);
  }

  /** A file that has uploaded. One that is stored by its path alone is named "photo 1", "photo 2" and so on. */
  getStoredFile(name: string) {
    return this.device.getButton(`Open ${name}`);
  }

  async removeFile(name: string) {
    await this.device.getButton(`Remove ${name}`).click();
    await this.device.getSheetButton("Remove").click();
  }
}
