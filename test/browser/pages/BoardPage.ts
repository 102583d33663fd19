import type { Device } from "./Device";

export class BoardPage {
  constructor(readonly device: Device) {}

  getPosts() {
    return this.device.page.getByRole("article");
  }

  getPost(text: string) {
    return this.getPosts().filter({ has: this.device.page.getByText(text, { exact: true }) });
  }

  getPostButton(text: string, name: string) {
    return this.getPost(text).getByRole("button", { name, exact: true });
  }

  /** On a phone. A wide window shows the composer beside the feed. */
  async openComposer() {
    await this.device.openTab("Board");
    await this.device.getButton("New post").click();
  }

  async publishPost(text: string, { classNames = [], isHandover = false } = {}) {
    const { page } = this.device;
    await this.device.getField("Message").fill(text);
    for (const name of classNames) await page.getByRole("checkbox", { name }).click();
    if (isHandover) await page.getByRole("switch", { name: "Handover" }).click();
    await this.device.getButton("Post").click();
  }
}
