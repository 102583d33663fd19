import { expect, TABLET, test } from "./fixtures";
import { captureDownload } from "./pages/exports";
import { ImportPage } from "./pages/ImportPage";
import { TodayPage } from "./pages/TodayPage";

async function openImportPage(device, facility) {
  await device.signIn(facility, "maria");
  const importPage = new ImportPage(device);
  await importPage.openScreen();
  return importPage;
}

test("a filled-in template is previewed row by row, and its new child reaches Today", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const importPage = await openImportPage(device, facility);
  const template = await captureDownload(device.getButton("Save template"));

  await importPage.chooseFile(
    [
      `${template.text.trim()},Shoe size`,
      "Zoë Berg,Robins,15 Jan 2023,sesame,Mon-Sun,11:45,5 pm,Eva Berg,020 7946 0123",
      "Amara Okoye,Robins,2023-04-15,peanut",
      "Ben Ito,Robins",
      "Leo Hart,Robins,31/02/2023",
    ].join("\r\n"),
  );

  for (const label of ["New", "Changed", "Unchanged", "Problems"])
    await expect(importPage.getCount(label)).toHaveAccessibleName(`1 ${label}`);
  await expect(device.getText("Ignored columns: Shoe size")).toBeVisible();
  await expect(device.getCard("Row 5")).toContainText("“31/02/2023” is not a date");
  await importPage.getCount("Changed").click();
  await expect(device.getCard("Row 3")).toContainText("Allergies: egg → peanut");

  await importPage.confirmImport();
  await expect(device.getText("1 child added. 1 child updated. 1 row left out.")).toBeVisible();
  await device.getButton("Done").click();
  await device.openTab("Today");
  await expect(new TodayPage(device).getTile("Zoë Berg")).toContainText("Due 11:45");
});

test("the date order and a doubtful match are asked before anything is imported", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice({ viewport: TABLET });
  const importPage = await openImportPage(device, facility);

  await importPage.chooseFile(
    "Name;Room;DOB;Allergy\nLeo Hart;Robins;03/04/2023;\nAmara Okoye;Robins;;peanut",
  );
  await expect(device.getText("1 question left to answer.")).toBeVisible();
  await expect(device.getButton("Continue")).toBeDisabled();
  await importPage.submitAnswer("4 Mar 2023");
  await importPage.submitAnswer("A different child");
  await importPage.confirmImport();

  expect(await facility.listDocuments("children")).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: "Leo Hart", birthDate: "2023-03-04" }),
      expect.objectContaining({ name: "Amara Okoye", allergies: "peanut" }),
      expect.objectContaining({ id: "amara", allergies: "egg" }),
    ]),
  );
});

test("an import whose reply is lost can be repeated from the same preview", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const importPage = await openImportPage(device, facility);
  await importPage.chooseFile("name,class\nLeo Hart,Larks");

  await importPage.dropNextReply();
  await device.getButton("Import 1 child").click();
  await expect(device.page.getByRole("alert")).toContainText("The import was interrupted.");
  await importPage.confirmImport();

  const children = await facility.listDocuments("children");
  expect(children.filter(({ name }) => name === "Leo Hart")).toHaveLength(1);
});
