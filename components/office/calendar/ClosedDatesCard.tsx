import CalendarOff from "lucide-react-native/icons/calendar-off";
import Trash from "lucide-react-native/icons/trash";
import { useMemo, useState } from "react";
import { useWorkspace } from "../../../contexts/WorkspaceContext";
import { groupConsecutiveDates } from "../../../domain/office/calendar";
import { setClosedDatesOperation } from "../../../domain/office/operations";
import { formatDateRange, type DateRange } from "../../../domain/reports/dateRange";
import { useOperation } from "../../../hooks/office/useOperation";
import { useToday } from "../../../hooks/useNow";
import { Card } from "../../ui/Card";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { AddButton } from "../AddButton";
import { ClosureSheet } from "./ClosureSheet";
import { PagedRows } from "./PagedRows";

export function ClosedDatesCard() {
  const { closedDates } = useWorkspace().facility;
  const today = useToday();
  const setClosedDates = useOperation(setClosedDatesOperation);
  const [isAdding, setIsAdding] = useState(false);
  const [removal, setRemoval] = useState<DateRange | null>(null);
  const ranges = useMemo(
    () => groupConsecutiveDates(closedDates.filter((date) => date >= today)),
    [closedDates, today],
  );

  return (
    <Card
      title="Closed dates"
      icon={CalendarOff}
      accessory={<AddButton subject="closed dates" onPress={() => setIsAdding(true)} />}
    >
      <PagedRows
        items={ranges}
        emptyMessage="None coming up. Add public holidays and training days."
        renderItem={(range) => (
          <ListRow
            key={range.from}
            title={formatDateRange(range)}
            subtitle={range.from === today ? "Closed today" : null}
            trailing={
              <IconButton
                icon={Trash}
                label={`Reopen ${formatDateRange(range)}`}
                onPress={() => setRemoval(range)}
              />
            }
          />
        )}
      />
      {isAdding && <ClosureSheet onClose={() => setIsAdding(false)} />}
      {removal && (
        <ConfirmSheet
          title="Reopen these dates?"
          message={`Children are expected as usual on ${formatDateRange(removal)}.`}
          confirmLabel="Reopen"
          onConfirm={() => setClosedDates({ range: removal, isClosed: false }, "Dates reopened")}
          onClose={() => setRemoval(null)}
        />
      )}
    </Card>
  );
}
