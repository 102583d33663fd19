import { test as baseTest, expect } from "@playwright/test";
import { closeClients } from "../support/testClient";
import { createTestFacility, type TestFacility } from "../support/testFacility";
import { Device } from "./pages/Device";
import { trackFirestoreChannels } from "./trackFirestoreChannels";

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

interface Fixtures {
  /** The default test facility. For another roster, call `createTestFacility` in the test. */
  facility: TestFacility;
  /** Opens the app, signed out, in a browser context of its own. Takes Playwright's context options. */
  openDevice(options?: object): Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  facility: async ({}, provide) => provide(await createTestFacility()),

  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    const channelTerminators = [];
    const pageErrors = [];
    await provide(async (options = {}) => {
      // The device's zone differs from every test facility's, so any use of local time shows.
      const context = await browser.newContext({ viewport: PHONE, timezoneId: "Asia/Kathmandu", ...options });
      contexts.push(context);
      channelTerminators.push(trackFirestoreChannels(context));
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack));
      await page.goto("/");
      return new Device(page);
    });
    await Promise.all([...contexts.map((context) => context.close()), closeClients()]);
    await Promise.all(channelTerminators.map((terminateChannels) => terminateChannels()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
