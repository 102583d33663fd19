import DoorOpen from "lucide-react-native/icons/door-open";
import { useWorkspace } from "../../../contexts/WorkspaceContext";
import { setOpenWeekdaysOperation } from "../../../domain/office/operations";
import { useOperation } from "../../../hooks/office/useOperation";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { Card } from "../../ui/Card";
import { WEEKDAY_OPTIONS } from "../CheckboxChips";
import { DiscardGuard } from "../../ui/DiscardGuard";
import { FormCheckboxChips } from "../formControls";
import { SubmitButton } from "../../ui/SubmitButton";

export function OpeningDaysCard() {
  const { openWeekdays } = useWorkspace().facility;
  const setOpenWeekdays = useOperation(setOpenWeekdaysOperation);
  const { form, control, ...submission } = useSchemaForm({
    schema: setOpenWeekdaysOperation.input,
    defaultValues: { weekdays: openWeekdays },
    async onSubmit(input): Promise<void> {
      await setOpenWeekdays(input, "Opening days saved");
      form.reset(input);
    },
  });
  return (
    <Card title="Opening days" icon={DoorOpen}>
      <FormCheckboxChips
        hidesLabel
        control={control}
        name="weekdays"
        label="Open on"
        hint="Nobody is expected or overdue on other days."
        options={WEEKDAY_OPTIONS}
      />
      {submission.isDirty && <SubmitButton label="Save opening days" submission={submission} />}
      <DiscardGuard isActive={submission.isDirty} />
    </Card>
  );
}
