import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import { useWorkspace } from "../../../contexts/WorkspaceContext";
import { presentToast } from "../../../stores/toastStore";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Field } from "../../ui/Field";
import { FieldRow } from "../FieldRow";

export interface IssuedCredentials {
  displayName: string;
  loginId: string;
  password: string;
}

export function CredentialsCard({ credentials, onDone }: { credentials: IssuedCredentials; onDone(): void }) {
  const { facility } = useWorkspace();
  const details = [
    { label: "Facility code", value: facility.code },
    { label: "Login ID", value: credentials.loginId },
    { label: "Temporary password", value: credentials.password },
  ];

  async function copyDetails() {
    const text = details.map(({ label, value }) => `${label}: ${value}`).join("\n");
    const isCopied = await setStringAsync(text).catch(() => false);
    presentToast(
      isCopied
        ? { message: "Sign-in details copied", tone: "success" }
        : { message: "This device could not copy. Write the details down.", tone: "danger" },
    );
  }

  return (
    <Card title={`Sign-in details for ${credentials.displayName}`} icon={KeyRound}>
      <AppText color="secondaryText">
        Hand these over now: the password is not shown again. They choose their own when they sign in.
      </AppText>
      {details.map(({ label, value }) => (
        <Field key={label} label={label}>
          <AppText selectable variant="title">
            {value}
          </AppText>
        </Field>
      ))}
      <FieldRow minFieldWidth={120}>
        <Button label="Copy" icon={Copy} variant="secondary" onPress={copyDetails} />
        <Button label="Done" onPress={onDone} />
      </FieldRow>
    </Card>
  );
}
