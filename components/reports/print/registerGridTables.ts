import { listGroups, type Group } from "../../../domain/groupItems";
import { formatDateRange, MAX_MONTH_DAYS, type DateRange } from "../../../domain/reports/dateRange";
import { html, type Html, type HtmlValue } from "../../../domain/reports/html";
import {
  MARK_TEXT,
  REGISTER_MARKS,
  type RegisterColumn,
  type RegisterRow,
} from "../../../domain/reports/register";
import {
  countAttendedOnDate,
  countChildren,
  listRegisterColumns,
  sumRows,
} from "../../../domain/reports/registerTotals";
import { listTotalTexts, TOTAL_HEADINGS } from "../../../domain/reports/reportText";
import { formatCount } from "../../../domain/text";
import { formatDate } from "../../../domain/time/zonedTime";
import { MARK_TONES } from "../register/markTones";
import { renderTable } from "./printFrame";

/** The dates of one printed table. */
interface GridPeriod {
  label: string;
  shownColumns: RegisterColumn[];
  totalledColumns: RegisterColumn[];
}

const LEGEND = html`<p class="legend secondary">
  ${REGISTER_MARKS.map(
    (mark) =>
      html`<span
        ><b class="${MARK_TONES[mark]}">${MARK_TEXT[mark].symbol}</b> ${MARK_TEXT[mark].label}</span
      >`,
  )}
</p>`;

/** A page fits 31 dates. A longer range prints month by month, followed by its totals. */
function listPeriods(range: DateRange): GridPeriod[] {
  const columns = listRegisterColumns(range);
  const label = formatDateRange(range);
  if (columns.length <= MAX_MONTH_DAYS) return [{ label, shownColumns: columns, totalledColumns: columns }];
  const months = listGroups(columns, ({ date }) => formatDate(date, "yyyy-MM")).map((monthColumns) => ({
    label: formatDate(monthColumns[0].date, "LLLL yyyy"),
    shownColumns: monthColumns,
    totalledColumns: monthColumns,
  }));
  return [...months, { label: `Totals for ${label}`, shownColumns: [], totalledColumns: columns }];
}

function renderTotalCells(rows: RegisterRow[], period: GridPeriod): Html[] {
  return listTotalTexts(sumRows(rows, period.totalledColumns)).map((text) => html`<td>${text}</td>`);
}

function renderChildLine(row: RegisterRow, period: GridPeriod): Html {
  const markCells = period.shownColumns.map(({ index }) => {
    const mark = row.cells[index]?.mark;
    return mark ? html`<td class="${MARK_TONES[mark]}">${MARK_TEXT[mark].symbol}</td>` : html`<td></td>`;
  });
  return html`<tr>
    <th scope="row"><bdi>${row.name}</bdi> ${row.isWithdrawn && html`<i class="secondary">Withdrawn</i>`}</th>
    ${markCells}${renderTotalCells([row], period)}
  </tr>`;
}

function renderCountLine(label: string, rows: RegisterRow[], period: GridPeriod, className = ""): Html {
  const countCells = period.shownColumns.map((column) => {
    const count = countAttendedOnDate(rows, column);
    return html`<td class="${count !== null && count >= 1000 && "four-digits"}">${count}</td>`;
  });
  return html`<tr class="${className}">
    <th scope="row">${label}</th>
    ${countCells}${renderTotalCells(rows, period)}
  </tr>`;
}

function renderGrid(title: string, rows: RegisterRow[], period: GridPeriod, lines: Html[]): Html {
  const dateColumns = period.shownColumns.map(({ date }) => ({
    heading: html`${formatDate(date, "ccccc")}<br />${formatDate(date, "d")}`,
  }));
  return renderTable({
    title,
    subtitle: `${period.label} · ${formatCount(countChildren(rows), "child", "children")}`,
    className: "grid",
    columns: [
      { heading: "Name", widthPercent: 17 },
      ...dateColumns,
      ...TOTAL_HEADINGS.map((heading) => ({ heading, widthPercent: heading === "Hours" ? 7 : 4.8 })),
    ],
    rows: [lines, renderCountLine("Total present", rows, period, "total")],
  });
}

function renderClassGrid(classRows: Group<RegisterRow>, period: GridPeriod): Html {
  const childLines = classRows.map((row) => renderChildLine(row, period));
  const grid = renderGrid(classRows[0].className, classRows, period, childLines);
  return html`<section class="unbroken">${grid}${period.shownColumns.length > 0 && LEGEND}</section>`;
}

function renderPeriod(allRows: RegisterRow[], period: GridPeriod): HtmlValue {
  const rows = allRows.filter(({ cells }) => period.totalledColumns.some(({ index }) => cells[index]));
  const classes = listGroups(rows, (row) => row.classId);
  const classLines = classes.map((classRows) => renderCountLine(classRows[0].className, classRows, period));
  return [
    classes.length > 1 &&
      html`<section class="unbroken">${renderGrid("Present by class", rows, period, classLines)}</section>`,
    classes.map((classRows) => renderClassGrid(classRows, period)),
  ];
}

/** A children-by-days grid for each class, after a summary of the classes when there are several. */
export function renderRegisterGrids(rows: RegisterRow[], range: DateRange): HtmlValue {
  return listPeriods(range).map((period) => renderPeriod(rows, period));
}
