import House from "lucide-react-native/icons/house";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { EntryRow } from "../../domain/book/entryRows";
import { getHomeSleepMinutes, type ParentEntry } from "../../domain/book/parentEntry";
import { formatTemperature } from "../../domain/book/temperature";
import { formatDuration, formatTime, formatTimeInZone } from "../../domain/time/timeText";
import { useOpenedParentEntry } from "../../hooks/book/useOpenedParentEntry";
import type { LoadState } from "../../stores/loadState";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";

const MIN_FACT_WIDTH = 84;

function HomeFact({ label, value, detail }: { label: string; value: string | null; detail?: string | null }) {
  const flexBasis = MIN_FACT_WIDTH * useWindowDimensions().fontScale;
  if (!value) return null;
  return (
    <Column gap="none" style={[styles.fact, { flexBasis }]}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
      {!!detail && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
    </Column>
  );
}

function ParentEntryContent({ parentEntry }: { parentEntry: ParentEntry }) {
  const { timezone, temperatureUnit } = useWorkspace().facility;
  const { sleepHome, breakfast, temperature, message } = parentEntry;
  const sleepMinutes = getHomeSleepMinutes(parentEntry, timezone);
  return (
    <>
      {!!(sleepHome ?? temperature ?? breakfast) && (
        <Row wraps style={styles.facts}>
          <HomeFact
            label="Sleep"
            value={sleepMinutes === null ? null : formatDuration(sleepMinutes)}
            detail={sleepHome && `${formatTime(sleepHome.from)} – ${formatTime(sleepHome.to)}`}
          />
          <HomeFact label="Breakfast" value={breakfast} />
          <HomeFact
            label="Temp"
            value={temperature === null ? null : formatTemperature(temperature, temperatureUnit)}
          />
        </Row>
      )}
      {message !== "" && <AppText selectable>{message}</AppText>}
    </>
  );
}

function describeMissingEntry(state: LoadState<unknown>, { day, isLocked }: EntryRow): string {
  if (state.status === "loading") return "Loading…";
  if (state.status === "failed") return state.message;
  if (state.malformedIds.includes(day.id))
    return "The parent’s entry could not be read. Ask them to send it again.";
  return isLocked ? "Nothing was sent from home on this day." : "Nothing from home yet today.";
}

export function ParentEntryCard({ row }: { row: EntryRow }) {
  const { timezone } = useWorkspace().facility;
  const { state, parentEntry, markRead } = useOpenedParentEntry(row);
  return (
    <Card
      title="From home"
      icon={House}
      tone="brand"
      accessory={
        parentEntry && (
          <AppText variant="caption" color="secondaryText">
            {formatTimeInZone(parentEntry.sentAt, timezone)}
          </AppText>
        )
      }
    >
      {parentEntry ? (
        <ParentEntryContent parentEntry={parentEntry} />
      ) : (
        <AppText color="secondaryText">{describeMissingEntry(state, row)}</AppText>
      )}
      {parentEntry?.isUnread && <Button label="Mark as read" onPress={markRead} />}
      {state.status === "failed" && state.reason === "error" && (
        <Button label="Try again" variant="secondary" onPress={state.retry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: "flex-start" },
  fact: { flexGrow: 1, flexShrink: 1 },
});
