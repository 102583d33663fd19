import { goBack, openScreen, visitScreen, visitSheet, type TourContext } from "../tour";
import { signInToDemoCopy } from "./demoSignIn";

async function tourNotices(context: TourContext) {
  await context.device.openTab("Notices");
  await context.inspectScreen("notices");
  await openScreen(context, /Farm visit next week/, "notice");
  await visitScreen(context, "Read status", "notice-read-status");
  if (!context.isTablet) await goBack(context);
  await openScreen(context, /Next month’s menu/, "notice-compose");
  await visitSheet(context, "Send", "notice-send-sheet");
  await goBack(context);
}

async function tourOffice(context: TourContext) {
  await context.device.openTab("Office");
  await context.inspectScreen("office");
  await visitScreen(context, /^Overview, /, "overview");
  await openScreen(context, /^Children, /, "children");
  await visitScreen(context, /^Amara Okoye, /, "child");
  await goBack(context);
  await openScreen(context, /^Calendar, /, "calendar");
  await visitSheet(context, "Add absence", "planned-absence-sheet");
  await goBack(context);
  await openScreen(context, /^Staff, /, "staff");
  await visitSheet(context, /^Noor Haddad, /, "staff-sheet");
  await goBack(context);
  await openScreen(context, /^Classes, /, "classes");
  await visitSheet(context, "Add class", "class-sheet");
  await goBack(context);
  await visitScreen(context, /^Facility, /, "facility");
}

async function tourRecords(context: TourContext) {
  await openScreen(context, /^Register, /, "register");
  await visitSheet(context, /, choose dates$/, "date-range-sheet");
  await visitSheet(context, "Print or export", "export-sheet");
  await visitScreen(context, /^Amara Okoye, /, "child-register");
  await goBack(context);
  await openScreen(context, /^Notebook, /, "notebook-search");
  await visitScreen(context, /^Amara Okoye/, "notebook");
  await visitScreen(context, /^Sleep log, /, "sleep-log");
  await visitScreen(context, /^Drill log, /, "drill-log");
}

export async function tourAsDirector(context: TourContext) {
  await signInToDemoCopy(context.device, "maria");
  await context.device.getButton("Robins").click();
  await tourOffice(context);
  await tourRecords(context);
  await tourNotices(context);
}
