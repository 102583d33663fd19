import escapeHtml from "escape-html";

/** Markup that is safe to insert as it is. Build it with the `html` tag. */
export interface Html {
  readonly markup: string;
}

/** `null` and `false` render nothing, so that `condition && html`…`` works as it does in JSX. */
export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

/** A complete HTML document, and what the print dialog needs to know about it. */
export interface PrintDocument {
  /** The suggested file name of a saved PDF, without the extension. */
  title: string;
  orientation: "portrait" | "landscape";
  content: Html;
}

export const PAGE_MARGIN_POINTS = 32;

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return "";
  if (typeof value !== "object") return escapeHtml(String(value));
  return "markup" in value ? value.markup : value.map(renderValue).join("");
}

/** A template tag that escapes every interpolated string, so that people's text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join("") };
}
