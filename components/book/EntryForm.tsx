import { useNavigation } from "@react-navigation/native";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShieldPlus from "lucide-react-native/icons/shield-plus";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { EntryRow } from "../../domain/book/entryRows";
import { useNow, useToday } from "../../hooks/useNow";
import { useQueueItems } from "../../hooks/useQueue";
import { useStaffNames } from "../../hooks/useStaffNames";
import { describeStatus } from "../attendance/describeStatus";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ScrollContent } from "../ui/ScrollContent";
import { Row } from "../ui/Stack";
import { LateAdditionsCard } from "./LateAdditionsCard";
import { MealsCard } from "./MealsCard";
import { NapsCard } from "./NapsCard";
import { NoteCard } from "./NoteCard";
import { ParentEntryCard } from "./ParentEntryCard";
import { PhotosCard } from "./PhotosCard";
import { TemperatureCard } from "./TemperatureCard";
import { ToiletsCard } from "./ToiletsCard";

function ChildSummary({ row: { day } }: { row: EntryRow }) {
  const navigation = useNavigation();
  const { text, tone, icon } = describeStatus(day, useNow(), useToday(), useWorkspace().facility.timezone);
  return (
    <Row wraps style={styles.summary}>
      <Badge label={text} tone={tone} icon={icon} />
      <Button
        variant="text"
        icon={ShieldPlus}
        label="Safety card"
        onPress={() => navigation.navigate("SafetyCard", { childId: day.childId })}
      />
    </Row>
  );
}

function WaitingChangesBanner({ row: { entry, waitingNapItems } }: { row: EntryRow }) {
  const unappliedItem = useQueueItems("dailyEntry", "colleagueItems").find(
    ({ action }) => action.documentId === entry.id && !entry.appliedActionIds.includes(action.id),
  );
  const item = unappliedItem ?? waitingNapItems[0];
  const getStaffName = useStaffNames(item ? [item.action.authorId] : []);
  if (!item) return null;
  const message = `${getStaffName(item.action.authorId)} left changes to this entry on this device. They sync when that person signs in here.`;
  return <Banner tone="warning" icon={RefreshCw} message={message} />;
}

/** The parent's entry and the facility's record for one child. Give it the entry's id as its `key`. */
export function EntryForm({ row, isEditable }: { row: EntryRow; isEditable: boolean }) {
  const cardProps = { row, isEditable, record: isEditable ? row.record : row.entry };
  return (
    <ScrollContent isWide>
      <ChildSummary row={row} />
      <WaitingChangesBanner row={row} />
      <ParentEntryCard row={row} />
      <Row wraps gap="medium" style={styles.cards}>
        <MealsCard {...cardProps} />
        <NapsCard {...cardProps} />
        <ToiletsCard {...cardProps} />
        <TemperatureCard {...cardProps} />
        <NoteCard {...cardProps} />
        <PhotosCard {...cardProps} />
      </Row>
      <LateAdditionsCard row={row} isEditable={isEditable} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "space-between", marginTop: -SPACING.medium, marginBottom: -SPACING.small },
  cards: { alignItems: "stretch" },
});
