import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useNow } from "../../hooks/useNow";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Stack";
import { List } from "../ui/List";
import type { ReadStatusRow } from "./readStatusRows";
import { RecipientRow } from "./RecipientRow";
import { UnreachedChildCard } from "./UnreachedChildCard";

interface ReadStatusListProps {
  rows: ReadStatusRow[];
  header?: ReactElement;
  onExpand(): void;
}

export function ReadStatusList({ rows, header, onExpand }: ReadStatusListProps) {
  const now = useNow();

  function renderRow(row: ReadStatusRow) {
    switch (row.type) {
      case "heading":
        return (
          <Row wraps style={styles.heading}>
            <AppText variant="label" color="secondaryText" role="heading" aria-level={2}>
              {row.title}
            </AppText>
            <AppText variant="captionStrong">{row.detail}</AppText>
          </Row>
        );
      case "child":
        return <UnreachedChildCard {...row.unreachedChild} />;
      case "expander":
        return (
          <Button variant="secondary" label={`Show all ${row.childCount} children`} onPress={onExpand} />
        );
      case "allReached":
        return <Banner tone="success" icon={CircleCheck} message="A parent of every child has read it." />;
      case "recipient":
        return (
          <Card role="group" aria-label={`${row.recipient.name}, ${row.className}`}>
            <RecipientRow recipient={row.recipient} now={now} />
          </Card>
        );
    }
  }

  return (
    <List
      data={rows}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
  row: { paddingVertical: SPACING.tiny },
  heading: { justifyContent: "space-between", marginTop: SPACING.medium, marginHorizontal: SPACING.tiny },
});
