import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { RollCallCounts } from "../../domain/safety/rollCall";
import { formatCount } from "../../domain/text";
import { AppText } from "../ui/AppText";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Stack";

interface RollCallVerdictProps {
  counts: RollCallCounts;
  unlistedClassIds: readonly string[];
}

export function RollCallVerdict({
  counts: { seenCount, missingCount, totalCount },
  unlistedClassIds,
}: RollCallVerdictProps) {
  const unlistedClasses = useWorkspace().classes.filter(({ id }) => unlistedClassIds.includes(id));
  const isComplete = missingCount === 0 && unlistedClasses.length === 0;
  const tone = isComplete ? "success" : "danger";

  function getHeading(): string {
    if (missingCount > 0) return `${formatCount(missingCount, "child", "children")} missing`;
    return isComplete ? "Everyone is accounted for" : "Not every class was checked";
  }

  return (
    <Row role="status" gap="medium">
      <IconTile glyph={isComplete ? CircleCheck : CircleAlert} tone={tone} size={52} />
      <Column gap="none" fills>
        <AppText variant="title" tone={tone}>
          {getHeading()}
        </AppText>
        <AppText color="secondaryText">
          {seenCount} of {totalCount} seen
        </AppText>
        {unlistedClasses.length > 0 && (
          <AppText tone="danger">No list for {unlistedClasses.map(({ name }) => name).join(", ")}</AppText>
        )}
      </Column>
    </Row>
  );
}
