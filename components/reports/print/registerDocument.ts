import { html, type Html, type PrintDocument } from "../../../domain/reports/html";
import type { Report } from "../../../domain/reports/operations";
import { MARK_TEXT, type RegisterDay, type RegisterRow } from "../../../domain/reports/register";
import { sumRows } from "../../../domain/reports/registerTotals";
import {
  describeMissingDepartures,
  describeTotals,
  describeVisits,
} from "../../../domain/reports/reportText";
import { formatDuration } from "../../../domain/time/timeText";
import { formatDate } from "../../../domain/time/zonedTime";
import type { ReportHeading } from "../../../hooks/reports/useReportHeading";
import { MARK_TONES } from "../register/markTones";
import { buildPrintDocument, renderLines, renderNotice, renderTable, SIGNATURE_LINES } from "./printFrame";
import { renderRegisterGrids } from "./registerGridTables";

const DAY_COLUMNS = [
  { heading: "Date", widthPercent: 12 },
  { heading: "Status", widthPercent: 13 },
  { heading: "Visits or absence reason", widthPercent: 25 },
  { heading: "Hours", widthPercent: 6 },
  { heading: "Recorded by", widthPercent: 18 },
  { heading: "Corrections" },
];

function renderDayLine(day: RegisterDay): Html {
  return html`<tr>
    <td>${formatDate(day.date, "ccc d LLL yyyy")}</td>
    <td class="${MARK_TONES[day.mark]}">${MARK_TEXT[day.mark].label}</td>
    <td>${renderLines(describeVisits(day))}${day.absenceReason}</td>
    <td>${day.minutes > 0 && formatDuration(day.minutes)}</td>
    <td>${day.recorderNames.join(", ")}</td>
    <td>${renderLines(day.corrections)}</td>
  </tr>`;
}

function renderChildDays(row: RegisterRow): Html {
  const details = [
    row.birthDate && `born ${formatDate(row.birthDate, "d LLL yyyy")}`,
    row.isWithdrawn && "withdrawn",
    describeTotals(sumRows([row])),
  ];
  return renderTable({
    title: row.name,
    subtitle: html`<bdi>${row.className}</bdi> · ${details.filter(Boolean).join(" · ")}`,
    className: "unbroken",
    columns: DAY_COLUMNS,
    rows: row.days.map(renderDayLine),
  });
}

export function buildRegisterDocument(
  heading: ReportHeading,
  { rows, malformedIds }: Report<RegisterRow>,
  { includesDays }: { includesDays: boolean },
): PrintDocument {
  const { missingDepartureCount } = sumRows(rows);
  const body = [
    missingDepartureCount > 0 &&
      renderNotice(
        `${describeMissingDepartures(missingDepartureCount)}. A visit with no departure adds no hours.`,
      ),
    renderRegisterGrids(rows, heading.range),
    includesDays && rows.filter((row) => row.days.length > 0).map(renderChildDays),
    SIGNATURE_LINES,
  ];
  return buildPrintDocument(heading, { orientation: "landscape", malformedIds, body });
}
