import CircleCheck from "lucide-react-native/icons/circle-check";
import { listRows } from "../../domain/roster/importPreview";
import { formatCount } from "../../domain/text";
import type { ImportReview } from "../../hooks/roster/useRosterImport";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScrollContent } from "../ui/ScrollContent";

interface DoneStepProps {
  review: ImportReview;
  onAssignStaff(): void;
  onClose(): void;
}

export function DoneStep({ review: { file, preview }, onAssignStaff, onClose }: DoneStepProps) {
  const newClassCount = preview.newClassNames.length;
  const results = [
    [listRows(preview, "new").length, "child added.", "children added."],
    [listRows(preview, "changed").length, "child updated.", "children updated."],
    [newClassCount, "class created.", "classes created."],
    [listRows(preview, "problem").length, "row left out.", "rows left out."],
  ] as const;
  const message = results
    .filter(([count]) => count > 0)
    .map(([count, singular, plural]) => formatCount(count, singular, plural))
    .join("\n");
  return (
    <Screen title="Import roster" subtitle={file.name} footer={<Button label="Done" onPress={onClose} />}>
      <ScrollContent>
        <EmptyState icon={CircleCheck} title="Roster imported" message={message}>
          {newClassCount > 0 && (
            <Button label="Assign staff to classes" variant="secondary" onPress={onAssignStaff} />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
