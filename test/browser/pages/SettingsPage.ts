import { expect } from "@playwright/test";
import type { Device } from "./Device";

export class SettingsPage {
  constructor(readonly device: Device) {}

  getPushSwitch() {
    return this.device.page.getByRole("switch", { name: "Push notifications" });
  }

  async signOut() {
    await this.device.openTab("Settings");
    await this.device.getButton("Sign out").click();
    await this.device.getSheetButton("Sign out").click();
    await expect(this.device.getButton("Sign in")).toBeVisible();
  }
}
