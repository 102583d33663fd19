import { expect } from "@playwright/test";
import type { Device } from "./Device";

export class OfficePage {
  constructor(readonly device: Device) {}

  /** Starts from any tab. */
  async openCard(title: string) {
    await this.device.openTab("Office");
    await this.device.getButton(new RegExp(`^${title}, `)).click();
  }

  async goBack() {
    await this.device.getButton("Back").click();
  }

  getPerson(name: string) {
    return this.device.getButton(new RegExp(`^${name}, `));
  }

  getChoice(role: "radio" | "checkbox", name: string | RegExp) {
    return this.device.page.getByRole(role, { name, exact: true });
  }

  getSearchField(name: string) {
    return this.device.page.getByRole("searchbox", { name });
  }

  getDateField(label: string) {
    return this.device.page.getByLabel(label, { exact: true });
  }

  /** `person` is a row of the child form, such as "guardian 1". */
  getPersonField(person: string, label: string) {
    return this.device.getCard(person).getByRole("textbox", { name: label });
  }

  async submitSheet(buttonName: string) {
    await this.device.getSheetButton(buttonName).click();
    await expect(this.device.page.getByRole("dialog")).toBeHidden();
  }

  /** The first press asks, and the second confirms. */
  async runSheetAction(buttonName: string) {
    await this.device.getSheetButton(buttonName).click();
    await expect(this.device.getSheetButton("Cancel")).toBeVisible();
    await this.submitSheet(buttonName);
  }

  async addClass(name: string) {
    await this.device.getButton("Add class").click();
    await this.device.getField("Class name").fill(name);
    await this.submitSheet("Save class");
  }

  async startNewChild(name: string, className: string) {
    await this.device.getButton("Add child").click();
    await this.device.getField("Child’s name").fill(name);
    await this.getChoice("radio", className).click();
  }

  async addFirstGuardian(name: string, phone: string) {
    await this.device.getButton("Add guardian").click();
    await this.getPersonField("guardian 1", "Name").fill(name);
    await this.getPersonField("guardian 1", "Phone").fill(phone);
  }

  async saveChild() {
    await this.device.getButton("Save child").click();
    await expect(this.device.getButton("Add child")).toBeVisible();
  }

  async issueAccount(name: string, loginId: string, className: string) {
    await this.device.getButton("Add account").click();
    await this.device.getField("Name").fill(name);
    await this.device.getField("Login ID").fill(loginId);
    await this.getChoice("checkbox", className).click();
    await this.submitSheet("Issue account");
  }

  readTemporaryPassword() {
    return this.device.getText(/^\w{4}-\w{4}-\w{4}$/).innerText();
  }
}
