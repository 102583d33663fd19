import ListChecks from "lucide-react-native/icons/list-checks";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import { formatTimeInZone } from "../../domain/time/timeText";
import { formatDate, getDateInZone } from "../../domain/time/zonedTime";
import { useStaffNames } from "../../hooks/useStaffNames";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

export function HistoryCard({ day, timezone }: { day: AttendanceDay; timezone: string }) {
  const getStaffName = useStaffNames(day.history.map((line) => line.by));

  function formatChangeTime(instant: Date): string {
    const date = getDateInZone(instant, timezone);
    const time = formatTimeInZone(instant, timezone);
    return date === day.date ? time : `${formatDate(date, "d LLL")} ${time}`;
  }

  return (
    <Card title="History" icon={ListChecks}>
      {day.history.length === 0 && <AppText color="secondaryText">Nothing has been recorded yet.</AppText>}
      {[...day.history].reverse().map((line) => (
        <ListRow
          key={line.id}
          title={line.change}
          subtitle={`${formatChangeTime(line.at)} · ${getStaffName(line.by)}`}
        />
      ))}
    </Card>
  );
}
