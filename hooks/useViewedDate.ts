import * as v from "valibot";
import { localDateSchema, type LocalDate } from "../domain/schemas";
import { useToday } from "./useNow";

/** The day that a tab shows. An earlier day is a route param, so a reload keeps it; today moves on at midnight. */
export function useViewedDate(
  dateParam: string | undefined,
  setParams: (params: { date?: LocalDate }) => void,
) {
  const today = useToday();
  return {
    today,
    date: v.is(localDateSchema, dateParam) && dateParam < today ? dateParam : today,
    setDate: (date: LocalDate) => setParams({ date: date < today ? date : undefined }),
  };
}
