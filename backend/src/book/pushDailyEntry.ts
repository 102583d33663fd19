import type { DocumentSnapshot } from "firebase-admin/firestore";
import * as v from "valibot";
import { dailyEntrySchema } from "../../../domain/book/dailyEntry";
import { guardianSchema } from "../../../domain/office/guardian";
import type { PushResult } from "../../../domain/pushResult";
import type { PushSender } from "../../../services/pushGateway";
import { getCollection, parseDocument, parseDocuments } from "../firestore";
import { deliverPush } from "../push/deliverPush";

// Rules do not check rows, and a malformed row must not make the trigger retry for days.
const entryHeaderSchema = v.pick(dailyEntrySchema, ["id", "childId", "status"]);

/** Tells the child's guardians once that the entry was sent, and once that it was edited. */
export async function pushDailyEntry(
  pushGateway: PushSender | null,
  facilityId: string,
  snapshot: DocumentSnapshot,
): Promise<PushResult | null> {
  const entry = parseDocument(entryHeaderSchema, snapshot);
  if (!entry || entry.status === "draft") return null;
  const guardianQuery = getCollection(facilityId, "guardians").where(
    "childIds",
    "array-contains",
    entry.childId,
  );
  const recipients = parseDocuments(guardianSchema, await guardianQuery.get());
  const childName = recipients[0]?.childNames[entry.childId];
  if (!childName) return null;

  const isEdit = entry.status === "edited";
  // A push shows on a locked screen, so it carries nothing from the entry itself.
  return deliverPush(pushGateway, {
    payload: {
      title: `${childName}'s day`,
      body: isEdit ? "Today's entry has been edited." : "Today's entry is ready to read.",
      facilityId,
      subject: { type: "dailyEntry", id: entry.id },
    },
    revision: isEdit ? 1 : 0,
    priority: "normal",
    recipients,
  });
}
