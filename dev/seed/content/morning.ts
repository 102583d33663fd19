import type { AttendanceIntent } from "../../../domain/attendance/attendanceAction";
import type { TimeOfDay } from "../../../domain/schemas";

/** The facility's zone is chosen so that seeding happens in this local hour. Every fixed time today is before it. */
export const DEMO_HOUR = 9;

export const ARRIVE: AttendanceIntent = { type: "arrive", clearsAbsence: false };

/** Today's attendance for the children who do not simply arrive when they are due. */
export const MORNING_EVENTS_BY_CHILD_ID: Record<string, [TimeOfDay, AttendanceIntent][]> = {
  ben: [],
  clara: [["07:42", { type: "markAbsent", reason: "fever", replaces: null }]],
  finn: [
    ["07:28", ARRIVE],
    ["08:50", { type: "depart", visitIndex: 0, collectedBy: "Niamh Walsh" }],
  ],
  amara: [
    ["08:04", ARRIVE],
    ["08:06", { type: "setPickupNote", note: "Grandma Ngozi collects at 16:30", replaces: null }],
  ],
  zuri: [["08:01", ARRIVE]],
  dylan: [["08:41", { type: "logCall", guardianName: "Owen Price", outcome: "No answer" }]],
  emil: [
    ["07:26", ARRIVE],
    ["07:55", { type: "depart", visitIndex: 0, collectedBy: "Petra Novak" }],
    ["08:52", { type: "comeBack", visitIndex: 1 }],
  ],
  omar: [["08:10", { type: "markAbsent", reason: "cold", replaces: null }]],
};

/** Today's parent entries. */
export const MORNING_MESSAGES_BY_CHILD_ID: Record<string, { message: string; isRead: boolean }> = {
  amara: { message: "A little sniffly overnight. Grandma collects today.", isRead: true },
  dev: { message: "First day without a diaper! Spare clothes are in the blue bag.", isRead: false },
  elif: { message: "We have a check-up first, so we’ll be in by ten.", isRead: false },
  finn: { message: "Collecting before nine today. We’re off to see his new cousin.", isRead: true },
  hugo: { message: "He has brought a snail shell to show everyone.", isRead: true },
  zuri: { message: "Teething, and up twice in the night. Last bottle at 6:30.", isRead: true },
  mei: { message: "A new tin of her formula is in the bag.", isRead: false },
  emil: { message: "Dentist just after eight. I’ll bring him straight back.", isRead: true },
  hana: { message: "Has anyone seen a yellow cardigan? Her name is in the collar.", isRead: false },
  ezra: { message: "One puff of the inhaler at bedtime, and fine since.", isRead: false },
};

export const SLEEPING_CHILD_IDS = ["arlo", "idris", "zuri"];
export const PART_TIME_CHILD_ID = "lena";
export const PLANNED_ABSENCE_CHILD_ID = "rosa";
export const MISSING_DEPARTURE_CHILD_ID = "bruno";
