import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BookCheck from "lucide-react-native/icons/book-check";
import BookOpen from "lucide-react-native/icons/book-open";
import Clock from "lucide-react-native/icons/clock";
import LogOut from "lucide-react-native/icons/log-out";
import Users from "lucide-react-native/icons/users";
import { getCountCategory, type CountCategory } from "../../domain/attendance/attendanceCounts";
import type { ClassOverview, LateChild } from "../../domain/overview/classOverview";
import { formatCount } from "../../domain/text";
import { formatDuration } from "../../domain/time/timeText";
import { COUNT_LABELS } from "../attendance/CountPills";
import type { StatusDescription } from "../attendance/describeStatus";

/** "Overdue: Ben Ito, Clara Voss", or an empty string when there are no `names`. */
function labelNames(label: string, names: string[]): string {
  return names.length > 0 ? `${label}: ${names.join(", ")}` : "";
}

function describeLateChild({ name, minutes }: LateChild): string {
  return `${name} (${formatDuration(minutes)})`;
}

export function describeUnsentEntries(count: number): string {
  return `${formatCount(count, "entry", "entries")} unsent`;
}

function describeEntries({ unsentRows, sentEntryCount }: ClassOverview): StatusDescription {
  if (unsentRows.length === 0)
    return { text: sentEntryCount > 0 ? "All entries sent" : "", tone: "success", icon: BookCheck };
  return {
    text: `${describeUnsentEntries(unsentRows.length)}, ${sentEntryCount} sent`,
    tone: "brand",
    icon: BookOpen,
  };
}

/** The lines under a class's counts. The children of `namedCategory` are named, unless it is `expected`. */
export function listClassNotes(overview: ClassOverview, namedCategory: CountCategory): StatusDescription[] {
  const { rows, overdueChildren, latePickups, unsentRows } = overview;
  const categoryNames = rows
    .filter(({ day }) => getCountCategory(day) === namedCategory)
    .map(({ name }) => name);
  const departedNames = unsentRows.filter(({ day }) => day.status === "departed").map(({ name }) => name);
  const notes: StatusDescription[] = [
    { text: labelNames(COUNT_LABELS[namedCategory], categoryNames), tone: "neutral", icon: Users },
    {
      text: labelNames("Overdue", overdueChildren.map(describeLateChild)),
      tone: "warning",
      icon: AlarmClock,
    },
    { text: labelNames("Pick-up late", latePickups.map(describeLateChild)), tone: "warning", icon: Clock },
    describeEntries(overview),
    { text: labelNames("Gone home, entry unsent", departedNames), tone: "info", icon: LogOut },
  ];
  return notes.filter(({ text }) => text !== "");
}
