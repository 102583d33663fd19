import type { ColumnMap } from "./columns";
import type { Hours, RosterChild } from "./rosterFile";
import type { RowReader } from "./rowReader";
import { hasReversedHours, parseHours, parseSchedule, parseTime, parseWeekdayCell } from "./scheduleText";

const TIME_EXPLANATION = "is not a time. Write it like 8:30 or 2:15 pm.";

function readHours(reader: RowReader, { child }: ColumnMap): Hours {
  const range = reader.parseCell(
    child.hours,
    parseHours,
    "is not a range of times. Write it like 8:30-17:00.",
  );
  const arrival = reader.parseCell(child.arrival, (text) => parseTime(text, "expectedIn"), TIME_EXPLANATION);
  const departure = reader.parseCell(
    child.departure,
    (text) => parseTime(text, "expectedOut"),
    TIME_EXPLANATION,
  );
  return {
    expectedIn: arrival ?? range?.expectedIn ?? null,
    expectedOut: departure ?? range?.expectedOut ?? null,
  };
}

export function readSchedule(reader: RowReader, columns: ColumnMap): Hours & Pick<RosterChild, "schedule"> {
  const listedDays = reader.parseCell(
    columns.child.days,
    parseSchedule,
    "does not say which days. Write them like Mon-Fri or Mon, Wed.",
  );
  const tickedDays = [...columns.weekdays].flatMap(
    ([weekday, column]) =>
      reader.parseCell(
        column,
        (text) => parseWeekdayCell(text, weekday),
        "is not a tick or a range of times. Write x or 8:30-17:00.",
      ) ?? [],
  );
  const hours = readHours(reader, columns);
  const daysByWeekday = new Map([...(listedDays ?? []), ...tickedDays].map((day) => [day.weekday, day]));
  const schedule = [...daysByWeekday.values()]
    .sort((first, second) => first.weekday - second.weekday)
    .map(({ weekday, expectedIn, expectedOut }) => ({
      weekday,
      expectedIn: expectedIn ?? hours.expectedIn,
      expectedOut: expectedOut ?? hours.expectedOut,
    }));
  if ([hours, ...schedule].some(hasReversedHours))
    reader.problems.push("The departure time must come after the arrival time.");
  return { ...hours, schedule };
}
