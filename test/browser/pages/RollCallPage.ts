import { expect } from "@playwright/test";
import { getFacilityAttendanceSource } from "../../../lib/attendance/sources";
import { getActiveChildrenSource } from "../../../lib/office/sources";
import { getFacilityContactsSource } from "../../../lib/safety/sources";
import type { Device } from "./Device";

export class RollCallPage {
  constructor(readonly device: Device) {}

  getChild(childName: string) {
    return this.device.page.getByRole("checkbox", { name: new RegExp(`^${childName}, `) });
  }

  async openFromToday() {
    await this.device.getButton("Roll call").click();
  }

  async selectPill(name: string | RegExp) {
    await this.device.page.getByRole("radio", { name }).click();
  }

  async finishRollCall(occasion: string) {
    await this.device.getButton("Finish roll call").click();
    await this.selectPill(occasion);
    await this.device.getSheetButton(/^(Save to the drill log|Finish with \d+ missing)$/).click();
  }

  /** Resolves once device storage holds the whole facility's attendance, children and guardians. */
  async waitForFacilityCache(today: string) {
    const sources = [
      getFacilityAttendanceSource(today),
      getActiveChildrenSource(),
      getFacilityContactsSource(),
    ];
    await expect
      .poll(() => this.device.page.evaluate(() => Object.keys(localStorage)))
      .toEqual(expect.arrayContaining(sources.map(({ key }) => expect.stringContaining(key))));
  }

  countCachedFaces() {
    return this.device.page.evaluate(async () => (await (await caches.open("plumlet-faces")).keys()).length);
  }
}
