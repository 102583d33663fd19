import { listGroups, type Group } from "../../../domain/groupItems";
import { html, type Html, type PrintDocument } from "../../../domain/reports/html";
import type { Report } from "../../../domain/reports/operations";
import { describeCheckCounts, type SleepEvent, type SleepLogRow } from "../../../domain/reports/sleepLogRow";
import { formatDate } from "../../../domain/time/zonedTime";
import type { ReportHeading } from "../../../hooks/reports/useReportHeading";
import { buildPrintDocument, renderTable, SIGNATURE_LINES } from "./printFrame";

const COLUMNS = [
  { heading: "Child and nap", widthPercent: 20 },
  { heading: "Checks: time, position and who checked" },
  { heading: "Missed", widthPercent: 6.5 },
];

function renderEvent({ isMissed, timeText, resultText, checkerName }: SleepEvent): Html {
  return html`<div class="check ${isMissed && "danger"}">
    <p>${timeText} · ${resultText}</p>
    <p class="secondary">${checkerName ?? "No check"}</p>
  </div>`;
}

function renderNapLine({ name, napText, events, missedCount }: SleepLogRow): Html {
  return html`<tr>
    <th scope="row">
      <p>${name}</p>
      <p class="secondary">${napText}</p>
    </th>
    <td>${events.map(renderEvent)}</td>
    <td class="${missedCount > 0 && "danger"}">${missedCount}</td>
  </tr>`;
}

function renderClassDay(rows: Group<SleepLogRow>): Html {
  const [{ className, date }] = rows;
  return renderTable({
    title: className,
    subtitle: `${formatDate(date, "cccc d LLLL yyyy")} · ${describeCheckCounts(rows)}`,
    columns: COLUMNS,
    rows: rows.map(renderNapLine),
  });
}

export function buildSleepLogDocument(
  heading: ReportHeading,
  { rows, malformedIds }: Report<SleepLogRow>,
): PrintDocument {
  const tables = listGroups(rows, (row) => `${row.date}/${row.classId}`).map(renderClassDay);
  return buildPrintDocument(heading, {
    orientation: "landscape",
    malformedIds,
    body: [tables, SIGNATURE_LINES],
  });
}
