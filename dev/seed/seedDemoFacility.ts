import { getFirestore } from "firebase-admin/firestore";
import { saveAuthAccount } from "../../backend/src/account/authAccounts";
import { getCollection, getFacilityReference } from "../../backend/src/firestore";
import type { CollectionName } from "../../domain/collections";
import { buildDayEnds } from "../../domain/office/facility";
import { connectAdminToEmulators } from "../emulatorAdmin";
import { buildAttendance } from "./buildAttendance";
import { buildDailyEntries } from "./buildDailyEntries";
import { buildDrill } from "./buildDrill";
import { buildNotices } from "./buildNotices";
import { buildParentEntries } from "./buildParentEntries";
import { buildPosts } from "./buildPosts";
import { buildRoster } from "./buildRoster";
import { buildSleepChecks } from "./buildSleepChecks";
import { DEMO_FACILITY_CODE, DEMO_PASSWORD } from "./demoPeople";
import { getPastInstant, type DemoRoster } from "./demoRoster";

const DEFAULT_HISTORY_DAY_COUNT = 14;

/** Writes the demo facility to the emulators, in a time zone where `now` is mid-morning. */
export async function seedDemoFacility(
  now: Date,
  facilityCode = DEMO_FACILITY_CODE,
  historyDayCount = DEFAULT_HISTORY_DAY_COUNT,
): Promise<DemoRoster> {
  async function writeDocuments(collectionName: CollectionName, documents: { id: string }[]): Promise<void> {
    const batch = getFirestore().batch();
    for (const document of documents)
      batch.set(getCollection(facilityCode, collectionName).doc(document.id), document);
    await batch.commit();
  }

  connectAdminToEmulators();
  const roster = await buildRoster(facilityCode, now);
  const days = buildAttendance(roster, historyDayCount);
  const entries = await buildDailyEntries(roster, days);
  const notices = await buildNotices(roster);

  // In this order, each trigger finds the documents that it reads.
  await writeDocuments("classes", roster.classes);
  await writeDocuments("staff", roster.staff);
  await writeDocuments("children", roster.children);
  await writeDocuments("guardians", roster.guardians);
  await writeDocuments("attendance", days);
  await writeDocuments("parentEntries", buildParentEntries(roster, days));
  await writeDocuments("dailyEntries", entries);
  await writeDocuments("sleepChecks", buildSleepChecks(roster, entries));
  await writeDocuments("rollCalls", [buildDrill(roster, days)]);
  await writeDocuments("staffPosts", await buildPosts(roster));
  await writeDocuments(
    "notices",
    notices.map(({ notice }) => notice),
  );
  await writeDocuments(
    "noticeReads",
    notices.flatMap(({ reads }) => reads),
  );
  const seenUntil = getPastInstant(roster, 0, "00:00");
  await writeDocuments(
    "noticeViews",
    roster.staff.map(({ id }) => ({ id, seenUntil })),
  );
  await Promise.all(roster.staff.map((staffUser) => saveAuthAccount(staffUser, DEMO_PASSWORD)));

  // The facility document marks the seed as complete, so an interrupted one is repeated at the next start.
  const { facility, today } = roster;
  await getFacilityReference(facilityCode).set({
    ...facility,
    dayEnds: buildDayEnds(today, facility.timezone),
  });
  return roster;
}
