import CalendarOff from "lucide-react-native/icons/calendar-off";
import { ChildRegister } from "../../components/reports/register/ChildRegister";
import { RegisterExportButton } from "../../components/reports/register/RegisterExportButton";
import { RegisterGrid } from "../../components/reports/register/RegisterGrid";
import { ReportScreen } from "../../components/reports/ReportScreen";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { getMonthRange } from "../../domain/reports/dateRange";
import { readRegisterOperation } from "../../domain/reports/operations";
import { getPrintableReport, useReport } from "../../hooks/reports/useReport";
import { useReportFilter } from "../../hooks/reports/useReportFilter";
import { useReportHeading } from "../../hooks/reports/useReportHeading";
import type { StackScreenProps } from "../navigation/routeTypes";

const EMPTY_STATE = (
  <EmptyState
    icon={CalendarOff}
    title="No attendance on these days"
    message="Choose other dates, or another class or child."
  />
);

export function OfficeRegisterScreen({ navigation, route }: StackScreenProps<"OfficeRegister">) {
  const filterControl = useReportFilter(route.params, navigation.setParams, getMonthRange);
  const { filter } = filterControl;
  const { range, scope } = filter;
  const heading = useReportHeading("Register", filter);
  const isOneChild = scope.childId !== null;
  const state = useReport(readRegisterOperation, { ...filter, includesDays: isOneChild });
  const register = getPrintableReport(state);

  return (
    <ReportScreen
      heading={heading}
      filterControl={filterControl}
      scopeChoice="class or child"
      footer={register && <RegisterExportButton heading={heading} filter={filter} register={register} />}
    >
      <Loaded state={state} empty={EMPTY_STATE}>
        {(rows) =>
          isOneChild ? (
            <ChildRegister
              rows={rows}
              range={range}
              onOpenDay={(day) => navigation.navigate("AttendanceDetail", day)}
            />
          ) : (
            <RegisterGrid
              rows={rows}
              range={range}
              onOpenChild={(childId) => navigation.push("OfficeRegister", { ...range, childId })}
            />
          )
        }
      </Loaded>
    </ReportScreen>
  );
}
