import Baby from "lucide-react-native/icons/baby";
import type { Child } from "../../../domain/office/child";
import { listEnrolmentEvents } from "../../../domain/office/upcomingEvents";
import { formatDate } from "../../../domain/time/zonedTime";
import { useToday } from "../../../hooks/useNow";
import { Card } from "../../ui/Card";
import { ChildRow } from "../ChildRow";
import { PagedRows } from "./PagedRows";

const EVENT_LABELS = { start: "First day", leave: "Last day" };

interface EnrolmentEventsCardProps {
  roster: readonly Child[];
  onOpenChild(childId: string): void;
}

export function EnrolmentEventsCard({ roster, onOpenChild }: EnrolmentEventsCardProps) {
  const today = useToday();
  return (
    <Card title="Starting and leaving" icon={Baby}>
      <PagedRows
        items={listEnrolmentEvents(roster, today)}
        emptyMessage="None coming up. Set a first or last day on a child’s page, under Children."
        renderItem={({ child, type, date }) => (
          <ChildRow
            key={`${child.id}/${type}`}
            child={child}
            subtitle={`${EVENT_LABELS[type]} ${formatDate(date, "ccc d LLL yyyy")}`}
            onPress={() => onOpenChild(child.id)}
          />
        )}
      />
    </Card>
  );
}
