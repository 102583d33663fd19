import { expect, test } from "@playwright/test";
import { serveDirectory } from "../run/webBuild";

let server;

test.beforeEach(async ({ page }) => {
  server = await serveDirectory("dist", 0);
  await page.goto(`http://127.0.0.1:${server.address().port}/today`);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
});

test.afterEach(() => server.close());

test("the built app opens with no network", async ({ page, context }) => {
  server.close().closeAllConnections();
  await context.setOffline(true);

  await page.reload();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("the built app can be installed", async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
  // Playwright's contexts are incognito, which by itself prevents installation.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});
