import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import LogOut from "lucide-react-native/icons/log-out";
import type { Tone } from "../../constants/theme";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import {
  findLatestCall,
  getLatePickupMinutes,
  getOverdueMinutes,
  isDepartureMissing,
} from "../../domain/attendance/attendanceFlags";
import type { LocalDate } from "../../domain/schemas";
import { formatDuration, formatTimeInZone } from "../../domain/time/timeText";
import type { IconGlyph } from "../ui/Icon";

export interface StatusDescription {
  text: string;
  tone: Tone;
  icon: IconGlyph;
}

/** A day's status as a word, a colour and an icon. */
export function describeStatus(
  day: AttendanceDay,
  now: Date,
  today: LocalDate,
  timezone: string,
): StatusDescription {
  if (day.status === "absent")
    return {
      text: day.absenceReason ? `Absent · ${day.absenceReason}` : "Absent",
      tone: "danger",
      icon: CircleX,
    };
  if (day.departedAt)
    return { text: `Departed ${formatTimeInZone(day.departedAt, timezone)}`, tone: "info", icon: LogOut };
  if (isDepartureMissing(day, today))
    return { text: "Departure missing", tone: "warning", icon: CircleAlert };
  const callNote = findLatestCall(day) ? " · called" : "";
  if (day.arrivedAt) {
    const lateMinutes = getLatePickupMinutes(day, now, timezone);
    if (lateMinutes !== null)
      return {
        text: `Present · pick-up ${formatDuration(lateMinutes)} late${callNote}`,
        tone: "warning",
        icon: CircleCheck,
      };
    return {
      text: `Present ${formatTimeInZone(day.arrivedAt, timezone)}`,
      tone: "success",
      icon: CircleCheck,
    };
  }
  if (!day.booked) return { text: "Not booked", tone: "neutral", icon: CalendarOff };
  if (day.date < today) return { text: "Not recorded", tone: "neutral", icon: Clock };
  const overdueMinutes = getOverdueMinutes(day, now, timezone);
  if (overdueMinutes !== null)
    return {
      text: `Overdue ${formatDuration(overdueMinutes)}${callNote}`,
      tone: "warning",
      icon: AlarmClock,
    };
  return { text: "Not yet arrived", tone: "neutral", icon: Clock };
}
