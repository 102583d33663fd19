import { createHash } from "node:crypto";
import { getFirestore } from "firebase-admin/firestore";
import { childSchema, type Child } from "../../../domain/office/child";
import { classRoomSchema } from "../../../domain/office/classRoom";
import { guardianSchema } from "../../../domain/office/guardian";
import { hasOpenQuestion, type ImportPreview } from "../../../domain/roster/importPreview";
import { listChangedFields } from "../../../domain/roster/mergeChild";
import type { ImportRequest } from "../../../domain/roster/operations";
import { planImport } from "../../../domain/roster/planImport";
import type { DraftChild, IdFactory, StoredRoster } from "../../../domain/roster/rosterDraft";
import { RosterFileError } from "../../../domain/roster/rosterFile";
import { getDateInZone } from "../../../domain/time/zonedTime";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocuments, readFacility } from "../firestore";
import type { ChildChange } from "../office/rosterChanges";
import { saveRoster } from "../office/saveRoster";
import { createRefusal } from "../refusals";
import { readRosterFile } from "./readRosterFile";

const ID_LENGTH = 32;

async function readStoredRoster(facilityId: string): Promise<StoredRoster> {
  const [facility, classes, children, guardians] = await Promise.all([
    readFacility(facilityId),
    getCollection(facilityId, "classes").get(),
    getCollection(facilityId, "children").get(),
    getCollection(facilityId, "guardians").get(),
  ]);
  return {
    facility,
    classes: parseDocuments(classRoomSchema, classes),
    children: parseDocuments(childSchema, children),
    guardians: parseDocuments(guardianSchema, guardians),
  };
}

function createIdFactory(facilityId: string, fileBytes: Buffer): IdFactory {
  const fileHash = createHash("sha256").update(`${facilityId}/`).update(fileBytes);
  return (seed) => fileHash.copy().update(seed).digest("hex").slice(0, ID_LENGTH);
}

async function planRequest({ fileBase64, answers }: ImportRequest, { facilityId, now }: OperationContext) {
  const fileBytes = Buffer.from(fileBase64, "base64");
  try {
    const file = await readRosterFile(fileBytes);
    const stored = await readStoredRoster(facilityId);
    const today = getDateInZone(now, stored.facility.timezone);
    const plan = planImport(file, {
      stored,
      answers,
      today,
      createId: createIdFactory(facilityId, fileBytes),
    });
    return { plan, stored };
  } catch (error) {
    throw error instanceof RosterFileError ? createRefusal(error.message) : error;
  }
}

/** Writes only the fields that the plan changed, so that a colleague's edit since `before` was read survives. */
function createChildChange(before: Child | undefined, after: DraftChild): ChildChange {
  const addedGuardianIds = after.guardianIds.filter((id) => !before?.guardianIds.includes(id));
  return {
    id: after.id,
    getFields(storedChild) {
      const changedFields = listChangedFields(storedChild ? before : undefined, after);
      return {
        ...Object.fromEntries(changedFields.map((field) => [field, after[field]])),
        guardianIds: [...new Set([...(storedChild?.guardianIds ?? []), ...addedGuardianIds])],
      };
    },
  };
}

export async function previewImport(
  request: ImportRequest,
  context: OperationContext,
): Promise<ImportPreview> {
  return (await planRequest(request, context)).plan.preview;
}

export async function confirmImport(request: ImportRequest, context: OperationContext) {
  const { plan, stored } = await planRequest(request, context);
  if (hasOpenQuestion(plan.preview.questions)) return { isSaved: false, preview: plan.preview } as const;

  const classBatch = getFirestore().batch();
  for (const classRoom of plan.newClasses)
    classBatch.set(getCollection(context.facilityId, "classes").doc(classRoom.id), classRoom);
  await classBatch.commit();

  const storedChildrenById = new Map(stored.children.map((child) => [child.id, child]));
  await saveRoster(context, {
    children: plan.children.map((child) => createChildChange(storedChildrenById.get(child.id), child)),
    guardians: plan.guardians,
  });
  return { isSaved: true } as const;
}
