import type { TestFacility } from "../../support/testFacility";
import type { Device } from "./Device";

/** The Notices tab and the screens that it leads to. */
export class NoticesPage {
  constructor(readonly device: Device) {}

  async openAs(facility: TestFacility, loginId: string) {
    await this.device.signIn(facility, loginId);
    await this.device.openTab("Notices");
  }

  getCard(title: string) {
    return this.device.page.getByRole("button").filter({ has: this.device.getText(title) });
  }

  getAudienceChip(name: string) {
    return this.device.page.getByRole("checkbox", { name, exact: true });
  }

  async startDraft({ title, body, category = "Letter" }) {
    await this.device.getButton("New").click();
    await this.device.page.getByRole("radio", { name: category }).click();
    await this.device.getField("Title").fill(title);
    await this.device.getField("Body").fill(body);
  }

  async openReadStatus(title: string) {
    await this.getCard(title).click();
    await this.device.getButton("Read status").click();
  }
}
