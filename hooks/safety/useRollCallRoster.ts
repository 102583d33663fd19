import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { buildRollCallRoster } from "../../domain/safety/rollCallRoster";
import { getClassAttendanceSource, getFacilityAttendanceSource } from "../../lib/attendance/sources";
import type { DataSource, StoredDocument } from "../../lib/firebase/dataSource";
import { getActiveChildrenSource, getClassChildrenSource } from "../../lib/office/sources";
import { getClassContactsSource, getFacilityContactsSource } from "../../lib/safety/sources";
import { useLiveDocuments } from "../useLiveDocuments";
import { useToday } from "../useNow";
import { useQueueItems } from "../useQueue";
import { useListFreshness } from "./useListFreshness";

/** Every document that either source holds, from the newer one where both do. A roll call never waits for both. */
function useMergedDocuments<TDocument extends StoredDocument>(
  facilitySource: DataSource<TDocument>,
  classSource: DataSource<TDocument> | null,
) {
  const facilityState = useLiveDocuments(facilitySource);
  const classState = useLiveDocuments(classSource);
  return useMemo(() => {
    const oldestFirst = [facilityState, classState]
      .filter((state) => state.status === "ready")
      .sort((first, second) => first.syncedAt.getTime() - second.syncedAt.getTime())
      .flatMap((state) => state.data);
    const documents = [...new Map(oldestFirst.map((document) => [document.id, document])).values()];
    return { documents, facilityState, classState };
  }, [facilityState, classState]);
}

/** Today's children of `classId`, or of the whole facility, from whatever the device holds. */
export function useRollCallRoster(classId: string | null, isWholeFacility: boolean) {
  const { facility, classes } = useWorkspace();
  const date = useToday();
  const hasClass = classId !== null;
  const children = useMergedDocuments(
    getActiveChildrenSource(),
    hasClass ? getClassChildrenSource(classId) : null,
  );
  const days = useMergedDocuments(
    getFacilityAttendanceSource(date),
    hasClass ? getClassAttendanceSource(classId, date) : null,
  );
  const guardians = useMergedDocuments(
    getFacilityContactsSource(),
    hasClass ? getClassContactsSource(classId) : null,
  );
  const ownItems = useQueueItems("attendance");
  const colleagueItems = useQueueItems("attendance", "colleagueItems");

  const usesFacilityDays =
    days.facilityState.status === "ready" && (isWholeFacility || days.classState.status !== "ready");
  const { listSyncedAt, isLive, isStale } = useListFreshness(
    usesFacilityDays ? days.facilityState : days.classState,
  );
  const classIds = useMemo(
    () => (isWholeFacility || classId === null ? classes.map(({ id }) => id) : [classId]),
    [isWholeFacility, classes, classId],
  );
  const rosterChildren = useMemo(
    () =>
      buildRollCallRoster({
        facility,
        date,
        classIds,
        isStale,
        children: children.documents,
        storedDays: days.documents,
        ownItems,
        colleagueItems,
      }),
    [facility, date, classIds, isStale, children, days, ownItems, colleagueItems],
  );
  const hasFacilityRoster = children.facilityState.status === "ready";
  const hasClassRoster = children.classState.status === "ready";

  return {
    date,
    children: rosterChildren,
    guardians: guardians.documents,
    /** Ready as soon as the device has any roster. */
    loadState: hasFacilityRoster || !hasClass ? children.facilityState : children.classState,
    unlistedClassIds: hasFacilityRoster ? [] : classIds.filter((id) => id !== classId || !hasClassRoster),
    listSyncedAt,
    isLive,
  };
}

export type RollCallRoster = ReturnType<typeof useRollCallRoster>;
