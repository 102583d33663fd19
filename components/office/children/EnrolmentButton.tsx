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
  const className = getClassNames(classId);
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
    message: `They return to ${className}, with the schedule and guardians shown here.`,
    isDestructive: false,
    run: () => reenrolChild({ childId }, `${name} re-enrolled`),
  };
  const isDisabled = hasUnsavedChanges || (!child.active && className === "");
  const availableAction = child.active ? withdrawal : reenrolment;
  // Held in state, so that the open sheet does not turn into the opposite action when the child's document changes.
  const [pendingAction, setPendingAction] = useState<typeof availableAction | null>(null);

  return (
    <>
      <Button
        label={availableAction.label}
        variant="secondary"
        disabled={isDisabled}
        onPress={() => setPendingAction(availableAction)}
      />
      {isDisabled && (
        <AppText variant="caption" color="secondaryText">
          {hasUnsavedChanges
            ? "Save your changes first."
            : "Their class was deleted. Choose another and save first."}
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
