import { applyAttendanceAction } from "../../domain/attendance/applyAttendanceAction";
import { buildAttendanceAction, buildAttendanceDay, getInstant } from "../../test/builders/attendance";
import { TOKYO } from "../../test/builders/office";
import { buildTimeForm } from "./intentForms";

test("saving the displayed minute of a stamp is not an edit", () => {
  const day = buildAttendanceDay({
    status: "present",
    arrivedAt: new Date(getInstant("08:04").getTime() + 25_000),
  });
  const intent = buildTimeForm(day, 0, "Arrival", TOKYO).buildIntent("08:04");
  expect(applyAttendanceAction(day, buildAttendanceAction({ intent, at: getInstant("09:00") })).status).toBe(
    "skipped",
  );
});
