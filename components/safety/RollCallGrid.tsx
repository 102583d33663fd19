import Users from "lucide-react-native/icons/users";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { LAYOUT, SPACING } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { listAllowedContacts } from "../../domain/safety/contacts";
import { buildRollCallSections, type RollCallSection } from "../../domain/safety/rollCallSections";
import type { RollCallEntry } from "../../domain/safety/rollCallRoster";
import type { RollCallController } from "../../hooks/safety/useRollCall";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { List } from "../ui/List";
import { Column } from "../ui/Stack";
import { RollCallTile } from "./RollCallTile";

const MIN_COLUMN_WIDTH = 360;

type GridItem = RollCallSection | RollCallEntry;

function isSection(item: GridItem): item is RollCallSection {
  return "entries" in item;
}

export function RollCallGrid({
  controller: { entries, roster, setSeen },
}: {
  controller: RollCallController;
}) {
  const { classes } = useWorkspace();
  const { width } = useWindowDimensions();
  const [showsAway, setShowsAway] = useState(false);
  const columnCount = Math.max(1, Math.floor((width - LAYOUT.listPaneWidth) / MIN_COLUMN_WIDTH));
  const { items, awayCount } = useMemo(() => {
    const { mainSections, awaySection } = buildRollCallSections(entries, classes, roster.unlistedClassIds);
    const sections =
      showsAway && awaySection.entries.length > 0 ? [...mainSections, awaySection] : mainSections;
    return {
      items: sections.flatMap<GridItem>((section) => [section, ...section.entries]),
      awayCount: awaySection.entries.length,
    };
  }, [entries, classes, roster.unlistedClassIds, showsAway]);

  function renderItem({ item }: { item: GridItem }) {
    if (isSection(item))
      return (
        <Column gap="tiny" style={styles.heading}>
          <AppText role="heading" aria-level={2} variant="label" color="secondaryText">
            {item.title}
          </AppText>
          {item.notice !== null && (
            <AppText variant="captionStrong" tone="warning">
              {item.notice}
            </AppText>
          )}
        </Column>
      );
    const contacts = item.child ? listAllowedContacts(item.child, roster.guardians) : [];
    return (
      <RollCallTile entry={item} contact={contacts.find((contact) => contact.phone)} onChange={setSeen} />
    );
  }

  return (
    <List
      data={items}
      numColumns={columnCount}
      renderItem={renderItem}
      keyExtractor={(item) => (isSection(item) ? `section/${item.id}` : item.childId)}
      getItemType={(item) => (isSection(item) ? "section" : "child")}
      overrideItemLayout={(layout, item) => {
        layout.span = isSection(item) ? columnCount : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon={Users}
          title="Nobody is stamped in"
          message="Children appear here once their arrival is recorded."
        />
      }
      ListFooterComponent={
        showsAway || awayCount === 0 ? null : (
          <Button
            variant="secondary"
            label={`Someone else here? Show ${awayCount} not stamped in`}
            onPress={() => setShowsAway(true)}
            style={styles.heading}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.medium },
  heading: { margin: SPACING.tiny, marginTop: SPACING.medium },
});
