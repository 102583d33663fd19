import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { listRows, type ImportPreview } from "../../domain/roster/importPreview";
import { formatCount } from "../../domain/text";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Stack";

export function PreviewSummary({
  preview,
  onChangeAnswers,
}: {
  preview: ImportPreview;
  onChangeAnswers(): void;
}) {
  const { questions, newClassNames, newGuardianCount, ignoredColumns, ignoredSheets } = preview;
  const problemCount = listRows(preview, "problem").length;
  const facts = [
    ["New classes", newClassNames.join(", ")],
    ["New guardians", newGuardianCount > 0 ? String(newGuardianCount) : ""],
    ["Ignored columns", ignoredColumns.join(", ") || "none"],
    ["Ignored sheets", ignoredSheets.join(", ")],
  ].filter(([, text]) => text);
  return (
    <Column gap="small">
      {problemCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`${formatCount(problemCount, "row")} with a problem will be left out. You can fix the file and import it again.`}
        />
      )}
      <Card
        tone="brand"
        title="Nothing is saved yet"
        accessory={
          questions.length > 0 && <Button label="Change answers" variant="text" onPress={onChangeAnswers} />
        }
      >
        <Column gap="tiny">
          {facts.map(([label, text]) => (
            <AppText key={label} variant="caption">
              <AppText variant="captionStrong">{label}:</AppText> {text}
            </AppText>
          ))}
        </Column>
      </Card>
    </Column>
  );
}
