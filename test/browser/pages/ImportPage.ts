import { expect } from "@playwright/test";
import type { Device } from "./Device";

const ENDPOINT_URL_PATTERN = /\/roster$/;

/** The first request can start a function instance. */
const SERVER_TIMEOUT = { timeout: 30_000 };

export class ImportPage {
  constructor(readonly device: Device) {}

  /** The filter that shows the rows of one status, such as "New" or "Problems". */
  getCount(label: string) {
    return this.device.page.getByRole("radio", { name: new RegExp(`^\\d+ ${label}$`) });
  }

  async openScreen() {
    await this.device.openTab("Office");
    await this.device
      .getButton(/^Import/)
      .first()
      .click();
  }

  async chooseFile(content: string | Uint8Array, name = "roster.csv") {
    const fileChooser = this.device.page.waitForEvent("filechooser");
    const response = this.device.page.waitForResponse(ENDPOINT_URL_PATTERN, SERVER_TIMEOUT);
    await this.device.getButton(/^Choose (a|another) file$/).click();
    await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
    await response;
  }

  async submitAnswer(label: string) {
    await this.device.page.getByRole("radio", { name: label }).click();
    await this.device.getButton("Continue").click();
  }

  /** The server handles the next request, but the app never hears back. */
  async dropNextReply() {
    await this.device.page.route(
      ENDPOINT_URL_PATTERN,
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
  }

  async confirmImport() {
    await this.device.getButton(/^Import \d+ child(ren)?$/).click();
    await expect(this.device.getText("Roster imported")).toBeVisible(SERVER_TIMEOUT);
  }

  /** Starts on any tab, signed in as an admin, and ends on the Office tab. */
  async importRoster(content: string | Uint8Array) {
    await this.openScreen();
    await this.chooseFile(content);
    await this.confirmImport();
    await this.device.getButton("Done").click();
  }
}
