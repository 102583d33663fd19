import * as v from "valibot";
import { deriveUid } from "../../backend/src/account/authAccounts";
import { WEEKDAYS } from "../../domain/office/calendar";
import { childSchema, type Child } from "../../domain/office/child";
import { deriveGuardianLinks, type Guardian } from "../../domain/office/guardian";
import { getSearchKey } from "../../domain/office/inputs";
import type { LocalDate } from "../../domain/schemas";
import { addDays, getDateInZone, getWeekday } from "../../domain/time/zonedTime";
import { DEMO_CLASSES, type DemoChild, type DemoClass } from "./content/classes";
import { DEMO_HOUR, PART_TIME_CHILD_ID, PLANNED_ABSENCE_CHILD_ID } from "./content/morning";
import { SAFETY_CARDS_BY_CHILD_ID } from "./content/safetyCards";
import { DEMO_STAFF } from "./demoPeople";
import { getStaffId, type DemoRoster } from "./demoRoster";
import { drawAvatar } from "./media/drawAvatar";
import { storeDrawing } from "./media/storeFile";
import { findZoneAtHour } from "./morningZone";
import { createRandom } from "./random";

const GUARDIANS_WITHOUT_PUSH = ["Helen Voss", "Luc Dubois"];
const PICKUP_TIMES = ["15:30", "16:00", "16:30", "17:00", "17:30"];

export function getFirstName(name: string): string {
  return name.slice(0, name.indexOf(" "));
}

function getSurname(name: string): string {
  return name.slice(name.indexOf(" ") + 1);
}

function listGuardianNames({ name, guardians }: DemoChild): string[] {
  return guardians.map((firstName) => `${firstName} ${getSurname(name)}`);
}

async function buildChild(
  facilityId: string,
  today: LocalDate,
  demoClass: DemoClass,
  demoChild: DemoChild,
): Promise<Child> {
  const { name, due } = demoChild;
  const id = getSearchKey(getFirstName(name));
  const random = createRandom(name);
  const expectedOut = createRandom(getSurname(name)).pickItem(PICKUP_TIMES);
  const weekdays =
    id === PART_TIME_CHILD_ID
      ? [1, 3, 5].map((dayCount) => getWeekday(addDays(today, dayCount))).sort()
      : WEEKDAYS;
  const familyTrip = {
    id: "family-trip",
    from: addDays(today, -2),
    to: addDays(today, 3),
    reason: "family trip",
  };
  return v.parse(childSchema, {
    id,
    facilityId,
    classId: demoClass.id,
    name,
    photoPath: await storeDrawing(facilityId, { collection: "children", id }, drawAvatar(demoChild, random)),
    guardianIds: listGuardianNames(demoChild).map((guardianName) =>
      deriveUid(facilityId, "guardian", guardianName),
    ),
    active: true,
    birthDate: addDays(today, -(demoClass.minAgeMonths * 31 + random.drawInteger(0, 270))),
    schedule: weekdays.map((weekday) => ({ weekday, expectedIn: due, expectedOut })),
    plannedAbsences: id === PLANNED_ABSENCE_CHILD_ID ? [familyTrip] : [],
    ...SAFETY_CARDS_BY_CHILD_ID[id],
  });
}

function buildGuardians(facilityId: string, children: Child[]): Guardian[] {
  const names = new Set(DEMO_CLASSES.flatMap((demoClass) => demoClass.children).flatMap(listGuardianNames));
  return [...names].map((name, index) => {
    const id = deriveUid(facilityId, "guardian", name);
    return {
      id,
      facilityId,
      name,
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `+1 202 555 0${100 + index}`,
      pushToken: GUARDIANS_WITHOUT_PUSH.includes(name) ? null : `local-${id}`,
      ...deriveGuardianLinks(id, children),
    };
  });
}

/** Also stores each child's avatar. */
export async function buildRoster(facilityId: string, now: Date): Promise<DemoRoster> {
  const timezone = findZoneAtHour(DEMO_HOUR, now);
  const today = getDateInZone(now, timezone);
  const children: Child[] = [];
  for (const demoClass of DEMO_CLASSES) {
    for (const demoChild of demoClass.children)
      children.push(await buildChild(facilityId, today, demoClass, demoChild));
  }

  return {
    now,
    today,
    facility: {
      id: facilityId,
      code: facilityId,
      name: "Maple Lane Daycare",
      timezone,
      temperatureUnit: "celsius",
      // Open all week, so that the demo has a morning on weekends too.
      openWeekdays: WEEKDAYS,
      closedDates: [],
      preparedDate: today,
    },
    classes: DEMO_CLASSES.map(({ id, name, sleepCheckMinutes }, sortOrder) => ({
      id,
      facilityId,
      name,
      sortOrder,
      sleepCheckMinutes,
    })),
    staff: DEMO_STAFF.map((profile) => ({
      ...profile,
      id: getStaffId(facilityId, profile.loginId),
      facilityId,
      active: true,
      mustChangePassword: false,
      pushToken: null,
    })),
    children,
    guardians: buildGuardians(facilityId, children),
  };
}
