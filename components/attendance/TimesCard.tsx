import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { getAttendedMinutes, listVisits, type AttendanceDay } from "../../domain/attendance/attendanceDay";
import { formatDuration, formatTimeInZone } from "../../domain/time/timeText";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Row } from "../ui/Stack";

interface TimesCardProps {
  day: AttendanceDay;
  timezone: string;
  onEdit(visitIndex: number, event: "Arrival" | "Departure"): void;
}

export function TimesCard({ day, timezone, onEdit }: TimesCardProps) {
  const visits = listVisits(day);
  const attendedMinutes = getAttendedMinutes(day);

  function renderTime(
    visitIndex: number,
    event: "Arrival" | "Departure",
    instant: Date | null,
    note?: string | null,
  ) {
    const text = instant ? formatTimeInZone(instant, timezone) : "Not recorded";
    const visitName = visits.length > 1 ? ` of visit ${visitIndex + 1}` : "";
    return (
      <ListRow
        title={event}
        subtitle={note}
        aria-label={`Edit ${event.toLowerCase()}${visitName}: ${text}`}
        onPress={() => onEdit(visitIndex, event)}
        trailing={
          <Row gap="medium" style={styles.time}>
            <AppText variant={instant ? "heading" : "body"} color={instant ? "text" : "secondaryText"}>
              {text}
            </AppText>
            <Icon glyph={Pencil} size={18} />
          </Row>
        }
      />
    );
  }

  return (
    <Card
      title="Times"
      icon={Clock}
      accessory={
        attendedMinutes > 0 && (
          <AppText color="secondaryText">{formatDuration(attendedMinutes)} in care</AppText>
        )
      }
    >
      {visits.length === 0 && renderTime(0, "Arrival", null)}
      {visits.map((visit, visitIndex) => (
        <Fragment key={visitIndex}>
          {visits.length > 1 && (
            <AppText variant="label" color="secondaryText">
              Visit {visitIndex + 1}
            </AppText>
          )}
          {renderTime(visitIndex, "Arrival", visit.arrivedAt)}
          {renderTime(
            visitIndex,
            "Departure",
            visit.departedAt,
            visit.collectedBy && `Collected by ${visit.collectedBy}`,
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ time: { maxWidth: "50%" } });
