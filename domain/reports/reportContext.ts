import type { TemperatureUnit } from "../book/temperature";
import type { LocalDate } from "../schemas";

/** What every report needs in order to turn ids and instants into text. */
export interface ReportContext {
  timezone: string;
  temperatureUnit: TemperatureUnit;
  today: LocalDate;
  /** Every class of the facility, in `sortOrder`, then the deleted ones. */
  classes: readonly { id: string; name: string }[];
  getStaffName(staffId: string): string;
}

export function getClassName({ classes }: ReportContext, classId: string): string {
  return classes.find(({ id }) => id === classId)?.name ?? "Former class";
}

/** Stable: items of one class keep their order. */
export function sortByClass<TItem extends { classId: string }>(
  { classes }: ReportContext,
  items: readonly TItem[],
): TItem[] {
  const indexesById = new Map(classes.map(({ id }, index) => [id, index]));
  const getClassIndex = ({ classId }: TItem) => indexesById.get(classId) ?? classes.length;
  return [...items].sort((first, second) => getClassIndex(first) - getClassIndex(second));
}
