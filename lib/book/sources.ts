import { dailyEntrySchema } from "../../domain/book/dailyEntry";
import { lateAdditionSchema } from "../../domain/book/lateAddition";
import { parentEntrySchema } from "../../domain/book/parentEntry";
import type { CollectionName } from "../../domain/collections";
import type { LocalDate, Schema } from "../../domain/schemas";
import { sleepCheckSchema } from "../../domain/sleep/sleepCheck";
import { defineSource, type StoredDocument } from "../firebase/dataSource";

/** Rules refuse a staff query on these collections unless it filters on `classId`. */
function defineClassDaySource<TDocument extends StoredDocument>(
  collection: CollectionName,
  schema: Schema<TDocument>,
) {
  return (classId: string, date: LocalDate) =>
    defineSource(
      schema,
      {
        collection,
        filters: [
          ["classId", "==", classId],
          ["date", "==", date],
        ],
      },
      { retention: { date } },
    );
}

export const getDailyEntriesSource = defineClassDaySource("dailyEntries", dailyEntrySchema);
export const getParentEntriesSource = defineClassDaySource("parentEntries", parentEntrySchema);
export const getLateAdditionsSource = defineClassDaySource("lateAdditions", lateAdditionSchema);
export const getSleepChecksSource = defineClassDaySource("sleepChecks", sleepCheckSchema);
