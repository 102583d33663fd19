import School from "lucide-react-native/icons/school";
import { useState } from "react";
import { ClosedDayBanner } from "../../components/attendance/ClosedDayBanner";
import { CountPills } from "../../components/attendance/CountPills";
import { ClassCardGrid } from "../../components/overview/ClassCardGrid";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { countAttendance, type CountCategory } from "../../domain/attendance/attendanceCounts";
import { formatTimeInZone } from "../../domain/time/timeText";
import { formatDate } from "../../domain/time/zonedTime";
import { useClassOverviews } from "../../hooks/overview/useClassOverviews";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useToday } from "../../hooks/useNow";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { getLoadedData } from "../../stores/loadState";
import type { StackScreenProps } from "../navigation/routeTypes";

const EMPTY_STATE = (
  <EmptyState
    icon={School}
    title="No classes yet"
    message="Add a class or import your roster in the Office."
  />
);

export function OfficeOverviewScreen({ navigation }: StackScreenProps<"OfficeOverview">) {
  const { facility } = useWorkspace();
  const { selectClass } = useSelectedClass();
  const today = useToday();
  const isOnline = useIsOnline();
  const [namedCategory, setNamedCategory] = useState<CountCategory>("expected");
  const state = useClassOverviews(today);
  const days = getLoadedData(state)?.flatMap(({ rows }) => rows.map((row) => row.day));
  const isStale = state.status === "ready" && !(isOnline && state.isLive);
  const staleNote = isStale ? ` · as of ${formatTimeInZone(state.syncedAt, facility.timezone)}` : "";

  function openClass(classId: string) {
    selectClass(classId);
    navigation.popTo("Tabs", { screen: "Today", params: { date: undefined } });
  }

  return (
    <Screen
      title="Overview"
      subtitle={formatDate(today) + staleNote}
      headerContent={
        <CountPills
          counts={days ? countAttendance(days) : null}
          selected={namedCategory}
          onSelect={setNamedCategory}
        />
      }
    >
      <ClosedDayBanner isToday date={today} onOpenCalendar={() => navigation.navigate("OfficeCalendar")} />
      <Loaded state={state} empty={EMPTY_STATE}>
        {(overviews) => (
          <ClassCardGrid overviews={overviews} namedCategory={namedCategory} onOpenClass={openClass} />
        )}
      </Loaded>
    </Screen>
  );
}
