import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import { createMissingDaysOperation } from "../../domain/attendance/operations";
import { isChildEnrolled } from "../../domain/office/child";
import type { LocalDate } from "../../domain/schemas";
import { getClassAttendanceSource } from "../../lib/attendance/sources";
import { callOperation } from "../../lib/firebase/callOperation";
import { getClassChildrenSource } from "../../lib/office/sources";
import { combineLoadStates } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";

/** Asks the server for any of today's attendance days that the midnight job has not created. */
export function useMissingDayCreation(classId: string, today: LocalDate): void {
  const { client } = useSession();
  const state = combineLoadStates(
    useLiveDocuments(getClassChildrenSource(classId)),
    useLiveDocuments(getClassAttendanceSource(classId, today)),
    (children, days) =>
      children.some(
        (child) => isChildEnrolled(child, today) && !days.some((day) => day.childId === child.id),
      ),
  );
  const hasMissingDays = state.status === "ready" && state.isLive && state.data;

  useEffect(() => {
    // A failure loses nothing: the tile is drawn from the roster, and the first tap creates its day.
    if (hasMissingDays) callOperation(client, createMissingDaysOperation, { classId }).catch(() => undefined);
  }, [client, classId, today, hasMissingDays]);
}
