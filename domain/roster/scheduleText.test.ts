import { buildSchedule } from "../../test/builders/office";
import { parseHours, parseSchedule, parseTime } from "./scheduleText";
import { parseWeekdays } from "./weekdayText";

test.each([
  ["Mon-Fri", [1, 2, 3, 4, 5]],
  ["M–F", [1, 2, 3, 4, 5]],
  ["MTWRF", [1, 2, 3, 4, 5]],
  ["M T W T F", [1, 2, 3, 4, 5]],
  ["Full time", [1, 2, 3, 4, 5]],
  ["MONDAY to Thursday", [1, 2, 3, 4]],
  ["Mon-Wed, Fri", [1, 2, 3, 5]],
  ["Mon-Tue, Thu-Sat", [1, 2, 4, 5, 6]],
  ["Mon-Wed-Fri", [1, 3, 5]],
  ["M/W/F", [1, 3, 5]],
  ["fri; mon; weds.", [1, 3, 5]],
  ["Tues & Thurs", [2, 4]],
  ["Tuesdays and Thursdays", [2, 4]],
  ["TTh", [2, 4]],
  ["Sun-Thu", [1, 2, 3, 4, 7]],
  ["Every day", [1, 2, 3, 4, 5, 6, 7]],
])("the days %s are %j", (text, expected) => {
  expect(parseWeekdays(text)).toEqual(expected);
});

test.each(["3 days", "part time", "T", "FT", "not Mon", "Mon or Tue", "1,3,5"])(
  "%s does not name days",
  (text) => {
    expect(parseWeekdays(text)).toBeNull();
  },
);

test.each([
  ["830", "expectedIn", "08:30"],
  ["8.30", "expectedIn", "08:30"],
  ["8:30:00 AM", "expectedIn", "08:30"],
  ["0.354166667", "expectedIn", "08:30"],
  ["6:30", "expectedIn", "06:30"],
  ["1:00", "expectedIn", "13:00"],
  ["Noon", "expectedOut", "12:00"],
  ["2:15 pm", "expectedOut", "14:15"],
  ["5:30", "expectedOut", "17:30"],
  ["25:00", "expectedOut", null],
])("%s as %s is %s", (text, field, expected) => {
  expect(parseTime(text, field)).toBe(expected);
});

test.each(["8-5", "8am to 5pm", "08:00 – 17:00", "0800-1700"])("the hours %s are 8:00 to 17:00", (text) => {
  expect(parseHours(text)).toEqual({ expectedIn: "08:00", expectedOut: "17:00" });
});

test.each(["Mon 8:00-12:00; Tue-Wed 9-5", "Monday (8am - 12pm), Tuesday and Wednesday (9 a.m. to 5 p.m.)"])(
  "%s gives each day its own hours",
  (text) => {
    expect(parseSchedule(text)).toEqual([
      ...buildSchedule("08:00", "12:00", [1]),
      ...buildSchedule("09:00", "17:00", [2, 3]),
    ]);
  },
);

test.each(["Mon am, Wed pm", "Monday (full day), Wednesday mornings"])("the sessions %s are days", (text) => {
  expect(parseSchedule(text)).toEqual(buildSchedule(null, null, [1, 3]));
});
