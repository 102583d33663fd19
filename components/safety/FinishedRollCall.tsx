import { StyleSheet, View } from "react-native";
import { LAYOUT } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { countRollCall, isChildMissing, type RollCall } from "../../domain/safety/rollCall";
import { formatTimeInZone } from "../../domain/time/timeText";
import type { RollCallController } from "../../hooks/safety/useRollCall";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { MissingChildList } from "./MissingChildList";
import { RollCallVerdict } from "./RollCallVerdict";

interface FinishedRollCallProps {
  rollCall: RollCall;
  controller: RollCallController;
  onOpenSafetyCard(childId: string): void;
}

/** The result. The contacts of anyone missing stay on screen, because the search goes on after the record closes. */
export function FinishedRollCall({
  rollCall,
  controller: { roster, isSynced },
  onOpenSafetyCard,
}: FinishedRollCallProps) {
  const { timezone } = useWorkspace().facility;
  const details = [
    rollCall.note,
    `Started ${formatTimeInZone(rollCall.startedAt, timezone)}`,
    rollCall.finishedAt && `Finished ${formatTimeInZone(rollCall.finishedAt, timezone)}`,
  ];
  return (
    <View style={styles.column}>
      <MissingChildList
        missingChildren={rollCall.children.filter(isChildMissing)}
        roster={roster}
        onOpenSafetyCard={onOpenSafetyCard}
        header={
          <Card>
            <RollCallVerdict
              counts={countRollCall(rollCall.children)}
              unlistedClassIds={rollCall.unlistedClassIds}
            />
            <AppText variant="strong">{details.filter(Boolean).join(" · ")}</AppText>
            <AppText color="secondaryText">
              {isSynced
                ? "Saved in the drill log."
                : "Saved on this device. It reaches the drill log when it syncs."}
            </AppText>
          </Card>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: LAYOUT.readableWidth, alignSelf: "center" },
});
