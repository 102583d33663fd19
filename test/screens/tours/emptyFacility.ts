import { ImportPage } from "../../browser/pages/ImportPage";
import { OfficePage } from "../../browser/pages/OfficePage";
import { PasswordPage } from "../../browser/pages/PasswordPage";
import { createTestFacility } from "../../support/testFacility";
import { goBack, openScreen, visitScreen, type TourContext } from "../tour";

const NEW_ADMIN = {
  loginId: "maria",
  displayName: "Maria Santos",
  role: "admin",
  classIds: [],
  mustChangePassword: true,
};

/** The dates are ambiguous, which raises a question, and the last row is invalid. */
const ROSTER_CSV = [
  "Child,Class,Birth date,Allergies",
  "Dev Rao,Larks,03/04/2023,",
  "Elif Kaya,Robins,05/06/2023,sesame",
  "Leo Hart,Robins,last spring,",
].join("\n");

async function tourImport(context: TourContext) {
  const { device, inspectScreen } = context;
  const importPage = new ImportPage(device);
  await importPage.openScreen();
  await inspectScreen("import");
  await importPage.chooseFile(ROSTER_CSV);
  await device.getText("Before you import").waitFor();
  await inspectScreen("import-questions");
  await importPage.submitAnswer("3 Apr 2023");
  await importPage.getCount("New").waitFor();
  await inspectScreen("import-preview");
  await importPage.confirmImport();
  await inspectScreen("import-done");
}

export async function tourEmptyFacility(context: TourContext) {
  const { device, inspectScreen } = context;
  const facility = await createTestFacility({ classes: [], children: [], guardians: [], staff: [NEW_ADMIN] });
  await device.submitCredentials(await facility.getCredentials("maria"));
  await device.getButton("Set password").waitFor();
  await inspectScreen("first-password");
  await new PasswordPage(device).replaceIssuedPassword("the director's own");

  for (const tabName of ["Today", "Notices", "Board", "Office"]) {
    await device.openTab(tabName);
    await inspectScreen(tabName.toLowerCase());
  }
  await visitScreen(context, /^Register, /, "register");
  await openScreen(context, /^Classes, /, "classes");
  await new OfficePage(device).addClass("Larks");
  await device.getButton("Dismiss message").click();
  await goBack(context);
  await visitScreen(context, /^Children, /, "children");

  await device.getButton(/^Staff, /).click();
  await new OfficePage(device).issueAccount("Lena Berg", "lena", "Larks");
  await inspectScreen("issued-account");
  await goBack(context);

  await device.openTab("Today");
  await openScreen(context, "Larks", "today-without-children");
  await tourImport(context);
}
