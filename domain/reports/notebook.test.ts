import { getInstant } from "../../test/builders/attendance";
import {
  buildDailyEntry,
  buildMeal,
  buildNap,
  buildParentEntry,
  buildToilet,
} from "../../test/builders/book";
import { REPORT_CONTEXT } from "../../test/builders/reports";
import { buildNotebookDays } from "./notebook";

test("the notebook holds sent and edited entries and no drafts", () => {
  const entries = [
    buildDailyEntry({ date: "2027-01-05", status: "sent" }),
    buildDailyEntry({ date: "2027-01-06", status: "draft" }),
    buildDailyEntry({ date: "2027-01-07", status: "edited" }),
  ];
  expect(buildNotebookDays(entries, [], REPORT_CONTEXT).map((day) => day.date)).toEqual([
    "2027-01-05",
    "2027-01-07",
  ]);
});

test("a day has a section for each part that was filled in", () => {
  const entry = buildDailyEntry({
    status: "sent",
    meals: [buildMeal()],
    naps: [buildNap()],
    toilets: [buildToilet()],
  });
  expect(buildNotebookDays([entry], [], REPORT_CONTEXT)[0].sections).toEqual([
    { label: "Meals", lines: ["Lunch · lentil stew (all)"] },
    { label: "Sleep", lines: ["12:30 – 14:00 · 1 h 30"] },
    { label: "Toileting", lines: ["10:15 · Diaper"] },
  ]);
});

test("the parent's entry of the same day comes first", () => {
  const entry = buildDailyEntry({ status: "sent", note: "Built a tower." });
  const [day] = buildNotebookDays([entry], [buildParentEntry({ message: "Sniffly." })], REPORT_CONTEXT);
  expect(day.sections[0]).toEqual({
    label: "From home",
    lines: ["Slept 20:30 – 6:15", "Breakfast: Porridge", "Temperature: 36.7 °C", "Sniffly."],
  });
});

test("temperatures are in the facility's unit", () => {
  const context = { ...REPORT_CONTEXT, temperatureUnit: "fahrenheit" };
  const [day] = buildNotebookDays([buildDailyEntry({ status: "sent", temperature: 37 })], [], context);
  expect(day.sections).toEqual([{ label: "Temperature", lines: ["98.6 °F"] }]);
});

test("an edited entry says when it was sent and edited", () => {
  const entry = buildDailyEntry({
    status: "edited",
    sentAt: getInstant("15:00"),
    editedAt: getInstant("16:10"),
  });
  expect(buildNotebookDays([entry], [], REPORT_CONTEXT)[0].byline).toBe(
    "Robins · Noor Haddad · sent 15:00 · edited 16:10",
  );
});
