import { DATE } from "../../../test/builders/attendance";
import { buildChild } from "../../../test/builders/office";
import {
  buildAttendedDay,
  buildRecordedDay,
  buildReportHeading,
  buildTestRegister,
} from "../../../test/builders/reports";
import { buildDrillLogDocument } from "./drillLogDocument";
import { buildNotebookDocument } from "./notebookDocument";
import { buildRegisterDocument } from "./registerDocument";
import { buildSleepLogDocument } from "./sleepLogDocument";

const MARKUP = "<b>Al</b>";
const ESCAPED_MARKUP = "&lt;b&gt;Al&lt;/b&gt;";
const MEDIA_STORE = { getUrl: async (path) => `https://media.invalid/${path}` };

function buildReport(rows, malformedIds = []) {
  return { rows, malformedIds };
}

function buildNotebookDay(overrides) {
  return { date: DATE, byline: "Robins", sections: [], photoPaths: [], ...overrides };
}

async function renderNotebook(photoPaths, mediaStore) {
  const report = buildReport([buildNotebookDay({ photoPaths })]);
  return (await buildNotebookDocument(buildReportHeading(), report, mediaStore)).content.markup;
}

describe("markup in people's text stays text", () => {
  const heading = buildReportHeading({
    facilityName: MARKUP,
    scopeName: MARKUP,
    fileName: MARKUP,
    printNote: MARKUP,
  });

  function expectEscapedMarkup({ content }) {
    expect(content.markup).not.toContain(MARKUP);
    expect(content.markup.split("</header>")[1]).toContain(ESCAPED_MARKUP);
  }

  test("in the register", () => {
    const day = buildRecordedDay([["08:00", { type: "markAbsent", reason: MARKUP, replaces: null }]]);
    const rows = buildTestRegister([day], { children: [buildChild({ name: MARKUP })] });
    expectEscapedMarkup(buildRegisterDocument(heading, buildReport(rows), { includesDays: true }));
  });

  test("in the notebook", async () => {
    const day = buildNotebookDay({ byline: MARKUP, sections: [{ label: "Daily note", lines: [MARKUP] }] });
    expectEscapedMarkup(await buildNotebookDocument(heading, buildReport([day]), null));
  });

  test("in the sleep log", () => {
    const events = [{ isMissed: false, timeText: "12:45", resultText: "Back", checkerName: MARKUP }];
    const row = { date: DATE, className: MARKUP, name: MARKUP, events, checkCount: 1, missedCount: 0 };
    expectEscapedMarkup(buildSleepLogDocument(heading, buildReport([row])));
  });

  test("in the drill log", () => {
    const row = { date: DATE, scopeName: MARKUP, authorName: MARKUP, note: MARKUP, remarks: [MARKUP] };
    expectEscapedMarkup(buildDrillLogDocument(heading, buildReport([row])));
  });
});

test("a register of more than 31 days prints each month and then the totals", () => {
  const range = { from: "2026-12-01", to: "2027-01-08" };
  const days = [
    buildAttendedDay("08:00", "12:00", { date: "2026-12-10" }),
    buildAttendedDay("08:00", "13:00"),
  ];
  const report = buildReport(buildTestRegister(days, { range }));

  const { content } = buildRegisterDocument(buildReportHeading({ range }), report, { includesDays: false });

  expect(content.markup.split("<table").slice(1)).toEqual([
    expect.stringMatching(/December 2026.*>4 h</s),
    expect.stringMatching(/January 2027.*>5 h</s),
    expect.stringMatching(/Totals for 1 Dec 2026 – 8 Jan 2027.*>9 h</s),
  ]);
});

test("a printed page says how many records could not be read", () => {
  const { content } = buildDrillLogDocument(buildReportHeading(), buildReport([], ["malformed"]));
  expect(content.markup).toContain("1 record could not be read.");
});

test("the notebook prints its photos", async () => {
  expect(await renderNotebook(["a.jpg"], MEDIA_STORE)).toContain('src="https://media.invalid/a.jpg"');
});

test("a photo whose URL cannot be resolved is counted", async () => {
  const failingStore = { getUrl: () => Promise.reject(new Error("Not found.")) };
  expect(await renderNotebook(["a.jpg"], failingStore)).toContain("1 photo not printed");
});

test("a notebook with more than 60 photos prints none and says why", async () => {
  const markup = await renderNotebook(Array(61).fill("a.jpg"), MEDIA_STORE);
  expect(markup).not.toContain("<img");
  expect(markup).toContain("choose days with at most 60 photos");
});
