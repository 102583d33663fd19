import { LIGHT_THEME } from "../../../constants/theme";
import { PAGE_MARGIN_POINTS, type Html, type PrintDocument } from "../../../domain/reports/html";

const { colors, tones } = LIGHT_THEME;
const FONT_FAMILY = "system-ui, -apple-system, Roboto, sans-serif";

/** Every character becomes a hexadecimal escape, so that no text can end the string or the style element. */
function quoteCssString(text: string): string {
  return `"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join("")}"`;
}

/** Paper is always light. A status is a symbol or a word as well as a colour, so it survives a monochrome printer. */
export function buildPrintStyles(orientation: PrintDocument["orientation"], footerText: string): Html {
  const markup = `<style>
    @page {
      size: ${orientation};
      margin: ${PAGE_MARGIN_POINTS}pt;
      font: 7.5pt ${FONT_FAMILY};
      color: ${colors.secondaryText};
      @bottom-left { content: ${quoteCssString(footerText)}; }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); }
    }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0 1px; font: 9pt/1.3 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere; }
    h1, h2, p { margin: 0; }
    h1 { font-size: 15pt; color: ${colors.primary}; }
    h2 { font-size: 10.5pt; color: ${colors.primary}; }
    h2 small, .secondary { font-size: 8pt; font-weight: 400; color: ${colors.secondaryText}; }
    h2 small { margin-left: 4pt; }
    header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt; padding-bottom: 5pt; border-bottom: 2pt solid ${colors.primary}; break-after: avoid; }
    header > :last-child { flex: none; max-width: 45%; text-align: right; }

    table { width: 100%; border-collapse: collapse; table-layout: fixed; font-variant-numeric: tabular-nums; }
    tr, .unbroken { break-inside: avoid; }
    th, td { padding: 2pt 4pt; border: 0.5pt solid ${colors.strongBorder}; text-align: left; vertical-align: top; }
    thead th, .total > * { font-weight: 700; background: ${colors.fill}; }
    td.table-title { padding: 10pt 0 3pt; border: 0; }
    .typed-text { white-space: pre-wrap; unicode-bidi: plaintext; }
    .check { display: inline-block; min-width: 62pt; margin: 1pt 0; padding: 0 3pt; border: 1pt solid transparent; font-size: 8pt; vertical-align: top; }
    .check.danger { border-color: currentColor; }
    .photo { max-width: 32%; max-height: 90pt; margin: 2pt 3pt 2pt 0; vertical-align: top; }

    .grid { font-size: 7.5pt; }
    .grid th, .grid td:not(.table-title) { padding: 1.5pt 0; text-align: center; vertical-align: middle; }
    .grid tr > th:first-child { padding: 1.5pt 4pt; text-align: left; }
    .grid .four-digits { font-size: 6pt; white-space: nowrap; }
    .legend { margin-top: 4pt; }
    .legend span { margin-right: 10pt; white-space: nowrap; }
    .legend b { padding: 0 4pt; }

    .success { color: ${tones.success.text}; }
    .danger { font-weight: 700; color: ${tones.danger.text}; background: ${tones.danger.fill}; }
    .warning { font-weight: 800; color: ${colors.text}; background: ${tones.warning.border}; }
    .notice { break-after: avoid; margin-top: 6pt; padding: 3pt 6pt; border: 1pt solid ${tones.warning.border}; font-weight: 700; color: ${tones.warning.text}; }

    footer { display: flex; gap: 24pt; padding-top: 28pt; break-before: avoid; break-inside: avoid; }
    footer span { flex: 1; padding-top: 2pt; border-top: 0.5pt solid ${colors.text}; }
  </style>`;
  return { markup };
}
