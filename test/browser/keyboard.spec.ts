import type { Locator } from "@playwright/test";
import { expect, test } from "./fixtures";
import { RollCallPage } from "./pages/RollCallPage";
import { SettingsPage } from "./pages/SettingsPage";
import { TodayPage } from "./pages/TodayPage";

const MAX_TAB_COUNT = 40;

/** Presses Tab until `control` has focus, checks that it shows a focus ring, and presses `key`. */
async function tabToAndPress(control: Locator, key: "Space" | "Enter") {
  const { keyboard } = control.page();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await hasFocus()); tabCount += 1)
    await keyboard.press("Tab");
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS("outline-style", "none");
  await keyboard.press(key);
}

test("a teacher signs in and operates every kind of control by keyboard alone", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { keyboard } = device.page;
  const today = new TodayPage(device);

  await test.step("Enter moves through the sign-in form and submits it", async () => {
    await device.getField("Facility code").waitFor();
    await keyboard.press("Tab");
    for (const text of Object.values(await facility.getCredentials("noor"))) {
      await expect(device.page.locator(":focus")).toHaveValue("");
      await keyboard.insertText(text);
      await keyboard.press("Enter");
    }
    await tabToAndPress(device.getButton("Robins"), "Enter");
  });

  await test.step("Space on a tile stamps the arrival", async () => {
    await tabToAndPress(today.getTile("Amara Okoye"), "Space");
    await expect(today.getTile("Amara Okoye")).toContainText("Present");
  });

  await test.step("Space selects a radio", async () => {
    await tabToAndPress(today.getCount("Present"), "Space");
    await expect(today.getCount("Present")).toBeChecked();
  });

  await test.step("Escape closes a sheet and returns focus to its button", async () => {
    await tabToAndPress(device.getButton(/, change class$/), "Enter");
    await expect(device.page.getByRole("dialog")).toBeVisible();
    await keyboard.press("Escape");
    await expect(device.getButton(/, change class$/)).toBeFocused();
  });

  await test.step("Space ticks a checkbox", async () => {
    const child = new RollCallPage(device).getChild("Amara Okoye");
    await tabToAndPress(device.getButton("Roll call"), "Enter");
    await tabToAndPress(child, "Space");
    await expect(child).toBeChecked();
    await tabToAndPress(device.getButton("Back"), "Enter");
  });

  await test.step("Space opens a tab and flips a switch", async () => {
    const pushSwitch = new SettingsPage(device).getPushSwitch();
    await tabToAndPress(device.getTab("Settings"), "Space");
    await expect(pushSwitch).toBeChecked();
    await tabToAndPress(pushSwitch, "Space");
    await expect(pushSwitch).not.toBeChecked();
  });
});
