import type { LocalDate } from "../schemas";
import { addDays } from "../time/zonedTime";
import { listDateReadings, type DateOrder, type DateReadings } from "./dateText";

export const YEAR_LAST_ORDERS: DateOrder[] = ["dmy", "mdy"];
const MAX_USUAL_AGE_DAYS = 13 * 365;

/**
 * The orders that a file's birth dates leave open. One `25/03/2023` settles the whole file; a file that contradicts
 * itself settles nothing. Year first, as in `23-04-05`, is open only when year last gives an unusual age.
 */
export function listPossibleDateOrders(dateTexts: string[], today: LocalDate): DateOrder[] {
  const evidence = dateTexts
    .map(listDateReadings)
    .filter(({ dmy, mdy, ymd }) => (dmy ?? mdy) && (dmy !== mdy || dmy !== ymd));
  const earliestUsualDate = addDays(today, -MAX_USUAL_AGE_DAYS);
  const isUsual = (date: LocalDate | null) => date !== null && date >= earliestUsualDate && date <= today;
  const hasUsualYearLast = ({ dmy, mdy }: DateReadings) => isUsual(dmy) || isUsual(mdy);

  const fittingOrders = YEAR_LAST_ORDERS.filter((order) => evidence.every((readings) => readings[order]));
  const orders = fittingOrders.length > 0 ? fittingOrders : YEAR_LAST_ORDERS;
  const mayBeYearFirst = evidence.every(({ ymd }) => isUsual(ymd)) && !evidence.every(hasUsualYearLast);
  return mayBeYearFirst ? [...orders, "ymd"] : orders;
}

/** The distinct dates that `dateText` can mean under `orders`. More than one makes it ambiguous. */
export function listPossibleDates(dateText: string, orders: DateOrder[]): LocalDate[] {
  const readings = listDateReadings(dateText);
  return [...new Set(orders.flatMap((order) => readings[order] ?? []))];
}
