import Papa from "papaparse";
import type { Device } from "./Device";
import { captureDownload, capturePrintedPage } from "./exports";

/** The register, the notebook and the two logs. */
export class ReportPage {
  constructor(readonly device: Device) {}

  getRegisterRow(childName: string) {
    return this.device.page.getByRole("button", { name: `${childName}, ` });
  }

  /** Starts on any tab, signed in as an admin. */
  async openFromOffice(cardName: string) {
    await this.device.openTab("Office");
    await this.device.getButton(new RegExp(`^${cardName}`)).click();
  }

  async chooseDates(from: string, to: string) {
    await this.device.getButton(/, choose dates$/).click();
    await this.device.page.getByLabel("First day").fill(from);
    await this.device.page.getByLabel("Last day").fill(to);
    await this.device.getSheetButton("Show these days").click();
  }

  async chooseClass(className: string) {
    await this.device.getButton(/, choose a class/).click();
    await this.device.page.getByRole("radio", { name: className, exact: true }).click();
  }

  async openExportSheet() {
    await this.device.getButton("Print or export").click();
  }

  /** Returns an object for each line, keyed by the headings. */
  async downloadCsv() {
    const { text } = await captureDownload(this.device.getButton("Save as CSV for Excel"));
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }

  openPrintedPage() {
    return capturePrintedPage(this.device.getButton("Print or save as PDF"));
  }
}
