import Info from "lucide-react-native/icons/info";
import { useEffect, useState } from "react";
import { useChildForm } from "../../../hooks/office/useChildForm";
import { useClassNames } from "../../../hooks/office/useClassNames";
import type { StoredChild } from "../../../hooks/office/useStoredChild";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ErrorBanner } from "../../ui/ErrorBanner";
import { Screen } from "../../ui/Screen";
import { DiscardGuard } from "../../ui/DiscardGuard";
import { SubmitButton } from "../../ui/SubmitButton";
import { ChildForm } from "./ChildForm";
import { formatFieldNames } from "./formatFieldNames";
import { EnrolmentButton } from "./EnrolmentButton";

interface ChildEditorProps {
  childId: string;
  stored: StoredChild | null;
  onClose(): void;
}

export function ChildEditor({ childId, stored, onClose }: ChildEditorProps) {
  const getClassNames = useClassNames();
  const [isFinished, setIsFinished] = useState(false);
  const finishEditing = () => setIsFinished(true);
  const childForm = useChildForm(childId, stored?.values ?? null, finishEditing);
  const { uploadBlocker } = childForm;
  const hasUnsavedChanges = childForm.isDirty || uploadBlocker !== null;
  const invalidFieldNames = formatFieldNames(childForm.form.formState.errors);
  const changedFieldNames = formatFieldNames(childForm.remoteChanges);
  const child = childForm.isNew ? null : stored?.child;

  // Closing waits for the render in which the discard guard is off.
  useEffect(() => {
    if (isFinished) onClose();
  }, [isFinished, onClose]);

  return (
    <Screen
      title={child?.name ?? "New child"}
      subtitle={child ? (child.active ? getClassNames(child.classId) : "Withdrawn") : undefined}
      footer={
        <>
          <ErrorBanner message={invalidFieldNames && `Not saved yet. Check the ${invalidFieldNames}.`} />
          <SubmitButton label="Save child" submission={childForm} blocker={uploadBlocker} />
        </>
      }
    >
      <ChildForm
        control={childForm.control}
        childId={childId}
        enrolmentAction={
          child && (
            <EnrolmentButton child={child} hasUnsavedChanges={hasUnsavedChanges} onChanged={finishEditing} />
          )
        }
      />
      {changedFieldNames !== null && !childForm.isSubmitting && !isFinished && (
        <Banner
          isInset
          tone="warning"
          icon={Info}
          message={`Changed since you opened this: ${changedFieldNames}.`}
        >
          <Button
            label={childForm.isDirty ? "Discard mine and reload" : "Reload"}
            variant="text"
            onPress={childForm.loadStoredValues}
          />
        </Banner>
      )}
      <DiscardGuard isActive={hasUnsavedChanges && !isFinished} onDiscard={childForm.discardPhotos} />
    </Screen>
  );
}
