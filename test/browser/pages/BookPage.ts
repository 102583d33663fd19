import type { TestFacility } from "../../support/testFacility";
import type { Device } from "./Device";

/** The communication book's list and the child's entry. */
export class BookPage {
  constructor(readonly device: Device) {}

  static async signInAndOpen(device: Device, facility: TestFacility, loginId = "noor") {
    await device.signIn(facility, loginId);
    await device.openTab("Book");
    return new BookPage(device);
  }

  getRow(childName: string) {
    return this.device.getButton(new RegExp(`^Entry for ${childName}(,|$)`));
  }

  getNoteField() {
    return this.device.getField("Daily note");
  }

  async openEntry(childName: string) {
    await this.getRow(childName).click();
  }

  /** Opens a row's sheet, fills its text fields by label and saves. */
  async addRow(buttonName: string, textByLabel: Record<string, string> = {}) {
    await this.device.getButton(buttonName).click();
    for (const [label, text] of Object.entries(textByLabel)) await this.device.getField(label).fill(text);
    await this.device.getSheetButton("Save").click();
  }

  async addMeal(item: string) {
    await this.addRow("Add meal", { "What was served": item });
  }

  async setMealAmount(item: string, amount: string) {
    await this.device.page.getByRole("combobox", { name: `Amount eaten of ${item}` }).selectOption(amount);
  }

  async addNap(start: string, end: string) {
    await this.addRow("Add nap", { Start: start, End: end });
  }
}
