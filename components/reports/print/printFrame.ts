import { formatDateRange } from "../../../domain/reports/dateRange";
import { html, type Html, type HtmlValue, type PrintDocument } from "../../../domain/reports/html";
import { formatCount } from "../../../domain/text";
import type { ReportHeading } from "../../../hooks/reports/useReportHeading";
import { buildPrintStyles } from "./printStyles";

export const SIGNATURE_LINES = html`<footer class="secondary">
  <span>Checked by</span><span>Signature</span><span>Date</span>
</footer>`;

export function renderNotice(message: string): Html {
  return html`<p class="notice">${message}</p>`;
}

export function renderLines(lines: readonly HtmlValue[]): Html[] {
  return lines.map((line) => html`<p>${line}</p>`);
}

interface TableColumn {
  heading: HtmlValue;
  /** Columns without one share the remaining width. */
  widthPercent?: number;
}

interface PrintTable {
  title: string;
  subtitle: HtmlValue;
  columns: TableColumn[];
  rows: HtmlValue;
  className?: string;
}

/** The title is part of the table's head, so that it repeats on each page that the table runs on to. */
export function renderTable({ title, subtitle, columns, rows, className = "" }: PrintTable): Html {
  const hasHeadings = columns.some(({ heading }) => heading !== null);
  return html`<table class="${className}" aria-label="${title}">
    <colgroup>
      ${columns.map(({ widthPercent }) => (widthPercent ? html`<col style="width: ${widthPercent}%" />` : html`<col />`))}
    </colgroup>
    <thead>
      <tr>
        <td class="table-title" colspan="${columns.length}">
          <h2><bdi>${title}</bdi> <small>${subtitle}</small></h2>
        </td>
      </tr>
      ${
        hasHeadings &&
        html`<tr>
          ${columns.map(({ heading }) => html`<th scope="col">${heading}</th>`)}
        </tr>`
      }
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

interface PrintContent {
  orientation: PrintDocument["orientation"];
  malformedIds: string[];
  body: HtmlValue;
}

/** The page that every printed report shares. */
export function buildPrintDocument(
  heading: ReportHeading,
  { orientation, malformedIds, body }: PrintContent,
): PrintDocument {
  const content = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading.fileName}</title>
        ${buildPrintStyles(orientation, `${heading.facilityName} · ${heading.title}`)}
      </head>
      <body>
        <header>
          <div>
            <h1>${heading.title}</h1>
            <b><bdi>${heading.scopeName}</bdi> · ${formatDateRange(heading.range)}</b>
          </div>
          <div>
            <b>${heading.facilityName}</b>
            <p class="secondary">${heading.printNote}</p>
          </div>
        </header>
        ${malformedIds.length > 0 && renderNotice(`${formatCount(malformedIds.length, "record")} could not be read. Everything else is shown.`)}
        ${body}
      </body>
    </html>`;
  return { title: heading.fileName, orientation, content };
}
