import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState } from "react";
import { View } from "react-native";
import { LAYOUT } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { describeListAge } from "../../domain/safety/describeListAge";
import { countRollCall, isChildMissing } from "../../domain/safety/rollCall";
import { formatAge } from "../../domain/time/timeText";
import { getMinutesBetween } from "../../domain/time/zonedTime";
import type { RollCallController } from "../../hooks/safety/useRollCall";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { useIsTablet } from "../../hooks/useIsTablet";
import { useNow } from "../../hooks/useNow";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { HeaderPills } from "../ui/HeaderPills";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Column } from "../ui/Stack";
import { FinishRollCallButton } from "./FinishRollCallButton";
import { MissingChildList } from "./MissingChildList";
import { RollCallGrid } from "./RollCallGrid";
import { RollCallVerdict } from "./RollCallVerdict";

/** Past this age, the marks on screen may belong to an earlier occasion. */
const RESTART_OFFER_MINUTES = 5;

interface ActiveRollCallProps {
  /** Null for a user with no class. */
  className: string | null;
  controller: RollCallController;
  onOpenSafetyCard(childId: string): void;
}

/** A tablet shows the list and the missing children side by side. A phone switches between them. */
export function ActiveRollCall({ className, controller, onOpenSafetyCard }: ActiveRollCallProps) {
  const styles = useStyles();
  const { timezone } = useWorkspace().facility;
  const isTablet = useIsTablet();
  const now = useNow();
  const [showsMissing, setShowsMissing] = useState(false);
  const { rollCall, roster, entries } = controller;
  const counts = countRollCall(entries);

  const headerContent = (
    <Column gap="tiny" style={isTablet && styles.tabletPills}>
      <HeaderPills
        label="Roll call for"
        options={[
          ...(className === null ? [] : [{ value: false, label: className }]),
          { value: true, label: "Whole facility" },
        ]}
        value={controller.isWholeFacility}
        onChange={controller.setWholeFacility}
      />
      {!isTablet && (
        <HeaderPills
          label="Show children"
          options={[
            { value: false, label: "Seen", count: `${counts.seenCount} of ${counts.totalCount}` },
            { value: true, label: "Missing", count: counts.missingCount },
          ]}
          value={showsMissing}
          onChange={setShowsMissing}
        />
      )}
    </Column>
  );

  return (
    <Screen
      title="Roll call"
      subtitle={roster.isLive ? "Live list" : describeListAge(roster.listSyncedAt, now, timezone)}
      actions={isTablet && headerContent}
      headerContent={!isTablet && headerContent}
      footer={roster.loadState.status === "ready" && <FinishRollCallButton controller={controller} />}
    >
      <Loaded state={roster.loadState}>
        {() => (
          <View style={styles.panes}>
            {(isTablet || !showsMissing) && (
              <View style={styles.pane}>
                <RollCallGrid controller={controller} />
              </View>
            )}
            {(isTablet || showsMissing) && (
              <View style={isTablet ? styles.sidePane : styles.pane}>
                <MissingChildList
                  missingChildren={entries.filter(isChildMissing)}
                  roster={roster}
                  header={<RollCallVerdict counts={counts} unlistedClassIds={roster.unlistedClassIds} />}
                  onOpenSafetyCard={onOpenSafetyCard}
                />
              </View>
            )}
          </View>
        )}
      </Loaded>
      {rollCall && getMinutesBetween(rollCall.startedAt, now) >= RESTART_OFFER_MINUTES && (
        <Banner
          isInset
          tone="warning"
          icon={RotateCcw}
          message={`Started: ${formatAge(rollCall.startedAt, now, timezone)}`}
        >
          <Button variant="text" label="Start again" onPress={controller.restartRollCall} />
        </Banner>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabletPills: { width: LAYOUT.listPaneWidth },
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  sidePane: { width: LAYOUT.listPaneWidth, borderLeftWidth: 1, borderColor: colors.border },
}));
