import BookOpen from "lucide-react-native/icons/book-open";
import { ChildSearch } from "../../components/reports/ChildSearch";
import { NotebookDayCard } from "../../components/reports/NotebookDayCard";
import { buildNotebookDocument } from "../../components/reports/print/notebookDocument";
import { PrintButton } from "../../components/reports/PrintButton";
import { ReportList } from "../../components/reports/ReportList";
import { ReportScreen } from "../../components/reports/ReportScreen";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { useServices } from "../../contexts/ServicesContext";
import { getMonthRange } from "../../domain/reports/dateRange";
import { readNotebookOperation } from "../../domain/reports/operations";
import { getPrintableReport, useReport } from "../../hooks/reports/useReport";
import { useReportFilter, type ReportFilterControl } from "../../hooks/reports/useReportFilter";
import { useReportHeading } from "../../hooks/reports/useReportHeading";
import type { StackScreenProps } from "../navigation/routeTypes";

const TITLE = "Notebook";

const EMPTY_STATE = (
  <EmptyState
    icon={BookOpen}
    title="No entries were sent on these days"
    message="Choose other dates. Drafts are not part of the notebook."
  />
);

function ChildNotebook({ childId, filterControl }: { childId: string; filterControl: ReportFilterControl }) {
  const { mediaStore } = useServices();
  const heading = useReportHeading(TITLE, filterControl.filter);
  const state = useReport(readNotebookOperation, { range: filterControl.filter.range, childId });
  const notebook = getPrintableReport(state);
  return (
    <ReportScreen
      heading={heading}
      filterControl={filterControl}
      scopeChoice="child"
      footer={
        notebook && <PrintButton buildDocument={() => buildNotebookDocument(heading, notebook, mediaStore)} />
      }
    >
      <Loaded state={state} empty={EMPTY_STATE}>
        {(days) => (
          <ReportList
            items={days}
            getKey={(day) => day.date}
            renderCard={(day) => <NotebookDayCard day={day} />}
          />
        )}
      </Loaded>
    </ReportScreen>
  );
}

export function OfficeNotebookScreen({ navigation, route }: StackScreenProps<"OfficeNotebook">) {
  const filterControl = useReportFilter(route.params, navigation.setParams, getMonthRange);
  const { childId } = filterControl.filter.scope;
  if (childId) return <ChildNotebook childId={childId} filterControl={filterControl} />;
  return (
    <Screen title={TITLE} subtitle="Choose whose sent entries to print">
      <ScrollContent>
        <Card>
          <ChildSearch
            listsChildrenAtOnce
            onSelect={(id) => filterControl.setScope({ classId: null, childId: id })}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
