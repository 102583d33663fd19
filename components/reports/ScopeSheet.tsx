import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { ReportScope } from "../../domain/reports/reportFilter";
import { FACILITY_SCOPE_NAME } from "../../hooks/reports/useReportHeading";
import { Field } from "../ui/Field";
import { RadioGroup } from "../ui/RadioGroup";
import { Sheet } from "../ui/Sheet";
import { ChildSearch } from "./ChildSearch";

/** What a report can be narrowed to. The values are shown to the user. */
export type ScopeChoice = "class" | "child" | "class or child";

interface ScopeSheetProps {
  choice: ScopeChoice;
  scope: ReportScope;
  onChange(scope: ReportScope): void;
  onClose(): void;
}

export function ScopeSheet({ choice, scope, onChange, onClose }: ScopeSheetProps) {
  const { classes } = useWorkspace();
  const classOptions = [
    { value: null, label: FACILITY_SCOPE_NAME },
    ...classes.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function applyScope(chosenScope: ReportScope) {
    onClose();
    onChange(chosenScope);
  }

  return (
    <Sheet title={`Choose a ${choice}`} onClose={onClose}>
      {choice !== "class" && (
        <ChildSearch
          listsChildrenAtOnce={choice === "child"}
          onSelect={(childId) => applyScope({ classId: null, childId })}
        />
      )}
      {choice !== "child" && (
        <Field label="Class">
          <RadioGroup<string | null>
            label="Class"
            options={classOptions}
            value={scope.childId ? undefined : scope.classId}
            onChange={(classId) => applyScope({ classId, childId: null })}
          />
        </Field>
      )}
    </Sheet>
  );
}
