import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import { formatTime } from "../../domain/time/timeText";
import { useAttendanceActions } from "../../hooks/attendance/useAttendanceActions";
import { useNow, useToday } from "../../hooks/useNow";
import { AllergyBadge } from "../safety/AllergyBadge";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { DepartureSheet } from "./DepartureSheet";
import { describeStatus } from "./describeStatus";

/** The child's status and the changes that can follow it. */
export function StatusCard({ row, onMarkAbsent }: { row: AttendanceRow; onMarkAbsent(): void }) {
  const { stampArrival, undoLatestStamp, recordIntent } = useAttendanceActions();
  const [isConfirmingDeparture, setIsConfirmingDeparture] = useState(false);
  const today = useToday();
  const { day } = row;
  const { text, tone, icon } = describeStatus(day, useNow(), today, useWorkspace().facility.timezone);
  const details = [
    day.expectedIn && `Due ${formatTime(day.expectedIn)}`,
    day.expectedOut && `Pick-up ${formatTime(day.expectedOut)}`,
    row.unsyncedItems.length > 0 && "Pending sync",
  ];
  const isToday = day.date === today;
  // A colleague recorded the departure first, so there is nothing left to confirm.
  if (isConfirmingDeparture && day.status !== "present") setIsConfirmingDeparture(false);
  return (
    <Card role="group" aria-label="Status">
      <Row gap="medium">
        <Avatar name={row.name} photoPath={row.child?.photoPath} size={64} />
        <Column gap="tiny" fills>
          <Row>
            <Icon glyph={icon} tone={tone} />
            <AppText variant="heading" tone={tone}>
              {text}
            </AppText>
          </Row>
          <AppText variant="caption" color="secondaryText">
            {details.filter(Boolean).join(" · ") || "No usual times"}
          </AppText>
          <Row>
            <AllergyBadge allergies={row.child?.allergies} />
          </Row>
        </Column>
      </Row>
      {row.waitingItems.length === 0 && (
        <DoubleTapGuard key={day.status}>
          <Row wraps>
            {isToday && day.status !== "present" && (
              <Button
                label="Arrived now"
                icon={LogIn}
                onPress={() => stampArrival(row)}
                style={styles.button}
              />
            )}
            {isToday && day.status === "present" && (
              <Button
                label="Leaving now"
                icon={LogOut}
                onPress={() => setIsConfirmingDeparture(true)}
                style={styles.button}
              />
            )}
            {day.arrivedAt && (
              <Button
                label={day.departedAt ? "Undo departure" : "Undo arrival"}
                icon={Undo2}
                variant="secondary"
                onPress={() => undoLatestStamp(day)}
                style={styles.button}
              />
            )}
            {!day.arrivedAt && (
              <Button
                label={day.status === "absent" ? "Change reason" : "Mark absent"}
                variant="secondary"
                onPress={onMarkAbsent}
                style={styles.button}
              />
            )}
            {day.status === "absent" && (
              <Button
                label="Clear absence"
                variant="secondary"
                onPress={() => recordIntent(day, { type: "clearAbsence", replaces: day.absenceReason })}
                style={styles.button}
              />
            )}
          </Row>
        </DoubleTapGuard>
      )}
      {isConfirmingDeparture && <DepartureSheet row={row} onClose={() => setIsConfirmingDeparture(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
