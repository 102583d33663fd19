import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { DrillLogRow } from "../../domain/reports/drillLog";
import { formatDate } from "../../domain/time/zonedTime";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Column } from "../ui/Stack";

export function DrillLogCard({ row }: { row: DrillLogRow }) {
  const badge = (
    <Badge
      label={row.resultText}
      tone={row.isComplete ? "success" : "danger"}
      icon={row.isComplete ? CircleCheck : CircleAlert}
    />
  );
  return (
    <Card title={`${formatDate(row.date, "ccc d LLL yyyy")}, ${row.timeText}`} accessory={badge}>
      <Column gap="tiny">
        {row.note !== "" && <AppText>{row.note}</AppText>}
        <AppText variant="caption" color="secondaryText">
          {row.scopeName} · {row.authorName} · {row.durationText}
        </AppText>
        {row.remarks.map((remark) => (
          <AppText key={remark} variant="captionStrong" tone="danger">
            {remark}
          </AppText>
        ))}
      </Column>
    </Card>
  );
}
