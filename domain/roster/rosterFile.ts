import type { ScheduleDay } from "../office/child";
import type { LocalDate } from "../schemas";

/** A grid of cell texts. A CSV file is one sheet with a null `name`. */
export interface Sheet {
  name: string | null;
  rows: string[][];
}

export interface RowLocation {
  /** One-based, as a spreadsheet numbers it. */
  row: number;
  /** Set only when the roster spans several sheets. */
  sheet?: string;
}

export type Hours = Pick<ScheduleDay, "expectedIn" | "expectedOut">;

/** At least one of the two fields is set. */
export interface RosterGuardian {
  name: string | null;
  phone: string | null;
}

/** One child as the file states them. A blank cell is null, an empty string or an empty list. */
export interface RosterChild extends RowLocation, Hours {
  name: string;
  className: string;
  birthDate: LocalDate | null;
  allergies: string;
  /** The days that the row names. `expectedIn` and `expectedOut` also apply when it names none. */
  schedule: ScheduleDay[];
  guardians: RosterGuardian[];
}

export interface RosterProblem extends RowLocation {
  /** The child's name, or an empty string when the row has none. */
  name: string;
  /** One line per fault. */
  message: string;
}

/** The whole file is refused. `message` is written for the user. */
export class RosterFileError extends Error {
  constructor(
    message: string,
    readonly row: number | null = null,
  ) {
    super(message);
  }
}

export function formatLocation({ row, sheet }: RowLocation): string {
  return sheet === undefined ? `Row ${row}` : `Row ${row} of ${sheet}`;
}
