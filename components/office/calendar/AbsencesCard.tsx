import Plane from "lucide-react-native/icons/plane";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import type { Child } from "../../../domain/office/child";
import { removeAbsenceOperation } from "../../../domain/office/operations";
import { listUpcomingAbsences, type UpcomingAbsence } from "../../../domain/office/upcomingEvents";
import { formatDateRange } from "../../../domain/reports/dateRange";
import { useOperation } from "../../../hooks/office/useOperation";
import { useToday } from "../../../hooks/useNow";
import { Card } from "../../ui/Card";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { IconButton } from "../../ui/IconButton";
import { AddButton } from "../AddButton";
import { ChildRow } from "../ChildRow";
import { AbsenceSheet } from "./AbsenceSheet";
import { PagedRows } from "./PagedRows";

export function AbsencesCard({ roster }: { roster: readonly Child[] }) {
  const today = useToday();
  const removeAbsence = useOperation(removeAbsenceOperation);
  const [isAdding, setIsAdding] = useState(false);
  const [removal, setRemoval] = useState<UpcomingAbsence | null>(null);

  return (
    <Card
      title="Planned absences"
      icon={Plane}
      accessory={<AddButton subject="absence" onPress={() => setIsAdding(true)} />}
    >
      <PagedRows
        items={listUpcomingAbsences(roster, today)}
        emptyMessage="None coming up. A child who is away starts each of those days as absent."
        renderItem={({ child, absence }) => (
          <ChildRow
            key={`${child.id}/${absence.id}`}
            child={child}
            subtitle={`${formatDateRange(absence)}\n${absence.reason}`}
            trailing={
              <IconButton
                icon={Trash}
                label={`Remove absence of ${child.name}, ${formatDateRange(absence)}`}
                onPress={() => setRemoval({ child, absence })}
              />
            }
          />
        )}
      />
      {isAdding && <AbsenceSheet roster={roster} onClose={() => setIsAdding(false)} />}
      {removal && (
        <ConfirmSheet
          title="Remove this absence?"
          message={`${removal.child.name} is expected as usual from today. Past days stay as they are.`}
          confirmLabel="Remove"
          onConfirm={() =>
            removeAbsence({ childId: removal.child.id, absenceId: removal.absence.id }, "Absence removed")
          }
          onClose={() => setRemoval(null)}
        />
      )}
    </Card>
  );
}
