import Moon from "lucide-react-native/icons/moon";
import { countMissedChecks, describeCheckCounts, type SleepLogRow } from "../../domain/reports/sleepLogRow";
import { Banner } from "../ui/Banner";
import { ReportList, ReportListCell } from "./ReportList";
import { SleepLogCard } from "./SleepLogCard";

export function SleepLogList({ rows }: { rows: SleepLogRow[] }) {
  const summary = (
    <ReportListCell>
      <Banner
        tone={countMissedChecks(rows) > 0 ? "warning" : "success"}
        icon={Moon}
        message={describeCheckCounts(rows)}
      />
    </ReportListCell>
  );
  return (
    <ReportList
      header={summary}
      items={rows}
      getKey={(row) => row.id}
      renderCard={(row) => <SleepLogCard row={row} />}
    />
  );
}
