import type { Device } from "./Device";

export class PasswordPage {
  constructor(readonly device: Device) {}

  private async enterNewPassword(password: string) {
    await this.device.getField("New password").fill(password);
    await this.device.getField("New password again").fill(password);
  }

  async replaceIssuedPassword(password: string) {
    await this.enterNewPassword(password);
    await this.device.getButton("Set password").click();
  }

  async changePassword(currentPassword: string, password: string) {
    await this.device.getField("Current password").fill(currentPassword);
    await this.enterNewPassword(password);
    await this.device.getButton("Save password").click();
  }
}
