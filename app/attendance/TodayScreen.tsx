import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { ClassScreen } from "../../components/account/ClassScreen";
import { EmptyClass } from "../../components/account/EmptyClass";
import { NoClassScreen } from "../../components/account/NoClassScreen";
import { AttendanceBoard } from "../../components/attendance/AttendanceBoard";
import { ClosedDayBanner } from "../../components/attendance/ClosedDayBanner";
import { CountPills } from "../../components/attendance/CountPills";
import { RollCallButton } from "../../components/safety/RollCallButton";
import { DateBar } from "../../components/ui/DateBar";
import { IconButton } from "../../components/ui/IconButton";
import { Loaded } from "../../components/ui/Loaded";
import { countAttendance, type CountCategory } from "../../domain/attendance/attendanceCounts";
import type { ClassRoom } from "../../domain/office/classRoom";
import type { LocalDate } from "../../domain/schemas";
import { formatDate } from "../../domain/time/zonedTime";
import { useAttendanceRows } from "../../hooks/attendance/useAttendanceRows";
import { useMissingDayCreation } from "../../hooks/attendance/useMissingDayCreation";
import { usePreloadedContacts } from "../../hooks/safety/useContacts";
import { useIsTablet } from "../../hooks/useIsTablet";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { useViewedDate } from "../../hooks/useViewedDate";
import { getLoadedData } from "../../stores/loadState";
import { createLazyScreen } from "../navigation/lazyScreen";
import type { TabScreenProps } from "../navigation/routeTypes";

const TodayBanners = createLazyScreen((chunk) => chunk.TodayBanners, { loadsInBackground: true });

interface ClassDayProps {
  classRoom: ClassRoom;
  date: LocalDate;
  filter: CountCategory;
}

function ClassCounts({
  classRoom,
  date,
  filter,
  onSelect,
}: ClassDayProps & { onSelect(filter: CountCategory): void }) {
  const days = getLoadedData(useAttendanceRows(classRoom.id, date))?.map((row) => row.day);
  return <CountPills counts={days ? countAttendance(days) : null} selected={filter} onSelect={onSelect} />;
}

interface ClassTilesProps extends ClassDayProps, Pick<TabScreenProps<"Today">, "navigation"> {
  today: LocalDate;
}

function ClassTiles({ classRoom, date, today, filter, navigation }: ClassTilesProps) {
  const classId = classRoom.id;
  const rowsState = useAttendanceRows(classId, date);
  useMissingDayCreation(classId, today);
  usePreloadedContacts(rowsState.status === "ready" ? classId : null);
  return (
    <>
      <Loaded state={rowsState} empty={<EmptyClass />}>
        {(rows) => (
          <AttendanceBoard
            rows={rows}
            isToday={date === today}
            filter={filter}
            onOpenDetail={(childId) => navigation.navigate("AttendanceDetail", { classId, date, childId })}
          />
        )}
      </Loaded>
      {/* Below the grid, a banner that appears moves no tile. Mounted after it, its queries delay none. */}
      {rowsState.status !== "loading" && <TodayBanners classRoom={classRoom} navigation={navigation} />}
    </>
  );
}

/** The counts and the tiles each read the attendance themselves, so that a tap does not render this frame. */
function ClassToday({ classRoom, navigation, route }: TabScreenProps<"Today"> & { classRoom: ClassRoom }) {
  const classId = classRoom.id;
  const isTablet = useIsTablet();
  const { date, today, setDate } = useViewedDate(route.params?.date, navigation.setParams);
  const [filter, setFilter] = useState<CountCategory>("expected");
  const [isDateBarOpen, setIsDateBarOpen] = useState(false);
  const isToday = date === today;

  const dateBar = <DateBar date={date} today={today} onChange={setDate} />;
  return (
    <ClassScreen
      classRoom={classRoom}
      subtitle={formatDate(date)}
      actions={
        <>
          {isTablet && dateBar}
          {!isTablet && isToday && (
            <IconButton
              variant="header"
              icon={CalendarDays}
              label="Earlier days"
              onPress={() => setIsDateBarOpen(!isDateBarOpen)}
            />
          )}
          <RollCallButton classId={classId} />
        </>
      }
      headerContent={
        <>
          {!isTablet && (isDateBarOpen || !isToday) && dateBar}
          <ClassCounts classRoom={classRoom} date={date} filter={filter} onSelect={setFilter} />
        </>
      }
    >
      <ClosedDayBanner
        date={date}
        isToday={isToday}
        onOpenCalendar={() => navigation.navigate("OfficeCalendar")}
      />
      <ClassTiles classRoom={classRoom} date={date} today={today} filter={filter} navigation={navigation} />
    </ClassScreen>
  );
}

export function TodayScreen(props: TabScreenProps<"Today">) {
  const { selectedClass } = useSelectedClass();
  if (!selectedClass)
    return (
      <NoClassScreen
        title="Today"
        actions={<RollCallButton />}
        onOpenOffice={() => props.navigation.navigate("Office")}
      />
    );
  return <ClassToday {...props} key={selectedClass.id} classRoom={selectedClass} />;
}
