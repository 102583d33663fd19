import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import { formatTimeInZone } from "../../domain/time/timeText";
import { formatDate } from "../../domain/time/zonedTime";
import { useIntentForm } from "../../hooks/attendance/useIntentForm";
import { presentToast } from "../../stores/toastStore";
import { buildTimeForm } from "../attendance/intentForms";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { TextField } from "../ui/TextField";

export interface MissingDepartureFormProps {
  day: AttendanceDay;
  onOpenDetail(day: AttendanceDay): void;
}

/** The field starts empty, because no time is ever invented. */
export function MissingDepartureForm({ day, onOpenDetail }: MissingDepartureFormProps) {
  const { timezone } = useWorkspace().facility;
  const form = buildTimeForm(day, day.earlierVisits.length, "Departure", timezone);
  const { text, saveText, fieldProps } = useIntentForm(day, form, () =>
    presentToast({ tone: "info", message: `Departure of ${day.childName} recorded` }),
  );
  const details = [
    formatDate(day.date),
    day.arrivedAt && `Arrived ${formatTimeInZone(day.arrivedAt, timezone)}`,
  ];
  return (
    <Column
      gap="small"
      style={styles.form}
      role="group"
      aria-label={`${day.childName}, ${formatDate(day.date)}`}
    >
      <ListRow
        title={day.childName}
        subtitle={details.filter(Boolean).join(" · ")}
        leading={<Avatar name={day.childName} />}
        onPress={() => onOpenDetail(day)}
      />
      <TextField
        {...form.field}
        {...fieldProps}
        accessory={<Button variant="secondary" label="Save" onPress={() => saveText(text)} />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ form: { marginBottom: SPACING.medium } });
