import * as v from "valibot";
import type { LocalDate } from "../schemas";

const registerMarkSchema = v.picklist([
  "attended",
  "departureMissing",
  "absent",
  "notRecorded",
  "notYetArrived",
  "notBooked",
]);
export type RegisterMark = v.InferOutput<typeof registerMarkSchema>;

export const REGISTER_MARKS = registerMarkSchema.options;

export const MARK_TEXT: Record<RegisterMark, { symbol: string; label: string }> = {
  attended: { symbol: "P", label: "Present" },
  departureMissing: { symbol: "!", label: "Departure missing" },
  absent: { symbol: "A", label: "Absent" },
  notRecorded: { symbol: "?", label: "Not recorded" },
  notYetArrived: { symbol: "…", label: "Not yet arrived" },
  notBooked: { symbol: "·", label: "Not booked" },
};

const registerCellSchema = v.object({ mark: registerMarkSchema, minutes: v.number() });
export type RegisterCell = v.InferOutput<typeof registerCellSchema>;

/** Dates and times are in the facility's time zone. */
const registerDaySchema = v.object({
  ...registerCellSchema.entries,
  date: v.string(),
  visits: v.array(
    v.object({ arrival: v.string(), departure: v.nullable(v.string()), collectedBy: v.nullable(v.string()) }),
  ),
  absenceReason: v.nullable(v.string()),
  recorderNames: v.array(v.string()),
  /** Each says what changed, who changed it and when. */
  corrections: v.array(v.string()),
});
export type RegisterDay = v.InferOutput<typeof registerDaySchema>;

/** One child in one class. A child who moved during the range has a row in each class. */
export const registerRowSchema = v.object({
  childId: v.string(),
  name: v.string(),
  birthDate: v.nullable(v.string()),
  isWithdrawn: v.boolean(),
  classId: v.string(),
  className: v.string(),
  /** One for each date of the range. Null where the child has no attendance day in this class. */
  cells: v.array(v.nullable(registerCellSchema)),
  /** Empty unless the register was read with `includesDays`. Unbooked days with no record are left out. */
  days: v.array(registerDaySchema),
});
export type RegisterRow = v.InferOutput<typeof registerRowSchema>;

/** A date of the range, with its index in every row's `cells`. */
export interface RegisterColumn {
  date: LocalDate;
  index: number;
}
