import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { DrillLogCard } from "../../components/reports/DrillLogCard";
import { buildDrillLogDocument } from "../../components/reports/print/drillLogDocument";
import { PrintButton } from "../../components/reports/PrintButton";
import { ReportList } from "../../components/reports/ReportList";
import { ReportScreen } from "../../components/reports/ReportScreen";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { getPastYearRange } from "../../domain/reports/dateRange";
import { readDrillLogOperation } from "../../domain/reports/operations";
import { getPrintableReport, useReport } from "../../hooks/reports/useReport";
import { useReportFilter } from "../../hooks/reports/useReportFilter";
import { useReportHeading } from "../../hooks/reports/useReportHeading";
import type { StackScreenProps } from "../navigation/routeTypes";

const EMPTY_STATE = (
  <EmptyState
    icon={ClipboardCheck}
    title="No roll calls on these days"
    message="Every roll call taken from Today is recorded here."
  />
);

export function OfficeDrillLogScreen({ navigation, route }: StackScreenProps<"OfficeDrillLog">) {
  const filterControl = useReportFilter(route.params, navigation.setParams, getPastYearRange);
  const heading = useReportHeading("Drill log", filterControl.filter);
  const state = useReport(readDrillLogOperation, filterControl.filter);
  const drillLog = getPrintableReport(state);
  return (
    <ReportScreen
      heading={heading}
      filterControl={filterControl}
      scopeChoice="class"
      footer={drillLog && <PrintButton buildDocument={() => buildDrillLogDocument(heading, drillLog)} />}
    >
      <Loaded state={state} empty={EMPTY_STATE}>
        {(rows) => (
          <ReportList
            items={rows}
            getKey={(row) => row.id}
            renderCard={(row) => <DrillLogCard row={row} />}
          />
        )}
      </Loaded>
    </ReportScreen>
  );
}
