import { randomUUID } from "node:crypto";
import { createDailyEntry, type DailyEntry } from "../../domain/book/dailyEntry";
import type { EntryAction } from "../../domain/book/entryAction";
import type { Meal, Nap, Toilet } from "../../domain/book/entryRecord";
import { buildEntryRow } from "../../domain/book/entryRows";
import type { LateAddition } from "../../domain/book/lateAddition";
import type { ParentEntry } from "../../domain/book/parentEntry";
import type { SleepCheck } from "../../domain/sleep/sleepCheck";
import { buildAttendanceDay, DATE, getInstant } from "./attendance";
import { TOKYO } from "./office";

function getChildDay({ childId = "amara", classId = "robins", date = DATE }) {
  return { childId, classId, date };
}

export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  return { id: randomUUID(), by: "noor", item: "Lunch · lentil stew", amount: "all", ...overrides };
}

export function buildNap(overrides: Partial<Nap> = {}): Nap {
  return { id: randomUUID(), by: "noor", start: "12:30", end: "14:00", checkMinutes: null, ...overrides };
}

export function buildToilet(overrides: Partial<Toilet> = {}): Toilet {
  return { id: randomUUID(), by: "noor", at: "10:15", type: "diaper", note: "", ...overrides };
}

export function buildDailyEntry(overrides: Partial<DailyEntry> = {}): DailyEntry {
  return { ...createDailyEntry(getChildDay(overrides), "noor"), ...overrides };
}

export function buildParentEntry(overrides: Partial<ParentEntry> = {}): ParentEntry {
  const childDay = getChildDay(overrides);
  return {
    ...childDay,
    id: `${childDay.childId}_${childDay.date}`,
    authorId: "ada",
    sleepHome: { from: "20:30", to: "06:15" },
    breakfast: "Porridge",
    temperature: 36.7,
    message: "A little sniffly overnight. Grandma collects today.",
    sentAt: getInstant("07:20"),
    staffReadAt: null,
    staffReadBy: null,
    ...overrides,
  };
}

export function buildChangeIntent(field, before, after) {
  return { type: "change", change: { field, before, after } };
}

export function buildEntryAction(overrides: Partial<EntryAction> = {}): EntryAction {
  const childDay = getChildDay(overrides);
  return {
    ...childDay,
    id: randomUUID(),
    kind: "dailyEntry",
    authorId: "noor",
    at: getInstant("12:00"),
    timezone: TOKYO,
    documentId: `${childDay.childId}_${childDay.date}`,
    intent: buildChangeIntent("meals", null, buildMeal()),
    ...overrides,
  };
}

export function buildLateAddition(overrides: Partial<LateAddition> = {}): LateAddition {
  return {
    ...getChildDay(overrides),
    id: randomUUID(),
    authorId: "noor",
    at: getInstant("16:00"),
    change: { field: "toilets", before: null, after: buildToilet() },
    ...overrides,
  };
}

export function buildSleepCheck(overrides: Partial<SleepCheck> = {}): SleepCheck {
  return {
    id: randomUUID(),
    authorId: "noor",
    at: getInstant("12:45"),
    classId: "robins",
    date: DATE,
    observations: [{ childId: "amara", childName: "Amara Okoye", position: "back" }],
    ...overrides,
  };
}

/** Amara's row in the book, with her present unless `dayOverrides` says otherwise. */
export function buildTestEntryRow(sources = {}, dayOverrides = {}) {
  const day = buildAttendanceDay({ status: "present", ...dayOverrides });
  return buildEntryRow(
    { name: day.childName, child: null, day },
    {
      userId: "noor",
      isLocked: false,
      storedEntries: [],
      storedAdditions: [],
      queueItems: [],
      colleagueItems: [],
      ...sources,
    },
  );
}
