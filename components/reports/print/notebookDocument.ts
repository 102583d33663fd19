import { html, type Html, type HtmlValue, type PrintDocument } from "../../../domain/reports/html";
import type { NotebookDay } from "../../../domain/reports/notebook";
import type { Report } from "../../../domain/reports/operations";
import { formatCount } from "../../../domain/text";
import { formatDate } from "../../../domain/time/zonedTime";
import type { ReportHeading } from "../../../hooks/reports/useReportHeading";
import type { MediaStore } from "../../../services/mediaStore";
import { buildPrintDocument, renderLines, renderNotice, renderTable } from "./printFrame";

/** The print dialog opens only after every photo has been downloaded and decoded. */
const MAX_PRINTED_PHOTOS = 60;
const PHOTO_LIMIT_NOTICE = `Photos are left out. To print them, choose days with at most ${MAX_PRINTED_PHOTOS} photos.`;

const COLUMNS = [{ heading: null, widthPercent: 15 }, { heading: null }];

function renderSection(label: string, content: HtmlValue): Html {
  return html`<tr>
    <th scope="row">${label}</th>
    <td>${content}</td>
  </tr>`;
}

/** A photo with no URL is counted instead, so that the page still says that it exists. */
async function renderPhotos(paths: string[], mediaStore: MediaStore | null): Promise<HtmlValue> {
  const urls = await Promise.all(paths.map((path) => mediaStore?.getUrl(path).catch(() => null)));
  const images = urls.flatMap((url) => (url ? html`<img class="photo" alt="Photo" src="${url}" />` : []));
  const omittedCount = paths.length - images.length;
  return [images, omittedCount > 0 && html`<p>${formatCount(omittedCount, "photo")} not printed</p>`];
}

async function renderDay(day: NotebookDay, childName: string, mediaStore: MediaStore | null): Promise<Html> {
  const textSections = day.sections.map(({ label, lines }) =>
    renderSection(label, renderLines(lines.map((line) => html`<span class="typed-text">${line}</span>`))),
  );
  const photos =
    day.photoPaths.length > 0 && renderSection("Photos", await renderPhotos(day.photoPaths, mediaStore));
  return renderTable({
    title: formatDate(day.date, "cccc d LLLL yyyy"),
    subtitle: html`<bdi>${childName}</bdi> · ${day.byline}`,
    className: "unbroken",
    columns: COLUMNS,
    rows: [textSections, photos],
  });
}

export async function buildNotebookDocument(
  heading: ReportHeading,
  { rows: days, malformedIds }: Report<NotebookDay>,
  mediaStore: MediaStore | null,
): Promise<PrintDocument> {
  const exceedsPhotoLimit = days.flatMap((day) => day.photoPaths).length > MAX_PRINTED_PHOTOS;
  const tables = await Promise.all(
    days.map((day) => renderDay(day, heading.scopeName, exceedsPhotoLimit ? null : mediaStore)),
  );
  const body = [exceedsPhotoLimit && renderNotice(PHOTO_LIMIT_NOTICE), tables];
  return buildPrintDocument(heading, { orientation: "portrait", malformedIds, body });
}
