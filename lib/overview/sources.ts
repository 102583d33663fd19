import { dailyEntrySchema } from "../../domain/book/dailyEntry";
import type { LocalDate } from "../../domain/schemas";
import { defineSource } from "../firebase/dataSource";

/** Rules allow this query for admins only. */
export function getFacilityEntriesSource(date: LocalDate) {
  return defineSource(
    dailyEntrySchema,
    { collection: "dailyEntries", filters: [["date", "==", date]] },
    { retention: "memory" },
  );
}
