import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LAYOUT, SPACING } from "../../constants/theme";
import { listRows, ROW_STATUSES, type RowStatus } from "../../domain/roster/importPreview";
import { formatCount } from "../../domain/text";
import type { ImportReview, RosterImport } from "../../hooks/roster/useRosterImport";
import { useIsTablet } from "../../hooks/useIsTablet";
import { EmptyState } from "../ui/EmptyState";
import { HeaderPills } from "../ui/HeaderPills";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { ScrollContent } from "../ui/ScrollContent";
import { Column } from "../ui/Stack";
import { ImportFooter } from "./ImportFooter";
import { PreviewRowCard } from "./PreviewRowCard";
import { PreviewSummary } from "./PreviewSummary";

const STATUS_TEXTS: Record<RowStatus, { label: string; emptyTitle: string }> = {
  new: { label: "New", emptyTitle: "No new children" },
  changed: { label: "Changed", emptyTitle: "No changes" },
  unchanged: { label: "Unchanged", emptyTitle: "No unchanged children" },
  problem: { label: "Problems", emptyTitle: "No problems" },
};

/** The preview opens on the rows that most need checking. */
const STATUS_PRIORITY: RowStatus[] = ["problem", "changed", "new"];

export function PreviewStep({ rosterImport, review }: { rosterImport: RosterImport; review: ImportReview }) {
  const { file, preview } = review;
  const isTablet = useIsTablet();
  const countRows = (rowStatus: RowStatus) => listRows(preview, rowStatus).length;
  const [status, setStatus] = useState(() => STATUS_PRIORITY.find(countRows) ?? "unchanged");
  const importCount = countRows("new") + countRows("changed");
  const options = ROW_STATUSES.map((value) => ({
    value,
    label: STATUS_TEXTS[value].label,
    count: countRows(value),
  }));
  const summary = <PreviewSummary preview={preview} onChangeAnswers={rosterImport.reopenQuestions} />;
  return (
    <Screen
      title="Check the preview"
      subtitle={file.name}
      headerContent={<HeaderPills label="Show rows" options={options} value={status} onChange={setStatus} />}
      footer={
        <ImportFooter
          rosterImport={rosterImport}
          label={importCount > 0 ? `Import ${formatCount(importCount, "child", "children")}` : "Import"}
          disabledReason={importCount === 0 && "This file has nothing to add or change."}
          onPress={rosterImport.importRoster}
        />
      }
    >
      <View style={styles.panes}>
        {isTablet && (
          <View style={styles.summaryPane}>
            <ScrollContent>{summary}</ScrollContent>
          </View>
        )}
        <Column fills>
          <List
            key={status}
            data={listRows(preview, status)}
            keyExtractor={({ location }) => location}
            renderItem={({ item }) => <PreviewRowCard row={item} />}
            ListHeaderComponent={isTablet ? null : summary}
            ListHeaderComponentStyle={styles.listHeader}
            ListEmptyComponent={
              <EmptyState
                icon={ListChecks}
                title={STATUS_TEXTS[status].emptyTitle}
                message="Tap another count above to see its rows."
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.listContent}
          />
        </Column>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  summaryPane: { width: LAYOUT.listPaneWidth },
  listHeader: { paddingBottom: SPACING.medium },
  listContent: { padding: SPACING.gutter },
});
