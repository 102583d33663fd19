import { useWorkspace } from "../../contexts/WorkspaceContext";
import { Chip } from "./Chip";
import { Field } from "./Field";
import { Row } from "./Stack";

interface AudienceChipsProps {
  /** The chip for an empty `classIds`, such as "All parents". */
  everyoneLabel: string;
  classIds: readonly string[];
  onChange(classIds: string[]): void;
  error?: string | null;
}

/** Chooses everyone, or any of the facility's classes. */
export function AudienceChips({ everyoneLabel, classIds, onChange, error }: AudienceChipsProps) {
  const { classes } = useWorkspace();

  function toggleClass(toggledId: string): void {
    onChange(classes.map(({ id }) => id).filter((id) => classIds.includes(id) !== (id === toggledId)));
  }

  return (
    <Field label="Audience" error={error}>
      <Row role="group" aria-label="Audience" wraps>
        <Chip
          role="checkbox"
          label={everyoneLabel}
          isSelected={classIds.length === 0}
          onPress={() => onChange([])}
        />
        {classes.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={classIds.includes(id)}
            onPress={() => toggleClass(id)}
          />
        ))}
      </Row>
    </Field>
  );
}
