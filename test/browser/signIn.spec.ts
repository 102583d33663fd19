import { expect, test } from "./fixtures";
import { TodayPage } from "./pages/TodayPage";

test("sign-in tells a wrong password from a disabled account", async ({ facility, openDevice }) => {
  const device = await openDevice();

  await device.submitCredentials({ ...(await facility.getCredentials("noor")), password: "wrong" });
  await expect(device.getText("ID or password incorrect")).toBeVisible();

  await device.submitCredentials(await facility.getCredentials("dora"));
  await expect(device.getText("Account disabled — contact your facility")).toBeVisible();
});

test("a reload and Back keep the class and the screen", async ({ facility, openDevice }) => {
  const device = await openDevice();
  await device.signIn(facility, "maria", "Wrens");
  const today = new TodayPage(device);
  await today.openDetail("Zuri Okoye");
  await expect(device.page).toHaveURL(/attendance/);

  await device.page.reload();
  await expect(device.page.getByRole("heading", { name: "Zuri Okoye" })).toBeVisible();

  await device.page.goBack();
  await expect(today.getTile("Zuri Okoye")).toBeVisible();
});
