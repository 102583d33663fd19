import { expect, type Page } from "@playwright/test";
import { EMULATOR_PORTS } from "../../../dev/emulatorSettings";
import { FAULT_KEYS } from "../../../dev/standIns/faults";
import type { TestFacility } from "../../support/testFacility";

const BACKEND_URL_PATTERN = new RegExp(`:(${Object.values(EMULATOR_PORTS).join("|")})/`);

/** What every screen shares: sign-in, tabs, sheets and the network. */
export class Device {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string | RegExp) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getCard(name: string | RegExp) {
    return this.page.getByRole("group", { name, exact: true });
  }

  getSheetButton(name: string | RegExp) {
    return this.page.getByRole("dialog").getByRole("button", { name, exact: true });
  }

  getTab(name: string) {
    return this.page.getByRole("tab", { name });
  }

  async openTab(name: string) {
    await this.getTab(name).click();
  }

  async submitCredentials({ facilityCode, loginId, password }) {
    await this.getField("Facility code").fill(facilityCode);
    await this.getField("Login ID").fill(loginId);
    await this.getField("Password").fill(password);
    await this.getButton("Sign in").click();
  }

  /** Pass a null `className` when no class picker is expected. */
  async signIn(facility: TestFacility, loginId = "noor", className: string | null = "Robins") {
    await this.submitCredentials(await facility.getCredentials(loginId));
    if (className) await this.getButton(className).click();
    await expect(this.getTab("Today")).toBeVisible();
  }

  /** Turns the device's network off or on. While it is off, the page cannot reload. */
  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Wi-Fi with no internet: new requests to the backend fail, and the page can still reload. */
  async blockBackend() {
    await this.page.context().route(BACKEND_URL_PATTERN, (route) => route.abort());
  }

  async unblockBackend() {
    await this.page.context().unroute(BACKEND_URL_PATTERN);
  }

  async setFault(fault: keyof typeof FAULT_KEYS, isActive: boolean) {
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [FAULT_KEYS[fault], String(isActive)],
    );
  }

  /** Counts every press on the page from now on. Returns a function that reads the count. `fill` is not a tap. */
  async startTapCount() {
    const counter = await this.page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      document.addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
      return state;
    });
    return () => counter.evaluate((state) => state.tapCount);
  }

  /** The number of actions in device storage that the server does not hold yet. */
  countUnsyncedActions() {
    return this.page.evaluate(
      () =>
        Object.entries(localStorage).filter(
          ([key, value]) => key.startsWith("plumlet:queue:") && JSON.parse(value).sync.status !== "committed",
        ).length,
    );
  }
}
