import { memo } from "react";
import { View } from "react-native";
import type { RegisterColumn, RegisterRow } from "../../../domain/reports/register";
import { countAttendedOnDate, sumRows } from "../../../domain/reports/registerTotals";
import { describeTotals, listTotalTexts } from "../../../domain/reports/reportText";
import type { GridLayout } from "../../../hooks/reports/useGridLayout";
import { AppText } from "../../ui/AppText";
import { GridLine } from "./GridLine";

interface TotalLineProps {
  label: string;
  rows: readonly RegisterRow[];
  layout: GridLayout;
}

/** How many of `rows` were present on each date, and their totals for the range. */
export const TotalLine = memo(function TotalLine({ label, rows, layout }: TotalLineProps) {
  const totals = sumRows(rows);
  const renderCell = (column: RegisterColumn) => (
    <AppText variant="badge" color="primary" numberOfLines={1} adjustsFontSizeToFit>
      {countAttendedOnDate(rows, column)}
    </AppText>
  );
  return (
    <View accessible role="group" aria-label={`${label}, ${describeTotals(totals)}`}>
      <GridLine
        isShaded
        layout={layout}
        renderCell={renderCell}
        totalTexts={listTotalTexts(totals)}
        totalsCaption={describeTotals(totals)}
      >
        <AppText variant="label" color="primary">
          {label}
        </AppText>
      </GridLine>
    </View>
  );
});
