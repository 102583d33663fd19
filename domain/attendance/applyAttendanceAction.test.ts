import {
  ARRIVE,
  buildAttendanceAction,
  buildAttendanceDay,
  getInstant,
} from "../../test/builders/attendance";
import { TOKYO } from "../../test/builders/office";
import { applyAttendanceAction } from "./applyAttendanceAction";
import { getAttendedMinutes, listVisits } from "./attendanceDay";
import { getOverdueMinutes } from "./attendanceFlags";
import {
  buildArrivalEdit,
  buildArrivalIntent,
  buildCorrectionIntent,
  buildDepartureEdit,
  buildUndoIntent,
} from "./intents";

const DEPART = { type: "depart", visitIndex: 0, collectedBy: null };
const COME_BACK = { type: "comeBack", visitIndex: 1 };
const MARK_ABSENT = { type: "markAbsent", reason: "fever", replaces: null };
const CONFLICT = { status: "refused", refusal: { type: "conflict" } };

function applyIntent(day, time, intent) {
  return applyAttendanceAction(day, buildAttendanceAction({ at: getInstant(time), intent }));
}

const expectedDay = buildAttendanceDay();
const absentDay = applyIntent(expectedDay, "07:30", MARK_ABSENT).value;
const presentDay = applyIntent(expectedDay, "08:00", ARRIVE).value;
const departedDay = applyIntent(presentDay, "10:00", DEPART).value;
const returnedDay = applyIntent(departedDay, "11:30", COME_BACK).value;

describe("status flow", () => {
  test("an arrival makes the child present at the time of the tap", () => {
    expect(presentDay).toMatchObject({ status: "present", arrivedAt: getInstant("08:00") });
  });

  test("a departure makes the child departed", () => {
    expect(departedDay).toMatchObject({ status: "departed", departedAt: getInstant("10:00") });
  });

  test("clearing an absence makes the child expected again", () => {
    expect(applyIntent(absentDay, "09:00", { type: "clearAbsence", replaces: "fever" }).value).toMatchObject({
      status: "expected",
      absenceReason: null,
    });
  });

  test("every change adds a history line with its author", () => {
    expect(departedDay.history).toMatchObject([
      { by: "noor", change: "Arrived 8:00" },
      { by: "noor", change: "Departed 10:00" },
    ]);
  });

  test("a departure cannot be stamped before an arrival", () => {
    expect(applyIntent(expectedDay, "09:00", DEPART).refusal.message).toBe(
      "Departure cannot be recorded before arrival.",
    );
  });

  test("a child with an arrival cannot be marked absent", () => {
    expect(applyIntent(presentDay, "09:00", MARK_ABSENT).status).toBe("refused");
  });

  test("in 08:00, out 10:00, back 11:30 and out 17:00 is two visits of 7 h 30 in all", () => {
    const day = applyIntent(returnedDay, "17:00", { ...DEPART, visitIndex: 1 }).value;
    expect(listVisits(day)).toHaveLength(2);
    expect(getAttendedMinutes(day)).toBe(450);
  });
});

describe("time edits", () => {
  test.each(["07:00", "08:00"])("a departure at %s is refused after an 08:00 arrival", (time) => {
    const outcome = applyIntent(presentDay, "12:00", buildDepartureEdit(presentDay, 0, getInstant(time)));
    expect(outcome.refusal.message).toBe("Departure must be after arrival.");
  });

  test("a time in the future is refused", () => {
    const outcome = applyIntent(presentDay, "12:00", buildDepartureEdit(presentDay, 0, getInstant("17:00")));
    expect(outcome.refusal.message).toBe("That time has not happened yet.");
  });

  test("visits cannot overlap", () => {
    const outcome = applyIntent(returnedDay, "12:00", buildArrivalEdit(returnedDay, 1, getInstant("09:30")));
    expect(outcome.refusal.message).toBe("One visit must end before the next one starts.");
  });

  test("an edit of a value that a colleague has since changed is a conflict", () => {
    const editedDay = applyIntent(
      presentDay,
      "09:00",
      buildArrivalEdit(presentDay, 0, getInstant("07:45")),
    ).value;
    expect(
      applyIntent(editedDay, "09:01", buildArrivalEdit(presentDay, 0, getInstant("07:30"))),
    ).toMatchObject(CONFLICT);
  });
});

describe("undo", () => {
  test("a mistaken 08:05 tap undone at 08:40 leaves the child overdue, with two history lines", () => {
    const tappedDay = applyIntent(expectedDay, "08:05", ARRIVE).value;
    const day = applyIntent(tappedDay, "08:40", buildUndoIntent(tappedDay)).value;
    expect(getOverdueMinutes(day, getInstant("08:40"), TOKYO)).toBe(40);
    expect(day.history).toHaveLength(2);
  });

  test("undoing a second arrival restores the first visit", () => {
    const day = applyIntent(returnedDay, "11:31", buildUndoIntent(returnedDay)).value;
    expect(day).toMatchObject({ status: "departed", departedAt: getInstant("10:00"), earlierVisits: [] });
  });

  test("undoing the arrival of an absent child restores the absence", () => {
    const arrivedDay = applyIntent(absentDay, "09:00", buildArrivalIntent(absentDay)).value;
    const day = applyIntent(arrivedDay, "09:01", buildUndoIntent(arrivedDay, "fever")).value;
    expect(day).toMatchObject({ status: "absent", absenceReason: "fever", arrivedAt: null });
  });

  test("an undo leaves a colleague's different stamp alone", () => {
    const colleagueDay = applyIntent(expectedDay, "08:20", ARRIVE).value;
    expect(applyIntent(colleagueDay, "08:21", buildUndoIntent(presentDay)).status).toBe("skipped");
  });
});

describe("replay", () => {
  test("an action that the history holds is skipped, even after it was undone", () => {
    const action = buildAttendanceAction();
    const arrivedDay = applyAttendanceAction(expectedDay, action).value;
    const undoneDay = applyIntent(arrivedDay, "08:01", buildUndoIntent(arrivedDay)).value;
    expect(applyAttendanceAction(undoneDay, action).status).toBe("skipped");
  });

  test("the second of two simultaneous taps does nothing", () => {
    expect(applyIntent(presentDay, "08:01", ARRIVE).status).toBe("skipped");
  });

  test("an arrival whose time really differs is a conflict", () => {
    expect(applyIntent(presentDay, "07:40", ARRIVE)).toMatchObject(CONFLICT);
  });

  test("an arrival that meets a colleague's absence is a conflict", () => {
    expect(applyIntent(absentDay, "08:00", ARRIVE)).toMatchObject(CONFLICT);
  });

  test("clearing an absence whose reason a colleague has since changed is a conflict", () => {
    expect(applyIntent(absentDay, "07:00", { type: "clearAbsence", replaces: "holiday" })).toMatchObject(
      CONFLICT,
    );
  });

  test("a late arrival, applied as a correction, never marks a departed child present", () => {
    const lateAction = buildAttendanceAction({ at: getInstant("07:40") });
    const day = applyIntent(departedDay, "12:00", buildCorrectionIntent(departedDay, lateAction)).value;
    expect(day).toMatchObject({ status: "departed", arrivedAt: getInstant("07:40") });
  });

  test("a simultaneous departure that names who collected is not dropped", () => {
    expect(applyIntent(departedDay, "10:01", { ...DEPART, collectedBy: "Ada Okoye" })).toMatchObject(
      CONFLICT,
    );
  });
});
