import { randomUUID } from "node:crypto";
import type { RollCall } from "../../domain/safety/rollCall";
import type { RollCallAction, RollCallIntent } from "../../domain/safety/rollCallAction";
import { DATE, getInstant } from "./attendance";
import { TOKYO } from "./office";

export function buildListedChild(overrides = {}) {
  return { childId: "amara", name: "Amara Okoye", classId: "robins", presence: "present", ...overrides };
}

export function buildRollCallList(children = [buildListedChild()], overrides = {}) {
  return {
    classId: "robins",
    listSyncedAt: getInstant("10:00"),
    unlistedClassIds: [],
    children,
    ...overrides,
  };
}

export function buildRollCall(overrides: Partial<RollCall> = {}): RollCall {
  return {
    ...buildRollCallList([buildListedChild({ seenAt: null })]),
    id: "drill",
    authorId: "noor",
    date: DATE,
    startedAt: getInstant("10:00"),
    finishedAt: null,
    note: "",
    revision: 1,
    ...overrides,
  };
}

export function buildRollCallAction(intent: RollCallIntent, overrides = {}): RollCallAction {
  return {
    id: randomUUID(),
    kind: "rollCall",
    authorId: "noor",
    at: getInstant("10:02"),
    timezone: TOKYO,
    documentId: "drill",
    intent,
    ...overrides,
  };
}
