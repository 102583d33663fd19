import { formatDateRange } from "../../../domain/reports/dateRange";
import type { DrillLogRow } from "../../../domain/reports/drillLog";
import { html, type Html, type PrintDocument } from "../../../domain/reports/html";
import type { Report } from "../../../domain/reports/operations";
import { formatCount } from "../../../domain/text";
import { formatDate } from "../../../domain/time/zonedTime";
import type { ReportHeading } from "../../../hooks/reports/useReportHeading";
import { buildPrintDocument, renderLines, renderTable, SIGNATURE_LINES } from "./printFrame";

const COLUMNS = [
  { heading: "Date", widthPercent: 12 },
  { heading: "Started", widthPercent: 6.5 },
  { heading: "Time taken", widthPercent: 9.5 },
  { heading: "Class", widthPercent: 13 },
  { heading: "Taken by", widthPercent: 13 },
  { heading: "Children", widthPercent: 12 },
  { heading: "Notes" },
];

function renderRollCallLine(row: DrillLogRow): Html {
  return html`<tr>
    <td>${formatDate(row.date, "ccc d LLL yyyy")}</td>
    <td>${row.timeText}</td>
    <td>${row.durationText}</td>
    <td>${row.scopeName}</td>
    <td>${row.authorName}</td>
    <td class="${row.isComplete ? "success" : "danger"}">${row.resultText}</td>
    <td>${renderLines([row.note, ...row.remarks.map((remark) => html`<b>${remark}</b>`)])}</td>
  </tr>`;
}

export function buildDrillLogDocument(
  heading: ReportHeading,
  { rows, malformedIds }: Report<DrillLogRow>,
): PrintDocument {
  const table = renderTable({
    title: formatCount(rows.length, "roll call"),
    subtitle: formatDateRange(heading.range),
    columns: COLUMNS,
    rows: rows.map(renderRollCallLine),
  });
  return buildPrintDocument(heading, {
    orientation: "landscape",
    malformedIds,
    body: [table, SIGNATURE_LINES],
  });
}
