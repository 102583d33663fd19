import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { applyEntryAction } from "../../../domain/book/applyEntryAction";
import { createDailyEntry, dailyEntrySchema, type DailyEntry } from "../../../domain/book/dailyEntry";
import type { EntryAction } from "../../../domain/book/entryAction";
import { getWriteResult, type EntryWriteResult } from "../../../domain/book/operations";
import { getChildDayId } from "../../../domain/collections";
import { childSchema } from "../../../domain/office/child";
import { getDateInZone } from "../../../domain/time/zonedTime";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocument, readFacility } from "../firestore";
import { assertOnClassTeam, createRefusal } from "../refusals";
import { assertOwnAction } from "./assertOwnAction";

/** A new entry is filed under the child's current class, whichever class the action names. */
async function buildNewEntry(
  transaction: Transaction,
  facilityId: string,
  action: EntryAction,
): Promise<DailyEntry> {
  const child = parseDocument(
    childSchema,
    await transaction.get(getCollection(facilityId, "children").doc(action.childId)),
  );
  if (!child) throw createRefusal("This child is no longer registered.");
  return createDailyEntry({ ...action, classId: child.classId }, action.authorId);
}

export async function storeEntryAction(
  action: EntryAction,
  context: OperationContext,
): Promise<EntryWriteResult> {
  const { facilityId, caller, now } = context;
  assertOwnAction(action, context);
  const { timezone } = await readFacility(facilityId);
  const isLocked = action.date < getDateInZone(now, timezone);
  const reference = getCollection(facilityId, "dailyEntries").doc(getChildDayId(action.childId, action.date));

  return getFirestore().runTransaction(async (transaction) => {
    const storedEntry = parseDocument(dailyEntrySchema, await transaction.get(reference));
    const entry = storedEntry ?? (await buildNewEntry(transaction, facilityId, action));
    assertOnClassTeam(caller, entry.classId);
    const outcome = applyEntryAction(entry, action, isLocked);
    if (outcome.status === "accepted") transaction.set(reference, outcome.value);
    return getWriteResult(entry, outcome);
  });
}
