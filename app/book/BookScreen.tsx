import { ClassScreen } from "../../components/account/ClassScreen";
import { EmptyClass } from "../../components/account/EmptyClass";
import { NoClassScreen } from "../../components/account/NoClassScreen";
import { BookList } from "../../components/book/BookList";
import { BookSplitView } from "../../components/book/BookSplitView";
import { RoomActions } from "../../components/room/RoomActions";
import { SleepCheckBanner } from "../../components/sleep/SleepCheckBanner";
import { Banner } from "../../components/ui/Banner";
import { DateBar } from "../../components/ui/DateBar";
import { Loaded } from "../../components/ui/Loaded";
import { isEntryExpected, type EntryRow } from "../../domain/book/entryRows";
import type { ClassRoom } from "../../domain/office/classRoom";
import { hasUnreachedSource } from "../../hooks/book/useDayDocuments";
import { useEntryRows } from "../../hooks/book/useEntryRows";
import { useIsTablet } from "../../hooks/useIsTablet";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { useViewedDate } from "../../hooks/useViewedDate";
import { getLoadedData } from "../../stores/loadState";
import type { TabScreenProps } from "../navigation/routeTypes";

function describeProgress(rows: EntryRow[]): string {
  const expectedCount = rows.filter(isEntryExpected).length;
  const sentCount = rows.filter(({ entry }) => entry.status !== "draft").length;
  return expectedCount > 0
    ? `Communication book · ${sentCount} of ${expectedCount} sent`
    : "Communication book";
}

function ClassBook({ classRoom, navigation, route }: TabScreenProps<"Book"> & { classRoom: ClassRoom }) {
  const classId = classRoom.id;
  const isTablet = useIsTablet();
  const { date, today, setDate } = useViewedDate(route.params?.date, navigation.setParams);
  const rowsState = useEntryRows(classId, date);
  const selectedChildId = isTablet ? route.params?.childId : undefined;

  function openEntry(childId: string): void {
    if (isTablet) navigation.setParams({ childId });
    else navigation.navigate("ChildDayEntry", { classId, date, childId });
  }

  function renderRows(rows: EntryRow[]) {
    const selection = { rows, selectedChildId, onSelect: openEntry };
    const list = (
      <>
        {date === today && <RoomActions classId={classId} />}
        <BookList {...selection} classId={classId} date={date} />
        {hasUnreachedSource(rowsState) && (
          <Banner
            isInset
            tone="neutral"
            message="What colleagues logged today has not loaded yet. You can go on adding to it."
          />
        )}
        <SleepCheckBanner
          classRoom={classRoom}
          onPress={() => navigation.navigate("SleepCheck", { classId })}
        />
      </>
    );
    return isTablet ? <BookSplitView {...selection} list={list} /> : list;
  }

  const dateBar = <DateBar date={date} today={today} onChange={setDate} />;
  return (
    <ClassScreen
      classRoom={classRoom}
      subtitle={describeProgress(getLoadedData(rowsState) ?? [])}
      actions={isTablet && dateBar}
      headerContent={!isTablet && dateBar}
    >
      <Loaded state={rowsState} empty={<EmptyClass />}>
        {renderRows}
      </Loaded>
    </ClassScreen>
  );
}

export function BookScreen(props: TabScreenProps<"Book">) {
  const { selectedClass } = useSelectedClass();
  if (!selectedClass)
    return (
      <NoClassScreen title="Communication book" onOpenOffice={() => props.navigation.navigate("Office")} />
    );
  return <ClassBook {...props} key={selectedClass.id} classRoom={selectedClass} />;
}
