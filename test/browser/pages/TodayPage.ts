import { expect } from "@playwright/test";
import type { Device } from "./Device";

export class TodayPage {
  constructor(readonly device: Device) {}

  getTile(childName: string) {
    return this.device.getButton(new RegExp(`^${childName}, `));
  }

  getCount(label: string) {
    return this.device.page.getByRole("radio", { name: new RegExp(`^\\d+ ${label}$`) });
  }

  async openDetail(childName: string) {
    await this.device.getButton(`Details for ${childName}`).click();
  }

  /** A tile ignores taps for a second after it changes, so this taps until the confirmation opens. */
  async openDepartureSheet(childName: string) {
    await expect(this.getTile(childName)).toContainText("Present");
    await expect(async () => {
      await this.getTile(childName).click();
      await expect(this.device.getButton("Confirm departure")).toBeVisible({ timeout: 1_000 });
    }).toPass();
  }

  async stampDeparture(childName: string) {
    await this.openDepartureSheet(childName);
    await this.device.getButton("Confirm departure").click();
  }
}
