import { RollCallPage } from "../../browser/pages/RollCallPage";
import { goBack, openScreen, visitScreen, visitSheet, type TourContext } from "../tour";
import { signInToDemoCopy } from "./demoSignIn";

async function tourAttendance(context: TourContext) {
  await openScreen(context, "Robins", "today");
  await visitSheet(context, /^Kofi Mensah, /, "departure-sheet");
  await openScreen(context, "Details for Amara Okoye", "attendance-detail");
  await visitScreen(context, "Safety card", "safety-card");
  await goBack(context);
  await openScreen(context, "Details for Ben Ito", "attendance-detail-overdue");
  await visitSheet(context, "Mark absent", "absence-sheet");
  await goBack(context);
}

async function tourRollCall(context: TourContext) {
  const { device, isTablet, inspectScreen } = context;
  const rollCall = new RollCallPage(device);
  await rollCall.openFromToday();
  for (const childName of ["Amara Okoye", "Dev Rao", "Gia Russo", "Jonas Berg", "Kofi Mensah"])
    await rollCall.getChild(childName).click();
  await inspectScreen("roll-call");
  if (!isTablet) {
    await rollCall.selectPill(/Missing$/);
    await inspectScreen("roll-call-missing");
  }
  await visitSheet(context, "Finish roll call", "roll-call-finish-sheet");
  await rollCall.finishRollCall("Fire drill");
  await inspectScreen("roll-call-finished");
  await device.getButton("Done").click();
}

async function tourBook(context: TourContext) {
  const { device, isTablet, inspectScreen } = context;
  await device.openTab("Book");
  await inspectScreen("book");
  await visitScreen(context, "Meal", "room-meal");
  await visitScreen(context, "Nap", "room-nap");
  await visitScreen(context, "Toileting", "room-toileting");
  await visitScreen(context, "Send all", "send-all");
  await openScreen(context, /^Entry for Amara Okoye/, "entry-draft");
  await visitSheet(context, "Add meal", "meal-sheet");
  await visitSheet(context, "Add toileting", "toileting-sheet");
  if (!isTablet) await goBack(context);
  await device.getButton("Previous day").click();
  await openScreen(context, /^Entry for Amara Okoye/, "entry-sent");
  if (!isTablet) await goBack(context);
}

async function tourSleepCheck(context: TourContext) {
  await context.device.openTab("Today");
  await openScreen(context, /, change class$/, "class-sheet");
  await context.device.getSheetButton("Wrens").click();
  await context.device.getButton("Check sleepers").waitFor();
  await context.inspectScreen("today-with-banners");
  await visitScreen(context, "Check sleepers", "sleep-check");
}

async function tourBoard(context: TourContext) {
  await context.device.openTab("Board");
  await context.inspectScreen("board");
  await visitSheet(context, /^Seen by/, "post-readers-sheet");
  await visitSheet(context, "Open photo", "photo-viewer");
  await visitScreen(context, "New post", "post-compose");
}

async function tourSettings(context: TourContext) {
  await context.device.openTab("Settings");
  await context.inspectScreen("settings-push-denied");
  await visitScreen(context, "Change password", "change-password");
  await visitSheet(context, "Sign out", "sign-out-sheet");
}

export async function tourAsTeacher(context: TourContext) {
  await context.device.getButton("Sign in").waitFor();
  await context.inspectScreen("sign-in");
  await signInToDemoCopy(context.device, "noor");
  await context.inspectScreen("class-picker");
  await tourAttendance(context);
  await tourRollCall(context);
  await tourBook(context);
  await tourSleepCheck(context);
  await tourBoard(context);
  await tourSettings(context);
}
