import Moon from "lucide-react-native/icons/moon";
import { buildSleepLogDocument } from "../../components/reports/print/sleepLogDocument";
import { PrintButton } from "../../components/reports/PrintButton";
import { ReportScreen } from "../../components/reports/ReportScreen";
import { SleepLogList } from "../../components/reports/SleepLogList";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { getDayRange } from "../../domain/reports/dateRange";
import { readSleepLogOperation } from "../../domain/reports/operations";
import { getPrintableReport, useReport } from "../../hooks/reports/useReport";
import { useReportFilter } from "../../hooks/reports/useReportFilter";
import { useReportHeading } from "../../hooks/reports/useReportHeading";
import type { StackScreenProps } from "../navigation/routeTypes";

const EMPTY_STATE = (
  <EmptyState
    icon={Moon}
    title="No sleep checks were due or made"
    message="Choose other dates, or set a check interval for a class under Classes."
  />
);

export function OfficeSleepLogScreen({ navigation, route }: StackScreenProps<"OfficeSleepLog">) {
  const filterControl = useReportFilter(route.params, navigation.setParams, getDayRange);
  const heading = useReportHeading("Sleep log", filterControl.filter);
  const state = useReport(readSleepLogOperation, filterControl.filter);
  const sleepLog = getPrintableReport(state);
  return (
    <ReportScreen
      heading={heading}
      filterControl={filterControl}
      scopeChoice="class or child"
      footer={sleepLog && <PrintButton buildDocument={() => buildSleepLogDocument(heading, sleepLog)} />}
    >
      <Loaded state={state} empty={EMPTY_STATE}>
        {(rows) => <SleepLogList rows={rows} />}
      </Loaded>
    </ReportScreen>
  );
}
