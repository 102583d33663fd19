import { setClosedDatesOperation } from "../../../domain/office/operations";
import { useOperation } from "../../../hooks/office/useOperation";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { AppText } from "../../ui/AppText";
import { FormSheet } from "../FormSheet";
import { DateRangeFields, EMPTY_RANGE } from "./DateRangeFields";

export function ClosureSheet({ onClose }: { onClose(): void }) {
  const setClosedDates = useOperation(setClosedDatesOperation);
  const { control, ...submission } = useSchemaForm({
    schema: setClosedDatesOperation.input,
    defaultValues: { range: EMPTY_RANGE, isClosed: true },
    onSubmit: (input) => setClosedDates(input, "Closed dates saved").then(onClose),
  });
  return (
    <FormSheet
      title="Close the facility"
      submitLabel="Save closed dates"
      submission={submission}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        Nobody is expected on these days. To tell parents, send a notice.
      </AppText>
      <DateRangeFields control={control} />
    </FormSheet>
  );
}
