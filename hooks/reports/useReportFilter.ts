import { useMemo } from "react";
import * as v from "valibot";
import { dateRangeSchema, type DateRange } from "../../domain/reports/dateRange";
import {
  FACILITY_SCOPE,
  reportScopeSchema,
  type ReportFilter,
  type ReportScope,
} from "../../domain/reports/reportFilter";
import type { LocalDate } from "../../domain/schemas";
import { useToday } from "../useNow";

interface FilterParams extends Partial<DateRange> {
  classId?: string;
  childId?: string;
}

export interface ReportFilterControl {
  filter: ReportFilter;
  setRange(range: DateRange): void;
  setScope(scope: ReportScope): void;
}

/** A report's dates and scope. They are route params, so a reload keeps them; invalid params give the defaults. */
export function useReportFilter(
  params: FilterParams | undefined,
  setParams: (params: FilterParams) => void,
  getDefaultRange: (today: LocalDate) => DateRange,
): ReportFilterControl {
  const today = useToday();
  const filter = useMemo(
    () => ({
      range: v.parse(v.fallback(dateRangeSchema, getDefaultRange(today)), params),
      scope: v.parse(v.fallback(reportScopeSchema, FACILITY_SCOPE), params),
    }),
    [params, getDefaultRange, today],
  );
  return {
    filter,
    setRange: setParams,
    setScope: ({ classId, childId }) =>
      setParams({ classId: classId ?? undefined, childId: childId ?? undefined }),
  };
}
