import { MESSAGES } from "../../constants/messages";
import { addDays } from "../../domain/time/zonedTime";
import { TEST_PASSWORD } from "../support/testFacility";
import { expect, PHONE, TABLET, test } from "./fixtures";
import { MediaFieldPage } from "./pages/MediaFieldPage";
import { OfficePage } from "./pages/OfficePage";
import { PasswordPage } from "./pages/PasswordPage";
import { SettingsPage } from "./pages/SettingsPage";
import { TodayPage } from "./pages/TodayPage";

const OWN_PASSWORD = "plum tree shade";

async function openOfficeCard({ facility, openDevice }, title, viewport = PHONE) {
  const device = await openDevice({ viewport });
  await device.signIn(facility, "maria");
  const office = new OfficePage(device);
  await office.openCard(title);
  return { device, office };
}

test("a new child is saved with a photo, a sibling's guardian, a schedule and safety details", async ({
  facility,
  openDevice,
}) => {
  const { device, office } = await openOfficeCard({ facility, openDevice }, "Children", TABLET);
  const media = new MediaFieldPage(device);

  await office.startNewChild("Yui Ito", "Wrens");
  await office.getDateField("Birth date").fill("2025-03-09");
  await media.addFiles("library", await media.buildPhoto());
  await expect(media.getStoredFile("photo 1")).toBeVisible();
  await office.getSearchField("Search for a sibling").fill("ben");
  await device.getButton(/^Ben Ito/).click();
  await expect(device.getText("Shared with Ben Ito.")).toBeVisible();
  await device.getField("Arrival").fill("830");
  await device.getField("Pick-up").fill("5 pm");
  await device.page.getByRole("switch", { name: "Same times every day" }).click();
  await device.getField("Tue pick-up").fill("12.30");
  await device.getField("Allergies").fill("Peanuts");
  await device.getButton("Add person who must not collect").click();
  await office.getPersonField("person who must not collect 1", "Name").fill("Karl Moss");
  await office.saveChild();

  const child = (await facility.listDocuments("children")).find(({ name }) => name === "Yui Ito");
  expect(child).toMatchObject({
    classId: "wrens",
    birthDate: "2025-03-09",
    photoPath: expect.stringContaining(`facilities/${facility.id}/children/${child.id}/`),
    guardianIds: [facility.getUid("bo")],
    schedule: expect.arrayContaining([
      { weekday: 1, expectedIn: "08:30", expectedOut: "17:00" },
      { weekday: 2, expectedIn: "08:30", expectedOut: "12:30" },
    ]),
    allergies: "Peanuts",
    doNotRelease: [{ name: "Karl Moss", note: "" }],
  });
});

test("edits to a child survive bad input, Back, a lost connection and another admin's save", async ({
  facility,
  openDevice,
}) => {
  const { device, office } = await openOfficeCard({ facility, openDevice }, "Children");
  await office.getPerson("Ben Ito").click();
  await device.getField("Care notes").fill("Naps with a rabbit");

  await office.getPersonField("guardian 1", "Phone").fill("ask grandma");
  await device.getButton("Save child").click();
  await expect(device.getCard("guardian 1").getByRole("alert")).toContainText("Enter one phone number");
  await office.getPersonField("guardian 1", "Phone").fill("020 7946 0999");

  await office.goBack();
  await office.submitSheet("Keep editing");

  await device.setOffline(true);
  await expect(device.getText("Saving this needs a connection.")).toBeVisible();
  await expect(device.getButton("Save child")).toBeDisabled();
  await device.setOffline(false);

  await facility.mergeDocument("children/ben", { allergies: "Sesame" });
  await expect(device.getText("Changed since you opened this: allergies.")).toBeVisible();
  await office.saveChild();
  expect(await facility.readDocument("children/ben")).toMatchObject({
    careNotes: "Naps with a rabbit",
    allergies: "Sesame",
  });
});

test("several children move to another class at once, keeping today's stamps", async ({
  facility,
  openDevice,
}) => {
  const arrival = { status: "present", arrivedAt: facility.getInstant("08:10") };
  await facility.mergeDocument(`attendance/amara_${facility.today}`, arrival);
  const wrensDevice = await openDevice();
  await wrensDevice.signIn(facility, "wanda", "Wrens");
  const { device, office } = await openOfficeCard({ facility, openDevice }, "Children");

  await device.getButton("Move to another class").click();
  await office.getChoice("checkbox", /^Amara Okoye/).click();
  await office.getChoice("checkbox", /^Ben Ito/).click();
  await device.getButton("Move 2 children").click();
  await office.getChoice("radio", "Wrens").click();
  await office.submitSheet("Move now");

  const wrensToday = new TodayPage(wrensDevice);
  await expect(wrensToday.getCount("Expected")).toHaveAccessibleName("3 Expected");
  await expect(wrensToday.getTile("Amara Okoye")).toContainText("Present 8:10");
});

test("a withdrawn child is listed apart and can be re-enrolled", async ({ facility, openDevice }) => {
  const { device, office } = await openOfficeCard({ facility, openDevice }, "Children");
  await office.getPerson("Ben Ito").click();
  await device.getButton("Withdraw").click();
  await office.submitSheet("Withdraw");
  await expect(device.getText("3 children")).toBeVisible();

  await device.page.getByRole("combobox", { name: "Show" }).selectOption("Withdrawn");
  await office.getPerson("Ben Ito").click();
  await device.getButton("Re-enrol").click();
  await office.submitSheet("Re-enrol");

  await expect(device.getText("Nobody has left")).toBeVisible();
});

test("a planned absence shows on the tile, until the day is closed and nobody is expected", async ({
  facility,
  openDevice,
}) => {
  const teacherDevice = await openDevice();
  await teacherDevice.signIn(facility);
  const today = new TodayPage(teacherDevice);
  const { device, office } = await openOfficeCard({ facility, openDevice }, "Calendar");

  await device.getButton("Add absence").click();
  await office.getSearchField("Search for a child").fill("ben");
  await device.getSheetButton(/^Ben Ito/).click();
  await office.getDateField("First day").fill(facility.today);
  await office.getDateField("Last day").fill(addDays(facility.today, 4));
  await device.getField("Reason").fill("Holiday");
  await office.submitSheet("Save absence");
  await expect(today.getTile("Ben Ito")).toContainText("Holiday");

  await device.getButton("Add closed dates").click();
  await office.getDateField("First day").fill(facility.today);
  await office.submitSheet("Save closed dates");
  await expect(teacherDevice.getText("Maple Lane Daycare is closed today.")).toBeVisible();
  await expect(today.getCount("Expected")).toHaveAccessibleName("0 Expected");
});

test("disabling an account signs its open device out", async ({ facility, openDevice }) => {
  const teacherDevice = await openDevice();
  await teacherDevice.signIn(facility);
  const { office } = await openOfficeCard({ facility, openDevice }, "Staff");

  await office.getPerson("Noor Haddad").click();
  await office.runSheetAction("Disable account");

  await expect(teacherDevice.getText(MESSAGES.accountDisabled)).toBeVisible();
});

test("a password reset signs the open device out, and the temporary password must be replaced", async ({
  facility,
  openDevice,
}) => {
  const teacherDevice = await openDevice();
  await teacherDevice.signIn(facility);
  const { office } = await openOfficeCard({ facility, openDevice }, "Staff", TABLET);

  await office.getPerson("Noor Haddad").click();
  await office.runSheetAction("Reset password");
  await expect(teacherDevice.getText(MESSAGES.sessionExpired)).toBeVisible();

  const password = await office.readTemporaryPassword();
  await teacherDevice.submitCredentials({ facilityCode: facility.code, loginId: "noor", password });
  await new PasswordPage(teacherDevice).replaceIssuedPassword(OWN_PASSWORD);
  await expect(new TodayPage(teacherDevice).getTile("Amara Okoye")).toBeVisible();
});

test("a teacher changes their own password only with the current one", async ({ facility, openDevice }) => {
  const device = await openDevice();
  await device.signIn(facility);
  await device.openTab("Settings");
  await device.getButton("Change password").click();
  const passwordPage = new PasswordPage(device);

  await passwordPage.changePassword("not my password", OWN_PASSWORD);
  await expect(device.getText("That is not your current password.")).toBeVisible();
  await passwordPage.changePassword(TEST_PASSWORD, OWN_PASSWORD);

  await new SettingsPage(device).signOut();
  await device.submitCredentials({ facilityCode: facility.code, loginId: "noor", password: OWN_PASSWORD });
  await expect(device.getTab("Today")).toBeVisible();
});
