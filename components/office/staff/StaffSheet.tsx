import { useState } from "react";
import { useWorkspace } from "../../../contexts/WorkspaceContext";
import { issueAccountOperation, updateStaffOperation } from "../../../domain/office/operations";
import type { StaffUser } from "../../../domain/office/staff";
import { newStaffSchema } from "../../../domain/office/staffInput";
import { useOperation } from "../../../hooks/office/useOperation";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { createId } from "../../../utils/createId";
import { createTemporaryPassword } from "../../../utils/createTemporaryPassword";
import { FormTextField } from "../../ui/FormTextField";
import { FormCheckboxChips, FormRadioGroup } from "../formControls";
import { FormSheet } from "../FormSheet";
import type { IssuedCredentials } from "./CredentialsCard";
import { useAccountActions } from "./useAccountActions";

const ROLE_OPTIONS = [
  { value: "staff", label: "Classroom staff" },
  { value: "admin", label: "Admin" },
];

interface StaffSheetProps {
  /** Null to issue a new account. */
  staffUser: StaffUser | null;
  onIssued(credentials: IssuedCredentials): void;
  onClose(): void;
}

export function StaffSheet({ staffUser, onIssued, onClose }: StaffSheetProps) {
  const { classes } = useWorkspace();
  const issueAccount = useOperation(issueAccountOperation);
  const updateStaff = useOperation(updateStaffOperation);
  const actions = useAccountActions(staffUser, onIssued);
  // Fixed for the life of the sheet, so that a retry after a lost response issues the same account and password.
  const [request] = useState(() => ({ requestId: createId(), password: createTemporaryPassword() }));
  const { control, ...submission } = useSchemaForm({
    schema: newStaffSchema,
    defaultValues: {
      displayName: staffUser?.displayName ?? "",
      loginId: staffUser?.loginId ?? "",
      role: staffUser?.role ?? "staff",
      classIds: staffUser?.classIds ?? [],
    },
    async onSubmit({ loginId, ...profile }) {
      if (staffUser) {
        await updateStaff({ staffId: staffUser.id, ...profile }, `${profile.displayName} saved`);
      } else {
        await issueAccount({ ...request, ...profile, loginId });
        onIssued({ displayName: profile.displayName, loginId, password: request.password });
      }
      onClose();
    },
  });

  return (
    <FormSheet
      title={staffUser?.displayName ?? "New account"}
      submitLabel={staffUser ? "Save changes" : "Issue account"}
      submission={submission}
      actions={actions}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        type="name"
        hint={staffUser ? `Signs in as ${staffUser.loginId}.` : undefined}
      />
      {!staffUser && (
        <FormTextField
          control={control}
          name="loginId"
          label="Login ID"
          type="identifier"
          hint="What they type to sign in. It cannot be changed later."
        />
      )}
      <FormRadioGroup
        control={control}
        name="role"
        label="Role"
        hint="Admins work in every class, send notices and run the Office."
        options={ROLE_OPTIONS}
      />
      <FormCheckboxChips
        control={control}
        name="classIds"
        label="Classes"
        hint={classes.length === 0 ? "There are no classes yet. You can assign them later." : undefined}
        options={classes.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormSheet>
  );
}
