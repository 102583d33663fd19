import { normalizeSpacing } from "../office/inputs";
import type { Column } from "./columns";

/** What people and exports write in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^([-–—.?]+|#?n\/a|n\.a\.|none|null|unknown|vacant|tb[acd])$/i;
const MAX_QUOTED_LENGTH = 40;

/** Reads the cells of one row and collects what is wrong with them, so that one pass reports every fault. */
export class RowReader {
  readonly problems: string[] = [];

  constructor(readonly cells: string[]) {}

  getText(column: Column | undefined): string {
    return column ? normalizeSpacing(this.cells[column.index] ?? "") : "";
  }

  /** Like `getText`, but a placeholder such as "N/A" is blank. */
  getValue(column: Column | undefined): string {
    const text = this.getText(column);
    return text === "NA" || PLACEHOLDER_PATTERN.test(text) ? "" : text;
  }

  /** Returns null for a blank cell. When `parse` returns null, reports the cell with `explanation`. */
  parseCell<TValue>(
    column: Column | undefined,
    parse: (text: string) => TValue | null,
    explanation: string,
  ): TValue | null {
    const text = this.getValue(column);
    if (!column || !text) return null;
    const value = parse(text);
    if (value === null) this.reportCell(column, explanation);
    return value;
  }

  reportCell(column: Column, explanation: string): void {
    const text = this.getText(column);
    const quotedText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    this.problems.push(`${column.heading}: “${quotedText}” ${explanation}`);
  }

  checkLength(label: string, text: string, maxLength: number): void {
    if (text.length > maxLength) this.problems.push(`Shorten the ${label} to ${maxLength} characters.`);
  }
}
