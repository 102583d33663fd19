import { TodayPage } from "../../browser/pages/TodayPage";
import { createTestFacility } from "../../support/testFacility";
import { goBack, openScreen, visitScreen, visitSheet, type TourContext } from "../tour";

async function tourOfflineStates(context: TourContext) {
  const { device, isTablet, inspectScreen } = context;
  await device.openTab("Book");
  await device.getButton(/^Entry for Amara Okoye/).waitFor();
  await device.setOffline(true);
  await openScreen(context, /^Entry for Amara Okoye/, "entry-offline");
  if (!isTablet) await goBack(context);

  await device.openTab("Today");
  await new TodayPage(device).getTile("Amara Okoye").click();
  await inspectScreen("today-offline");
  await device.openTab("Settings");
  await visitSheet(context, /^Unsynced changes/, "unsynced-changes-sheet");
  await device.openTab("Office");
  await visitScreen(context, /^Register, /, "register-offline");
}

async function tourInvalidInput(context: TourContext) {
  const { device } = context;
  await device.getButton("Details for Ben Ito").click();
  await device.getButton(/^Edit arrival/).click();
  await device.getField("Arrival time").fill("25:61");
  await openScreen(context, "Save", "invalid-time");
  await device.getField("Arrival time").clear();
  await device.getSheetButton("Close").click();
  await goBack(context);

  await device.openTab("Office");
  await device.getButton(/^Children, /).click();
  await device.getButton("Add child").click();
  await device.getField("Allergies").fill("egg");
  await openScreen(context, "Save child", "invalid-child");
  await openScreen(context, "Back", "discard-sheet");
  await device.getSheetButton("Discard").click();
  await goBack(context);
}

export async function tourFailureStates(context: TourContext) {
  const { device, inspectScreen } = context;
  const facility = await createTestFacility();
  await device.submitCredentials({ ...(await facility.getCredentials("maria")), password: "incorrect" });
  await device.getText("ID or password incorrect").waitFor();
  await inspectScreen("sign-in-refused");
  await device.signIn(facility, "maria");
  await tourInvalidInput(context);
  await tourOfflineStates(context);
}
