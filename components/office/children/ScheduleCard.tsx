import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useController } from "react-hook-form";
import { formatWeekday } from "../../../domain/office/calendar";
import type { ChildFormValues } from "../../../domain/office/childInput";
import type { ChildFormControl } from "../../../hooks/office/useChildForm";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { TextField } from "../../ui/TextField";
import { Toggle } from "../../ui/Toggle";
import { CheckboxChips, WEEKDAY_OPTIONS } from "../CheckboxChips";
import { FieldRow } from "../FieldRow";

type ScheduleDay = ChildFormValues["schedule"][number];

const SAME_TIMES_LABEL = "Same times every day";
const TIME_FIELDS = [
  { name: "expectedIn", label: "Arrival" },
  { name: "expectedOut", label: "Pick-up" },
] as const;

function hasUniformTimes(days: ScheduleDay[]): boolean {
  return new Set(days.map(({ expectedIn, expectedOut }) => `${expectedIn}/${expectedOut}`)).size <= 1;
}

export function ScheduleCard({ control }: { control: ChildFormControl }) {
  const {
    field: { value: days, onChange: setDays },
    formState: { errors },
  } = useController({ control, name: "schedule" });
  const [editsDaysSeparately, setEditsDaysSeparately] = useState(!hasUniformTimes(days));
  const sharesTimes = !editsDaysSeparately && hasUniformTimes(days);

  const copyFirstDay = (weekday: number): ScheduleDay => ({
    weekday,
    expectedIn: days[0]?.expectedIn ?? "",
    expectedOut: days[0]?.expectedOut ?? "",
  });

  function setWeekdays(weekdays: number[]) {
    setDays(weekdays.map((weekday) => days.find((day) => day.weekday === weekday) ?? copyFirstDay(weekday)));
  }

  function setSharesTimes(shouldShare: boolean) {
    setEditsDaysSeparately(!shouldShare);
    if (shouldShare) setDays(days.map(({ weekday }) => copyFirstDay(weekday)));
  }

  function setTime(editedDay: ScheduleDay, name: keyof ScheduleDay, text: string) {
    setDays(days.map((day) => (sharesTimes || day === editedDay ? { ...day, [name]: text } : day)));
  }

  return (
    <Card title="Weekly schedule" icon={Clock}>
      <CheckboxChips
        label="Usual days"
        options={WEEKDAY_OPTIONS}
        values={days.map(({ weekday }) => weekday)}
        onChange={setWeekdays}
      />
      {days.length > 1 && (
        <ListRow
          title={SAME_TIMES_LABEL}
          trailing={<Toggle label={SAME_TIMES_LABEL} value={sharesTimes} onChange={setSharesTimes} />}
        />
      )}
      {(sharesTimes ? days.slice(0, 1) : days).map((day, index) => (
        <FieldRow key={day.weekday} minFieldWidth={120}>
          {TIME_FIELDS.map(({ name, label }) => (
            <TextField
              key={name}
              type="time"
              label={sharesTimes ? label : `${formatWeekday(day.weekday, "short")} ${label.toLowerCase()}`}
              value={day[name] ?? ""}
              error={errors.schedule?.[index]?.[name]?.message}
              onChangeText={(text) => setTime(day, name, text)}
            />
          ))}
        </FieldRow>
      ))}
      <AppText variant="caption" color="secondaryText">
        {days.length === 0
          ? "With no days chosen, the child is expected on every open day, at no fixed time."
          : "Times such as 8:30 and 17:00. A child is overdue 30 minutes after the arrival time, if there is one."}
      </AppText>
    </Card>
  );
}
