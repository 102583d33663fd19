import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useMemo, useState } from "react";
import { listGroups, type Group } from "../../../domain/groupItems";
import type { DateRange } from "../../../domain/reports/dateRange";
import type { RegisterRow } from "../../../domain/reports/register";
import { countChildren, sumRows } from "../../../domain/reports/registerTotals";
import { describeMissingDepartures } from "../../../domain/reports/reportText";
import { formatCount } from "../../../domain/text";
import { useGridLayout } from "../../../hooks/reports/useGridLayout";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { List } from "../../ui/List";
import { ChildLine } from "./ChildLine";
import { GridHeading } from "./GridHeading";
import { MarkLegend } from "./MarkLegend";
import { TotalLine } from "./TotalLine";

/** A class's heading, which holds all of its rows, or one child's row. */
type GridItem = Group<RegisterRow> | RegisterRow;

function listGridItems(rows: RegisterRow[], showsOnlyMissing: boolean): GridItem[] {
  return listGroups(rows, (row) => row.classId).flatMap((classRows): GridItem[] => {
    const shownRows = classRows.filter(
      (row) => !showsOnlyMissing || sumRows([row]).missingDepartureCount > 0,
    );
    return shownRows.length > 0 ? [classRows, ...shownRows] : [];
  });
}

interface RegisterGridProps {
  rows: RegisterRow[];
  range: DateRange;
  onOpenChild(childId: string): void;
}

export function RegisterGrid({ rows, range, onOpenChild }: RegisterGridProps) {
  const { layout, paging } = useGridLayout(range, rows.length);
  const handleOpenChild = useStableCallback(onOpenChild);
  const [isMissingFilterOn, setIsMissingFilterOn] = useState(false);
  const { missingDepartureCount } = useMemo(() => sumRows(rows), [rows]);
  const showsOnlyMissing = isMissingFilterOn && missingDepartureCount > 0;
  const items = useMemo(() => listGridItems(rows, showsOnlyMissing), [rows, showsOnlyMissing]);
  const hasSeveralClasses = new Set(rows.map((row) => row.classId)).size > 1;

  const summary = (
    <>
      {missingDepartureCount > 0 && (
        <Banner
          isInset
          tone="warning"
          icon={CircleAlert}
          message={describeMissingDepartures(missingDepartureCount)}
        >
          <Button
            variant="text"
            label={showsOnlyMissing ? "Show all" : "Show them"}
            onPress={() => setIsMissingFilterOn(!showsOnlyMissing)}
          />
        </Banner>
      )}
      {hasSeveralClasses && (
        <TotalLine
          label={formatCount(countChildren(rows), "child", "children")}
          rows={rows}
          layout={layout}
        />
      )}
    </>
  );
  return (
    <>
      <GridHeading layout={layout} paging={paging} />
      <List
        key={String(showsOnlyMissing)}
        data={items}
        keyExtractor={(item) => (Array.isArray(item) ? item[0].classId : `${item.classId}/${item.childId}`)}
        getItemType={(item) => (Array.isArray(item) ? "class" : "child")}
        renderItem={({ item }) =>
          Array.isArray(item) ? (
            <TotalLine label={item[0].className} rows={item} layout={layout} />
          ) : (
            <ChildLine row={item} layout={layout} onPress={handleOpenChild} />
          )
        }
        ListHeaderComponent={summary}
        ListFooterComponent={<MarkLegend symbolWidth={layout.cellWidth} />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
