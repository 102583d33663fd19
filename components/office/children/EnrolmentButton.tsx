import { useState } from "react";
import type { Child } from "../../../domain/office/child";
import { reenrolChildOperation, withdrawChildOperation } from "../../../domain/office/operations";
import { useClassNames } from "../../../hooks/office/useClassNames";
import { useOperation } from "../../../hooks/office/useOperation";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";

interface EnrolmentButtonProps {
  child: Child;
  hasUnsavedChanges: boolean;
  onChanged(): void;
}

/** Withdraws an active child, or re-enrols a withdrawn one. */
export function EnrolmentButton({ child, hasUnsavedChanges, onChanged }: EnrolmentButtonProps) {
  const { id: childId, name, classId } = child;
  const getClassNames = useClassNames();
  const withdrawChild = useOperation(withdrawChildOperation);
  const reenrolChild = useOperation(reenrolChildOperation);

  const withdrawal = {
    label: "Withdraw",
    message: "They leave their class now. Registers and entries stay, and you can re-enrol them at any time.",
    isDestructive: true,
    run: () => withdrawChild({ childId }, `${name} withdrawn`),
  };
  const reenrolment = {
    label: "Re-enrol",
    message: `They return to ${getClassNames(classId)}, with the schedule and guardians shown here.`,
    isDestructive: false,
    run: () => reenrolChild({ childId }, `${name} re-enrolled`),
  };
  const availableAction = child.active ? withdrawal : reenrolment;
  // Held in state, so that the open sheet does not turn into the opposite action when the child's document changes.
  const [pendingAction, setPendingAction] = useState<typeof availableAction | null>(null);

  return (
    <>
      <Button
        label={availableAction.label}
        variant="secondary"
        disabled={hasUnsavedChanges}
        onPress={() => setPendingAction(availableAction)}
      />
      {hasUnsavedChanges && (
        <AppText variant="caption" color="secondaryText">
          Save your changes first.
        </AppText>
      )}
      {pendingAction && (
        <ConfirmSheet
          title={`${pendingAction.label} ${name}?`}
          message={pendingAction.message}
          confirmLabel={pendingAction.label}
          isDestructive={pendingAction.isDestructive}
          onConfirm={() => pendingAction.run().then(onChanged)}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
