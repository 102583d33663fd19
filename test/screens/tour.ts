import { expect, type Page } from "@playwright/test";
import type { Device } from "../browser/pages/Device";

const LOADING_TEXT_PATTERN = /^Loading.*…$|has not loaded yet/;

export interface TourContext {
  device: Device;
  isTablet: boolean;
  /** Hands the current screen to the caller, which captures or audits it. `name` is a valid file name. */
  inspectScreen(name: string): Promise<void>;
}

/** Creates a facility, signs in once, and reaches each of its screens by pressing controls. */
export type Tour = (context: TourContext) => Promise<void>;

/** Resolves once data and images have loaded and lists have measured their rows. */
export async function waitForStableScreen(page: Page) {
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await expect(page.getByText(LOADING_TEXT_PATTERN).filter({ visible: true })).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  await waitForNextPaint(page);
}

export async function waitForNextPaint(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Runs `callback` in the dark theme and then in the light one, which stays active. */
export async function runInEachTheme(page: Page, callback: (theme: string) => Promise<unknown>) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForNextPaint(page);
    await callback(colorScheme);
  }
}

/** Presses the button that opens a screen, inspects that screen and goes back. */
export async function visitScreen(context: TourContext, buttonName: string | RegExp, name: string) {
  await openScreen(context, buttonName, name);
  await goBack(context);
}

/** Presses the button that opens a screen, and inspects that screen. */
export async function openScreen(
  { device, inspectScreen }: TourContext,
  buttonName: string | RegExp,
  name: string,
) {
  await device.getButton(buttonName).first().click();
  await inspectScreen(name);
}

/** Presses the button that opens a sheet, inspects that sheet and closes it. */
export async function visitSheet(context: TourContext, buttonName: string | RegExp, name: string) {
  await openScreen(context, buttonName, name);
  await context.device.getSheetButton("Close").click();
}

export async function goBack({ device }: TourContext) {
  await device.getButton("Back").click();
}
