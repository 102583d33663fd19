import { memo } from "react";
import type { RegisterColumn, RegisterRow } from "../../../domain/reports/register";
import { sumRows } from "../../../domain/reports/registerTotals";
import {
  describeMissingDepartures,
  describeTotals,
  listTotalTexts,
} from "../../../domain/reports/reportText";
import type { GridLayout } from "../../../hooks/reports/useGridLayout";
import { AppText } from "../../ui/AppText";
import { Touchable } from "../../ui/Touchable";
import { GridLine } from "./GridLine";
import { MarkSymbol } from "./MarkSymbol";

interface ChildLineProps {
  row: RegisterRow;
  layout: GridLayout;
  onPress?(childId: string): void;
}

export const ChildLine = memo(function ChildLine({ row, layout, onPress }: ChildLineProps) {
  const totals = sumRows([row]);
  const warning = totals.missingDepartureCount > 0 && describeMissingDepartures(totals.missingDepartureCount);
  const withdrawnText = row.isWithdrawn && "Withdrawn";

  function renderCell({ index }: RegisterColumn) {
    const cell = row.cells[index];
    return cell && <MarkSymbol mark={cell.mark} width={layout.cellWidth} />;
  }

  const line = (
    <GridLine
      layout={layout}
      renderCell={renderCell}
      totalTexts={listTotalTexts(totals)}
      totalsCaption={describeTotals(totals)}
    >
      <AppText variant="strong">{row.name}</AppText>
      {withdrawnText && (
        <AppText variant="caption" color="secondaryText">
          {withdrawnText}
        </AppText>
      )}
      {warning && (
        <AppText variant="badge" tone="warning">
          {warning}
        </AppText>
      )}
    </GridLine>
  );
  if (!onPress) return line;
  return (
    <Touchable
      aria-label={[row.name, withdrawnText, describeTotals(totals), warning].filter(Boolean).join(", ")}
      onPress={() => onPress(row.childId)}
    >
      {line}
    </Touchable>
  );
});
