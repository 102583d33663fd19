import { AbsencesCard } from "../../components/office/calendar/AbsencesCard";
import { ClosedDatesCard } from "../../components/office/calendar/ClosedDatesCard";
import { EnrolmentEventsCard } from "../../components/office/calendar/EnrolmentEventsCard";
import { OpeningDaysCard } from "../../components/office/calendar/OpeningDaysCard";
import { CardColumns } from "../../components/ui/CardColumns";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { isFacilityOpen } from "../../domain/office/facility";
import { formatDate } from "../../domain/time/zonedTime";
import { useChildren } from "../../hooks/office/useChildren";
import { useToday } from "../../hooks/useNow";
import type { StackScreenProps } from "../navigation/routeTypes";

export function OfficeCalendarScreen({ navigation }: StackScreenProps<"OfficeCalendar">) {
  const { facility } = useWorkspace();
  const today = useToday();
  const rosterState = useChildren();
  const openChild = (childId: string) => navigation.navigate("OfficeChild", { childId });
  return (
    <Screen
      title="Calendar"
      subtitle={`${formatDate(today)} · ${isFacilityOpen(facility, today) ? "Open" : "Closed"}`}
    >
      <CardColumns
        first={
          <>
            <OpeningDaysCard />
            <ClosedDatesCard />
          </>
        }
        second={
          <Loaded state={rosterState}>
            {(roster) => (
              <>
                <AbsencesCard roster={roster} />
                <EnrolmentEventsCard roster={roster} onOpenChild={openChild} />
              </>
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
