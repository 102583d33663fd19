import { Controller } from "react-hook-form";
import { DiscardGuard } from "../../components/ui/DiscardGuard";
import { FormRadioGroup } from "../../components/office/formControls";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { TimezoneField } from "../../components/office/TimezoneField";
import { Card } from "../../components/ui/Card";
import { FormTextField } from "../../components/ui/FormTextField";
import { Screen } from "../../components/ui/Screen";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { facilityInputSchema } from "../../domain/office/facilityInput";
import { saveFacilityOperation } from "../../domain/office/operations";
import { useOperation } from "../../hooks/office/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";

const UNIT_OPTIONS = [
  { value: "celsius", label: "Celsius (°C)" },
  { value: "fahrenheit", label: "Fahrenheit (°F)" },
];

export function OfficeFacilityScreen() {
  const { name, code, timezone, temperatureUnit } = useWorkspace().facility;
  const saveFacility = useOperation(saveFacilityOperation);
  const { form, control, ...submission } = useSchemaForm({
    schema: facilityInputSchema,
    defaultValues: { name, timezone, temperatureUnit },
    async onSubmit(input): Promise<void> {
      await saveFacility(input, "Facility saved");
      form.reset(input);
    },
  });

  return (
    <Screen
      title="Facility"
      subtitle={name}
      footer={<SubmitButton label="Save changes" submission={submission} />}
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label="Facility name"
            type="name"
            hint={`Staff sign in with the facility code ${code}, which never changes.`}
          />
        </Card>
        <Card>
          <Controller
            control={control}
            name="timezone"
            render={({ field, fieldState }) => (
              <TimezoneField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <Card>
          <FormRadioGroup
            control={control}
            name="temperatureUnit"
            label="Temperature unit"
            hint="Temperatures already recorded are shown in the new unit too."
            options={UNIT_OPTIONS}
          />
        </Card>
      </ScrollContent>
      <DiscardGuard isActive={submission.isDirty} />
    </Screen>
  );
}
