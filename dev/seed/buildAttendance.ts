import { applyAttendanceAction } from "../../domain/attendance/applyAttendanceAction";
import type { AttendanceIntent } from "../../domain/attendance/attendanceAction";
import { createAttendanceDay, type AttendanceDay } from "../../domain/attendance/attendanceDay";
import type { Child } from "../../domain/office/child";
import type { LocalDate, TimeOfDay } from "../../domain/schemas";
import { addDays, getInstantInZone } from "../../domain/time/zonedTime";
import { ARRIVE, DEMO_HOUR, MISSING_DEPARTURE_CHILD_ID, MORNING_EVENTS_BY_CHILD_ID } from "./content/morning";
import { addMinutes, createStamp, listTeacherIds, requireAccepted, type DemoRoster } from "./demoRoster";
import { createRandom } from "./random";

const ABSENCE_PROBABILITY = 0.06;
const ABSENCE_REASONS = ["cold", "fever", "upset stomach", "doctor’s visit", "day with family"];

type AttendanceEvent = [at: Date, intent: AttendanceIntent];

function listEvents(roster: DemoRoster, child: Child, day: AttendanceDay): AttendanceEvent[] {
  if (day.status === "absent" || !day.expectedIn || !day.expectedOut) return [];
  const getInstant = (time: TimeOfDay) => getInstantInZone(day.date, time, roster.facility.timezone);
  const guardianNames = roster.guardians
    .filter(({ id }) => child.guardianIds.includes(id))
    .map(({ name }) => name);
  // Seeded by family, so that siblings arrive and leave together.
  const random = createRandom(`${guardianNames.join()}/${day.date}`);
  const arrival: AttendanceEvent = [
    addMinutes(getInstant(day.expectedIn), random.drawInteger(-10, 12)),
    ARRIVE,
  ];

  if (day.date === roster.today) {
    const scriptedEvents = MORNING_EVENTS_BY_CHILD_ID[child.id];
    if (scriptedEvents) return scriptedEvents.map(([time, intent]) => [getInstant(time), intent]);
    return Number.parseInt(day.expectedIn, 10) < DEMO_HOUR ? [arrival] : [];
  }
  const isYesterday = day.date === addDays(roster.today, -1);
  if (isYesterday && child.id === MISSING_DEPARTURE_CHILD_ID) return [arrival];
  // Nobody falls ill yesterday, so one step back in the book shows a full day for whichever child is open.
  if (!isYesterday && random.drawBoolean(ABSENCE_PROBABILITY))
    return [
      [getInstant("07:40"), { type: "markAbsent", reason: random.pickItem(ABSENCE_REASONS), replaces: null }],
    ];

  const departedAt = addMinutes(getInstant(day.expectedOut), random.drawInteger(-20, 4));
  return [
    arrival,
    [departedAt, { type: "depart", visitIndex: 0, collectedBy: random.pickItem(guardianNames) }],
  ];
}

function buildDay(roster: DemoRoster, child: Child, date: LocalDate): AttendanceDay {
  let day = createAttendanceDay(child, roster.facility, date);
  const random = createRandom(day.id);
  for (const [at, intent] of listEvents(roster, child, day)) {
    const stamp = createStamp(roster, random.pickItem(listTeacherIds(roster, child.classId)), at);
    day = requireAccepted(
      applyAttendanceAction(day, {
        ...stamp,
        kind: "attendance",
        documentId: day.id,
        childId: child.id,
        date,
        intent,
      }),
    );
  }
  return day;
}

/** Every child's day for today and the `historyDayCount` days before it. */
export function buildAttendance(roster: DemoRoster, historyDayCount: number): AttendanceDay[] {
  const dates = Array.from({ length: historyDayCount + 1 }, (_, daysAgo) => addDays(roster.today, -daysAgo));
  return dates.flatMap((date) => roster.children.map((child) => buildDay(roster, child, date)));
}
