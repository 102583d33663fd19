import Baby from "lucide-react-native/icons/baby";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import type { ReactNode } from "react";
import type { ChildFormControl } from "../../../hooks/office/useChildForm";
import { Card } from "../../ui/Card";
import { CardColumns } from "../../ui/CardColumns";
import { FormTextField } from "../../ui/FormTextField";
import { FormClassField, FormDateField } from "../formControls";
import { ChildPhotoField } from "./ChildPhotoField";
import { GuardiansCard } from "./GuardiansCard";
import { CollectorsCard, DoNotReleaseCard } from "./ReleaseCards";
import { ScheduleCard } from "./ScheduleCard";

interface ChildFormProps {
  control: ChildFormControl;
  childId: string;
  enrolmentAction: ReactNode;
}

export function ChildForm({ control, childId, enrolmentAction }: ChildFormProps) {
  return (
    <CardColumns
      first={
        <>
          <Card title="Child" icon={Baby}>
            <FormTextField control={control} name="name" label="Child’s name" type="name" />
            <FormClassField control={control} name="classId" label="Class" />
            <FormDateField control={control} name="birthDate" label="Birth date" />
            <ChildPhotoField control={control} childId={childId} />
          </Card>
          <GuardiansCard control={control} childId={childId} />
          <ScheduleCard control={control} />
        </>
      }
      second={
        <>
          <Card title="Health and care" icon={HeartPulse}>
            <FormTextField
              control={control}
              name="allergies"
              label="Allergies"
              hint="Shown on the child’s tile and beside every meal. Leave empty if there are none."
            />
            <FormTextField
              multiline
              control={control}
              name="careNotes"
              label="Care notes"
              hint="Medicines, routines and what to do in a reaction. Only staff see these."
            />
          </Card>
          <CollectorsCard control={control} />
          <DoNotReleaseCard control={control} />
          <Card title="Enrolment" icon={CalendarDays}>
            <FormDateField
              control={control}
              name="startDate"
              label="First day"
              hint="Leave empty to start now."
            />
            <FormDateField
              control={control}
              name="leaveDate"
              label="Last day"
              hint="The child is withdrawn when this day ends."
            />
            {enrolmentAction}
          </Card>
        </>
      }
    />
  );
}
