import { randomUUID } from "node:crypto";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import { applyEntryAction } from "../../domain/book/applyEntryAction";
import { createDailyEntry, type DailyEntry } from "../../domain/book/dailyEntry";
import { createEntryAction, type EntryIntent } from "../../domain/book/entryAction";
import type { EntryChange } from "../../domain/book/entryChange";
import { getInstantInZone } from "../../domain/time/zonedTime";
import { addMinutes, createStamp, listTeacherIds, requireAccepted, type DemoRoster } from "./demoRoster";
import { SCENES } from "./media/scenes";
import { storeDrawing } from "./media/storeFile";
import { planEntry, type EntryPlan } from "./planEntry";
import { createRandom } from "./random";

function listChanges(
  roster: DemoRoster,
  day: AttendanceDay,
  plan: EntryPlan,
  photoPaths: string[],
): EntryChange[] {
  const random = createRandom(day.id);
  const checkMinutes = roster.classes.find(({ id }) => id === day.classId)?.sleepCheckMinutes ?? null;
  const addRow = <TFields>(fields: TFields) => ({
    before: null,
    after: { ...fields, id: randomUUID(), by: random.pickItem(listTeacherIds(roster, day.classId)) },
  });
  return [
    ...plan.meals.map((meal): EntryChange => ({ field: "meals", ...addRow(meal) })),
    ...plan.naps.map((nap): EntryChange => ({ field: "naps", ...addRow({ ...nap, checkMinutes }) })),
    ...plan.toilets.map((toilet): EntryChange => ({ field: "toilets", ...addRow({ ...toilet, note: "" }) })),
    ...photoPaths.map((path): EntryChange => ({ field: "photoPaths", before: null, after: path })),
    { field: "temperature", before: null, after: plan.temperature },
    { field: "note", before: "", after: plan.note },
  ];
}

function buildEntry(roster: DemoRoster, day: AttendanceDay, changes: EntryChange[]): DailyEntry {
  const random = createRandom(day.id);
  const authorId = random.pickItem(listTeacherIds(roster, day.classId));
  const isDraft = day.date === roster.today && day.status === "present";
  const at = isDraft
    ? roster.now
    : (day.departedAt ?? getInstantInZone(day.date, "16:00", roster.facility.timezone));
  const intents = changes.map((change): EntryIntent => ({ type: "change", change }));
  if (!isDraft) intents.push({ type: "send" });

  let entry = createDailyEntry(day, authorId);
  for (const intent of intents) {
    const action = createEntryAction(createStamp(roster, authorId, at), day, intent);
    entry = requireAccepted(applyEntryAction(entry, action, false));
  }
  const isRead = day.date < roster.today && random.drawBoolean(0.9);
  return { ...entry, parentReadAt: isRead ? addMinutes(at, random.drawInteger(10, 180)) : null };
}

/** Sent entries for finished days and drafts for this morning. Also stores their photos. */
export async function buildDailyEntries(roster: DemoRoster, days: AttendanceDay[]): Promise<DailyEntry[]> {
  const entries: DailyEntry[] = [];
  for (const day of days) {
    const plan = planEntry(roster, day);
    if (!plan) continue;
    const photoPaths: string[] = [];
    for (const scene of plan.scenes)
      photoPaths.push(
        await storeDrawing(roster.facility.id, { collection: "dailyEntries", id: day.id }, SCENES[scene]),
      );
    entries.push(buildEntry(roster, day, listChanges(roster, day, plan, photoPaths)));
  }
  return entries;
}
