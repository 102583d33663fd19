import type { Device } from "./Device";

/** Any screen that shows a card for each child in the room. */
export class RoomPage {
  constructor(readonly device: Device) {}

  getOption(childName: string, optionName: string) {
    return this.device.getCard(childName).getByRole("radio", { name: optionName, exact: true });
  }

  /** Starts from the book, and leaves the round unsaved. */
  async startLunch(menu: string) {
    await this.device.getButton("Meal").click();
    await this.device.page.getByRole("radio", { name: "Lunch" }).click();
    await this.device.getField("Today's menu").click();
    await this.device.getField("Today's menu").fill(menu);
  }

  async saveRound() {
    await this.device.getButton(/^Save for \d+ child/).click();
  }

  /** Starts from the book, and returns to it. */
  async startNapForEveryone() {
    await this.device.getButton("Nap").click();
    await this.device.getButton(/^Start nap for \d+ child/).click();
  }
}
