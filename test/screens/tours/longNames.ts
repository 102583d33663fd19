import { TodayPage } from "../../browser/pages/TodayPage";
import { createTestFacility } from "../../support/testFacility";
import { goBack, openScreen, visitScreen, type TourContext } from "../tour";

const CLASS_NAME = "Sonnenblumengruppe (two- and three-year-olds)";
const LONGEST_NAME = "Maximiliana Featherstonehaugh-Cholmondeley";
const OTHER_NAMES = [
  "Christopher Papadopoulos",
  "Nguyễn Thị Phương Thảo",
  "Александра Константинова",
  "عبد الرحمن بن محمد الهاشمي",
  "अनन्या वेंकटरामन",
  "長谷川 さくら",
];

function createLongNameFacility() {
  return createTestFacility({
    facility: { name: "St. Bartholomew’s International Early Learning Centre" },
    classes: [{ id: "robins", name: CLASS_NAME }],
    guardians: [
      { id: "ada", name: "Wilhelmina Featherstonehaugh-Cholmondeley", phone: "+44 (0)20 7946 0123" },
    ],
    children: [
      {
        id: "longest",
        name: LONGEST_NAME,
        guardianIds: ["ada"],
        allergies: "peanuts, tree nuts, sesame, cow’s milk, egg and shellfish",
      },
      ...OTHER_NAMES.map((name, index) => ({ id: `child-${index}`, name })),
    ],
  });
}

export async function tourLongNames(context: TourContext) {
  const { device, isTablet, inspectScreen } = context;
  const today = new TodayPage(device);
  await device.signIn(await createLongNameFacility(), "maria", CLASS_NAME);
  await today.getTile(LONGEST_NAME).click();
  await today.getTile("Christopher Papadopoulos").click();
  await device.getButton("Dismiss message").click();
  await inspectScreen("today");
  await visitScreen(context, `Details for ${LONGEST_NAME}`, "attendance-detail");
  await visitScreen(context, "Roll call", "roll-call");

  await device.openTab("Book");
  await visitScreen(context, "Meal", "room-meal");
  await openScreen(context, new RegExp(`^Entry for ${LONGEST_NAME}`), "entry");
  if (!isTablet) await goBack(context);

  await device.openTab("Office");
  await visitScreen(context, /^Children, /, "children");
  await visitScreen(context, /^Register, /, "register");
  await device.openTab("Settings");
  await inspectScreen("settings");
}
