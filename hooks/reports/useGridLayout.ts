import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import type { DateRange } from "../../domain/reports/dateRange";
import type { RegisterColumn } from "../../domain/reports/register";
import { listRegisterColumns } from "../../domain/reports/registerTotals";
import { useIsTablet } from "../useIsTablet";
import { useToday } from "../useNow";

const DAYS_PER_WEEK = 7;
const DIGIT_WIDTH = 8;

/** At the default text size. A phone has no total columns and shows the totals under the name. */
const PHONE_WIDTHS = { minName: 124, minCell: 28, maxCell: 30, totals: [] };
const TABLET_WIDTHS = { minName: 170, minCell: 24, maxCell: 44, totals: [62, 58, 88] };

export interface GridLayout {
  /** The dates that fit on screen. */
  columns: RegisterColumn[];
  cellWidth: number;
  /** One for each total column. */
  totalWidths: number[];
}

export interface GridPaging {
  hasEarlierDates: boolean;
  hasLaterDates: boolean;
  shiftPage(direction: -1 | 1): void;
}

/** Shows the whole range where it fits, and otherwise as many whole weeks at a time as fit, first those up to today. */
export function useGridLayout(
  { from, to }: DateRange,
  rowCount: number,
): { layout: GridLayout; paging: GridPaging } {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const widths = useIsTablet() ? TABLET_WIDTHS : PHONE_WIDTHS;
  const today = useToday();
  const allColumns = useMemo(() => listRegisterColumns({ from, to }), [from, to]);
  const [requestedEndIndex, setRequestedEndIndex] = useState(
    allColumns.findIndex(({ date }) => date === today) + 1,
  );

  const totalWidths = useMemo(() => widths.totals.map((total) => total * fontScale), [widths, fontScale]);
  // A date's total has at most as many digits as `rowCount`.
  const minCellWidth = Math.max(widths.minCell, String(rowCount).length * DIGIT_WIDTH) * fontScale;
  const rowWidth = width - insets.left - insets.right - 2 * SPACING.gutter;
  const datesWidth = rowWidth - widths.minName - totalWidths.reduce((sum, total) => sum + total, 0);
  const fittingCount = Math.max(1, Math.floor(datesWidth / minCellWidth));
  const wholeWeeksCount = fittingCount - (fittingCount % DAYS_PER_WEEK) || fittingCount;
  const pageSize = fittingCount >= allColumns.length ? allColumns.length : wholeWeeksCount;
  const endIndex = Math.min(Math.max(requestedEndIndex, pageSize), allColumns.length);
  const cellWidth = Math.floor(
    Math.min(datesWidth / pageSize, Math.max(minCellWidth, widths.maxCell * fontScale)),
  );

  const layout = useMemo(
    () => ({
      columns: allColumns.slice(endIndex - pageSize, endIndex),
      cellWidth,
      totalWidths,
    }),
    [allColumns, endIndex, pageSize, cellWidth, totalWidths],
  );
  return {
    layout,
    paging: {
      hasEarlierDates: endIndex > pageSize,
      hasLaterDates: endIndex < allColumns.length,
      shiftPage: (direction) => setRequestedEndIndex(endIndex + direction * pageSize),
    },
  };
}
