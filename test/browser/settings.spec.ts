import { replayAction } from "../../lib/queue/replayAction";
import { buildPublishAction } from "../builders/board";
import { createSignedInClient } from "../support/testClient";
import { expect, test } from "./fixtures";
import { BoardPage } from "./pages/BoardPage";
import { SettingsPage } from "./pages/SettingsPage";
import { TodayPage } from "./pages/TodayPage";

async function hasPushToken(facility) {
  return (await facility.readDocument(`staff/${facility.getUid("noor")}`)).pushToken !== null;
}

test("a push shows a toast that opens its post", async ({ facility, openDevice }) => {
  const device = await openDevice();
  await device.signIn(facility);
  await expect.poll(() => hasPushToken(facility)).toBe(true);

  const sam = await createSignedInClient(facility, "sam");
  await replayAction(sam, buildPublishAction(sam.uid, { text: "Lunch is late." }));

  await expect(device.getText("Post from Sam Pereira: Lunch is late.")).toBeVisible();
  await device.getButton("Open").click();
  await expect(new BoardPage(device).getPost("Lunch is late.")).toBeVisible();
});

test("push shows a hint while it is denied, and turns on and off once it is allowed", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const pushSwitch = new SettingsPage(device).getPushSwitch();
  const hint = device.getText(/^Notifications are not allowed for Plumlet/);
  await device.setFault("pushDenied", true);
  await device.signIn(facility);
  await device.openTab("Settings");
  await expect(hint).toBeVisible();
  await expect(pushSwitch).not.toBeChecked();

  await device.setFault("pushDenied", false);
  await pushSwitch.click();
  await expect.poll(() => hasPushToken(facility)).toBe(true);
  await expect(hint).toBeHidden();

  await pushSwitch.click();
  await expect(device.getText("Off on this device")).toBeVisible();
  expect(await hasPushToken(facility)).toBe(false);
});

test("an offline sign-out keeps the queue, and releases the push token on reconnect", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(facility);
  await device.openTab("Settings");
  await expect(device.getText("On for posts addressed to you")).toBeVisible();
  await device.blockBackend();
  await device.openTab("Today");
  await new TodayPage(device).getTile("Amara Okoye").click();

  await new SettingsPage(device).signOut();
  await expect(device.getText(/^1 unsynced change will stay on this device/)).toBeVisible();
  expect(await hasPushToken(facility)).toBe(true);

  await device.unblockBackend();
  await expect.poll(() => hasPushToken(facility)).toBe(false);
  expect(await device.countUnsyncedActions()).toBe(1);
});
