import { refuseChange } from "../../../domain/outcome";
import { buildAttendanceAction } from "../../builders/attendance";
import { buildEntryAction } from "../../builders/book";
import { getVerdict } from "./verdict";

const SYNC_STATES = {
  pending: { status: "pending" },
  committed: { status: "committed" },
  denied: refuseChange("No access.", "denied"),
};

test.each([
  ["committed", { copyCount: 1 }, "stored"],
  ["committed", { copyCount: 2 }, "duplicated"],
  ["committed", { copyCount: 0, isNoOp: true }, "no-op"],
  ["committed", { copyCount: 0 }, "lost"],
  ["pending", { copyCount: 0, isNoOp: true }, "lost"],
  ["denied", { copyCount: 0 }, "refused"],
  ["denied", { copyCount: 1 }, "duplicated"],
])("a %s arrival with evidence %j is %s", (syncName, evidence, expectedVerdict) => {
  expect(getVerdict({ action: buildAttendanceAction(), sync: SYNC_STATES[syncName] }, evidence)).toBe(
    expectedVerdict,
  );
});

test("a stored entry change counts as stored when its author has since lost access", () => {
  expect(getVerdict({ action: buildEntryAction(), sync: SYNC_STATES.denied }, { copyCount: 1 })).toBe(
    "stored",
  );
});
