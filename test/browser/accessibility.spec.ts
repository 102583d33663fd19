import type { Page } from "@playwright/test";
import { listAxeViolations } from "../screens/audits/axeAudit";
import { listOverflowAtDoubleTextSize } from "../screens/audits/largeTextAudit";
import { TOURS } from "../screens/catalogue";
import { runInEachTheme, waitForStableScreen } from "../screens/tour";
import { expect, TABLET, test } from "./fixtures";

async function auditThemes(page: Page, screenName: string) {
  await waitForStableScreen(page);
  await runInEachTheme(page, async (theme) => {
    expect.soft(await listAxeViolations(page), `${screenName} in the ${theme} theme`).toEqual([]);
  });
}

async function auditThemesAndLargeText(page: Page, screenName: string) {
  await auditThemes(page, screenName);
  expect.soft(await listOverflowAtDoubleTextSize(page), `${screenName} at 200 % text size`).toEqual([]);
}

test.slow();

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`every screen of the ${tourName} tour meets WCAG 2.1 AA`, async ({ openDevice }) => {
    const device = await openDevice();

    await runTour({
      device,
      isTablet: false,
      inspectScreen: (name) => auditThemesAndLargeText(device.page, name),
    });
  });
}

// Large text is audited on a phone only: the tablet's register sizes its cells by `fontScale`, always 1 in a browser.
test("the side rail, split views and register grid of a tablet meet WCAG 2.1 AA", async ({ openDevice }) => {
  const device = await openDevice({ viewport: TABLET });

  await TOURS["long-names"]({
    device,
    isTablet: true,
    inspectScreen: (name) => auditThemes(device.page, name),
  });
});
