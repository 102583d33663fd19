import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import type { ParentEntry } from "../../domain/book/parentEntry";
import { getInstantInZone } from "../../domain/time/zonedTime";
import { INFANT_CLASS_ID } from "./content/classes";
import { BREAKFASTS, PARENT_MESSAGES } from "./content/entryTexts";
import { MORNING_MESSAGES_BY_CHILD_ID } from "./content/morning";
import { addMinutes, listTeacherIds, type DemoRoster } from "./demoRoster";
import { createRandom, type Random } from "./random";

const PAST_ENTRY_PROBABILITY = 0.35;

function findMessage({ today }: DemoRoster, day: AttendanceDay, random: Random) {
  if (day.date === today) return MORNING_MESSAGES_BY_CHILD_ID[day.childId];
  if (!day.arrivedAt || !random.drawBoolean(PAST_ENTRY_PROBABILITY)) return undefined;
  return { message: random.pickItem(PARENT_MESSAGES), isRead: true };
}

export function buildParentEntries(roster: DemoRoster, days: AttendanceDay[]): ParentEntry[] {
  return days.flatMap((day) => {
    const { id, childId, classId, date } = day;
    const random = createRandom(`parent/${id}`);
    const content = findMessage(roster, day, random);
    if (!content) return [];
    const sentAt = addMinutes(
      getInstantInZone(date, "07:00", roster.facility.timezone),
      random.drawInteger(0, 20),
    );
    return {
      id,
      childId,
      classId,
      date,
      authorId: random.pickItem(roster.guardians.filter(({ childIds }) => childIds.includes(childId))).id,
      sleepHome: {
        from: random.pickItem(["19:30", "20:00", "20:30"]),
        to: random.pickItem(["06:00", "06:15", "06:30"]),
      },
      breakfast: classId === INFANT_CLASS_ID ? "Bottle" : random.pickItem(BREAKFASTS),
      temperature: random.drawInteger(364, 369) / 10,
      message: content.message,
      sentAt,
      staffReadAt: content.isRead ? addMinutes(sentAt, random.drawInteger(25, 50)) : null,
      staffReadBy: content.isRead ? random.pickItem(listTeacherIds(roster, classId)) : null,
    };
  });
}
