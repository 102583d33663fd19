import * as v from "valibot";
import { buildAttendanceAction, buildAttendanceDay } from "../../test/builders/attendance";
import {
  assertProperty,
  defineConcurrentHistory,
  selectAcceptedSteps,
} from "../../test/builders/concurrentHistory";
import { listAttendanceIntents } from "../../test/soak/actions/attendanceActions";
import { applyQueuedActions } from "../queue/queueItem";
import { applyAttendanceAction } from "./applyAttendanceAction";
import { attendanceActionSchema } from "./attendanceAction";
import { listVisits } from "./attendanceDay";
import { buildCorrectionIntent, buildUndoIntent } from "./intents";

const historyArbitrary = defineConcurrentHistory(
  buildAttendanceDay(),
  (day, stamp) =>
    listAttendanceIntents(day, stamp.id).map((intent) => buildAttendanceAction({ ...stamp, intent })),
  applyAttendanceAction,
);

test("the status always matches the times", () => {
  const expectedFieldsByStatus = {
    expected: { arrivedAt: null, departedAt: null, earlierVisits: [], absenceReason: null },
    absent: { arrivedAt: null, departedAt: null, earlierVisits: [], absenceReason: expect.any(String) },
    present: { arrivedAt: expect.any(Date), departedAt: null, absenceReason: null },
    departed: { arrivedAt: expect.any(Date), departedAt: expect.any(Date), absenceReason: null },
  };
  assertProperty(historyArbitrary, (steps) => {
    for (const { after } of steps) expect(after).toMatchObject(expectedFieldsByStatus[after.status]);
  });
});

test("visits always run in order", () => {
  assertProperty(historyArbitrary, (steps) => {
    for (const { after } of steps) {
      const times = listVisits(after).flatMap(({ arrivedAt, departedAt }) =>
        departedAt ? [arrivedAt, departedAt] : [arrivedAt],
      );
      expect(times).toEqual([...times].sort((first, second) => first - second));
    }
  });
});

test("the history holds each accepted action once, under its own author and time", () => {
  assertProperty(historyArbitrary, (steps) => {
    const expectedLines = selectAcceptedSteps(steps).map(({ action }) => ({
      id: action.id,
      by: action.authorId,
      at: action.at,
    }));
    expect(steps.at(-1).after.history).toMatchObject(expectedLines);
  });
});

test("an accepted action is skipped however late it is replayed", () => {
  assertProperty(historyArbitrary, (steps) => {
    for (const { action } of selectAcceptedSteps(steps))
      expect(applyAttendanceAction(steps.at(-1).after, action)).toEqual({ status: "skipped" });
  });
});

test("a first arrival never marks a departed child as present", () => {
  assertProperty(historyArbitrary, (steps) => {
    const lateArrivals = steps.filter(
      ({ action, before }) => action.intent.type === "arrive" && before.status === "departed",
    );
    for (const { after } of lateArrivals) expect(after.status).toBe("departed");
  });
});

test("undoing a stamp restores everything but the history", () => {
  assertProperty(historyArbitrary, (steps) => {
    const stamps = selectAcceptedSteps(steps).filter(({ action }) =>
      ["arrive", "comeBack", "depart"].includes(action.intent.type),
    );
    for (const { before, after } of stamps) {
      const undo = buildAttendanceAction({ intent: buildUndoIntent(after, before.absenceReason) });
      expect(applyAttendanceAction(after, undo).value).toEqual({ ...before, history: expect.any(Array) });
    }
  });
});

test("a correction never meets the conflict that it answers", () => {
  assertProperty(historyArbitrary, (steps) => {
    for (const { action, before } of steps.filter(({ outcome }) => outcome.refusal?.type === "conflict")) {
      const correction = { ...action, intent: buildCorrectionIntent(before, action) };
      expect(applyAttendanceAction(before, correction).refusal?.type).not.toBe("conflict");
    }
  });
});

test("an action has the same outcome after a round trip through storage", () => {
  assertProperty(historyArbitrary, (steps) => {
    for (const { action, before, outcome } of steps) {
      const restoredAction = v.parse(attendanceActionSchema, JSON.parse(JSON.stringify(action)));
      expect(applyAttendanceAction(before, restoredAction)).toEqual(outcome);
    }
  });
});

test("the screen shows the same day however far its snapshot lags behind the queue", () => {
  assertProperty(historyArbitrary, (steps) => {
    const items = selectAcceptedSteps(steps).map(({ action, after }) => ({
      action,
      sync: { status: "committed", revision: after.history.length },
    }));
    for (const { before } of selectAcceptedSteps(steps))
      expect(applyQueuedActions(before, before.history.length, items, applyAttendanceAction)).toEqual(
        steps.at(-1).after,
      );
  });
});
