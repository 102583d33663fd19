import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSession } from "../contexts/SessionContext";
import { useWorkspace } from "../contexts/WorkspaceContext";
import type { StaffUser } from "../domain/office/staff";
import { getClassStaffSource, getStaffUserSource } from "../lib/office/sources";
import { getLoadedData, LOADING } from "../stores/loadState";
import { useLiveDocuments } from "./useLiveDocuments";
import { useSelectedClass } from "./useSelectedClass";

/** Those of `staffIds` that have loaded. Each has its own listener, so a new id reloads none of the others. */
function useStaffUsers(staffIds: string[]): StaffUser[] {
  const { cache } = useSession();
  // A document id cannot contain a slash.
  const joinedIds = [...new Set(staffIds)].join("/");

  useEffect(() => {
    const unsubscribers = joinedIds
      .split("/")
      .filter(Boolean)
      .map((staffId) => cache.subscribeToSource(getStaffUserSource(staffId)));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [cache, joinedIds]);

  // The cache parsed the documents under these keys with the staff schema.
  return useStore(
    cache.store,
    useShallow(({ statesByKey }) =>
      staffIds.flatMap(
        (staffId) => getLoadedData(statesByKey[getStaffUserSource(staffId).key] ?? LOADING) ?? [],
      ),
    ),
  ) as StaffUser[];
}

/**
 * Returns a function from one of `staffIds` to that person's display name. The selected class's team is always on the
 * device, and anyone else is read by id, so the cost does not grow with the facility.
 */
export function useStaffNames(staffIds: string[]): (staffId: string) => string {
  const { user } = useWorkspace();
  const { selectedClass } = useSelectedClass();
  const teamState = useLiveDocuments(selectedClass && getClassStaffSource(selectedClass.id));
  const team = [user, ...(getLoadedData(teamState) ?? [])];
  const others = useStaffUsers(staffIds.filter((staffId) => !team.some(({ id }) => id === staffId)));
  return (staffId) => [...team, ...others].find(({ id }) => id === staffId)?.displayName ?? "A colleague";
}
