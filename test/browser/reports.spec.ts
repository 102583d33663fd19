import { addDays } from "../../domain/time/zonedTime";
import { buildAttendanceDay } from "../builders/attendance";
import { buildDailyEntry, buildNap, buildSleepCheck } from "../builders/book";
import { formatRosterCsv, generateRoster } from "../builders/roster";
import { buildRollCall } from "../builders/safety";
import { createTestFacility } from "../support/testFacility";
import { expect, TABLET, test } from "./fixtures";
import { ImportPage } from "./pages/ImportPage";
import { ReportPage } from "./pages/ReportPage";
import { TodayPage } from "./pages/TodayPage";

test("an empty facility imports 120 children, takes attendance and exports its register", async ({
  openDevice,
}) => {
  const staff = [{ loginId: "maria", displayName: "Maria Santos", classIds: [], role: "admin" }];
  const facility = await createTestFacility({ classes: [], staff, guardians: [], children: [] });
  const roster = generateRoster(120);
  const robinsNames = roster.filter(({ className }) => className === "Robins").map(({ name }) => name);
  const [departedName, presentName, absentName] = robinsNames.sort();
  const device = await openDevice({ viewport: TABLET });
  const today = new TodayPage(device);
  const report = new ReportPage(device);

  await test.step("import the roster", async () => {
    await device.signIn(facility, "maria", null);
    await new ImportPage(device).importRoster(formatRosterCsv(roster));
  });

  await test.step("take attendance", async () => {
    await report.openFromOffice("Overview");
    await device.getButton(/^Robins, 0 of 20 arrived/).click();
    await device.page.clock.setFixedTime(facility.getInstant("08:15"));
    await today.getTile(departedName).click();
    await today.getTile(presentName).click();
    await device.page.clock.setFixedTime(facility.getInstant("09:45"));
    await today.stampDeparture(departedName);
    await device.page.clock.setSystemTime(new Date());
    await today.openDetail(absentName);
    await device.getButton("Mark absent").click();
    await device.getField("Reason").fill("fever");
    await device.getButton("Save").click();
    await device.getButton("Back").click();
  });

  await test.step("check the totals on screen", async () => {
    await report.openFromOffice("Register");
    await expect(device.getCard("120 children, 2 days · 1 absent · 1 h 30")).toBeVisible();
  });

  await test.step("check the CSV", async () => {
    await report.openExportSheet();
    const lines = await report.downloadCsv();
    const findLine = (name) => lines.find((line) => line.Child === name);
    expect(lines.map((line) => `${line.Child}, ${line.Class}, ${line.Date}`).sort()).toEqual(
      roster.map(({ name, className }) => `${name}, ${className}, ${facility.today}`).sort(),
    );
    expect(findLine(departedName)).toMatchObject({
      Arrived: "08:15",
      Departed: "09:45",
      Hours: "1.5",
      "Recorded by": "Maria Santos",
    });
    expect(findLine(presentName)).toMatchObject({ Status: "Present", Departed: "", Hours: "0" });
    expect(findLine(absentName)).toMatchObject({ Status: "Absent", "Absence reason": "fever" });
    expect(lines.filter((line) => line.Status === "Not yet arrived")).toHaveLength(117);
  });

  await test.step("check the printed page", async () => {
    const summary = (await report.openPrintedPage()).getByRole("table", { name: "Present by class" });
    await expect(summary).toContainText("120 children");
    await expect(summary.getByRole("row").last()).toHaveAccessibleName("Total present 2 2 1 1 h 30");
  });
});

test("names that look like a formula or like markup stay text in the CSV and on the printed page", async ({
  openDevice,
}) => {
  const names = ["<b>Al</b>", "=SUM(1,1)"];
  const facility = await createTestFacility({
    children: names.map((name, index) => ({ id: `child-${index}`, name })),
  });
  const device = await openDevice();
  await device.signIn(facility, "maria");
  const report = new ReportPage(device);
  await report.openFromOffice("Register");
  await report.openExportSheet();

  const lines = await report.downloadCsv();
  const printedPage = await report.openPrintedPage();

  expect(lines.map((line) => line.Child)).toEqual(["<b>Al</b>", "'=SUM(1,1)"]);
  await expect(printedPage.getByRole("rowheader")).toHaveText([...names, "Total present"]);
});

test("a withdrawn child's missing departure is corrected from the register", async ({
  facility,
  openDevice,
}) => {
  const date = addDays(facility.today, -3);
  const day = buildAttendanceDay({ date, status: "present", arrivedAt: facility.getInstant("08:00", date) });
  await facility.mergeDocument(`attendance/${day.id}`, day);
  await facility.mergeDocument("children/amara", { active: false });
  const device = await openDevice();
  await device.signIn(facility, "maria");
  const report = new ReportPage(device);
  await report.openFromOffice("Register");
  await report.chooseClass("Robins");
  await report.chooseDates(date, addDays(date, 1));
  const row = report.getRegisterRow("Amara Okoye");
  await expect(row).toHaveAccessibleName("Amara Okoye, Withdrawn, 1 day, 1 departure missing");

  await row.click();
  await device.getButton(/8:00 – no departure/).click();
  await device.getButton(/^Edit departure/).click();
  await device.getField("Departure time").fill("16:30");
  await device.getButton("Save").click();
  await device.getButton("Back").click();

  await expect(device.getText(/^Correction: Departure set to 16:30 \(Maria Santos/)).toBeVisible();
  await device.getButton("Back").click();
  await expect(row).toHaveAccessibleName("Amara Okoye, Withdrawn, 1 day · 8 h 30");
});

test("the overview follows every class live, and a class card opens that class's Today", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(facility, "maria");
  await new ReportPage(device).openFromOffice("Overview");
  await expect(device.getButton(/^Robins, 0 of 3 arrived/)).toContainText("Overdue: Ben Ito");

  await facility.mergeDocument(`attendance/zuri_${facility.today}`, {
    status: "present",
    arrivedAt: facility.getInstant("09:00"),
  });

  const wrensCard = device.getButton(/^Wrens, 1 of 1 arrived/);
  await expect(wrensCard).toContainText("1 entry unsent");
  await wrensCard.click();
  await expect(new TodayPage(device).getTile("Zuri Okoye")).toContainText("Present 9:00");
});

test("the notebook, the sleep log and the drill log print from the Office", async ({
  facility,
  openDevice,
}) => {
  const authorship = { date: facility.today, authorId: facility.getUid("noor") };
  const naps = [buildNap({ start: "09:00", end: "09:40", checkMinutes: 15 })];
  const entry = buildDailyEntry({ ...authorship, status: "sent", naps, note: "Played with <b>Al</b>." });
  await facility.mergeDocument(`dailyEntries/${entry.id}`, entry);
  await facility.mergeDocument(
    "sleepChecks/check",
    buildSleepCheck({ ...authorship, at: facility.getInstant("09:15") }),
  );
  await facility.mergeDocument("rollCalls/drill", buildRollCall(authorship));
  const device = await openDevice();
  await device.signIn(facility, "maria");
  const report = new ReportPage(device);

  await test.step("the notebook keeps typed text as text", async () => {
    await report.openFromOffice("Notebook");
    await device.getButton(/^Amara Okoye Robins/).click();
    await expect((await report.openPrintedPage()).getByText(entry.note)).toBeVisible();
    await device.getButton("Back").click();
  });

  await test.step("the sleep log shows a missed check", async () => {
    await report.openFromOffice("Sleep log");
    const napLine = (await report.openPrintedPage()).getByRole("row", { name: "Amara Okoye" });
    await expect(napLine).toContainText("9:15 · Back Noor Haddad 9:30 · Missed");
    await device.getButton("Back").click();
  });

  await test.step("the drill log names who was not seen", async () => {
    await report.openFromOffice("Drill log");
    await expect((await report.openPrintedPage()).getByText("Not seen: Amara Okoye")).toBeVisible();
  });
});
