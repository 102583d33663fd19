import { buildDailyEntry, buildParentEntry } from "../builders/book";
import type { TestFacility } from "./testFacility";

/** Stores an entry by Noor, for Amara and today unless `overrides` says otherwise. */
export async function storeDailyEntry(facility: TestFacility, overrides = {}) {
  const sentAt = overrides.status && overrides.status !== "draft" ? facility.getInstant("09:30") : null;
  const entry = buildDailyEntry({
    date: facility.today,
    authorId: facility.getUid("noor"),
    sentAt,
    ...overrides,
  });
  await facility.mergeDocument(`dailyEntries/${entry.id}`, entry);
}

export async function storeParentEntry(facility: TestFacility, overrides = {}) {
  const entry = buildParentEntry({
    date: facility.today,
    authorId: facility.getUid("ada"),
    sentAt: facility.getInstant("07:20"),
    ...overrides,
  });
  await facility.mergeDocument(`parentEntries/${entry.id}`, entry);
}

export function readDailyEntry(facility: TestFacility, childId = "amara") {
  return facility.readDocument(`dailyEntries/${childId}_${facility.today}`);
}
