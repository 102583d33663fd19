import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Notice } from "../../domain/notices/notice";
import type { ReadStatus } from "../../domain/notices/readStatus";
import { useIsTablet } from "../../hooks/useIsTablet";
import { Card } from "../ui/Card";
import { PushStatus } from "./PushStatus";
import { ReadRatio } from "./ReadRatio";
import { ReadStatusList } from "./ReadStatusList";
import { buildClassRows, buildUnreachedRows } from "./readStatusRows";

const COLLAPSED_CHILD_COUNT = 5;

/** The families to call and then every parent by class: one list on a phone, and two side by side on a tablet. */
export function ReadStatusBoard({ notice, status }: { notice: Notice; status: ReadStatus }) {
  const isTablet = useIsTablet();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandChildren = () => setIsExpanded(true);
  const maxChildCount = isTablet || isExpanded ? Infinity : COLLAPSED_CHILD_COUNT;
  const unreachedRows = useMemo(() => buildUnreachedRows(status, maxChildCount), [status, maxChildCount]);
  const classRows = useMemo(() => buildClassRows(status), [status]);

  const summary = (
    <Card role="group" aria-label="Summary">
      <ReadRatio notice={notice} />
      <PushStatus notice={notice} />
    </Card>
  );

  if (!isTablet)
    return (
      <ReadStatusList header={summary} rows={[...unreachedRows, ...classRows]} onExpand={expandChildren} />
    );
  return (
    <View style={styles.panes}>
      <ReadStatusList header={summary} rows={unreachedRows} onExpand={expandChildren} />
      <ReadStatusList rows={classRows} onExpand={expandChildren} />
    </View>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: "row" } });
