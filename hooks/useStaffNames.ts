import { useMemo } from "react";
import { useWorkspace } from "../contexts/WorkspaceContext";
import { getStaffSource } from "../lib/office/sources";
import { getLoadedData } from "../stores/loadState";
import { useLiveDocuments } from "./useLiveDocuments";

/** Returns a function from a staff id to that person's display name. */
export function useStaffNames(): (staffId: string) => string {
  const { user } = useWorkspace();
  const staff = getLoadedData(useLiveDocuments(getStaffSource()));
  return useMemo(() => {
    const namesById = new Map([...(staff ?? []), user].map(({ id, displayName }) => [id, displayName]));
    return (staffId) => namesById.get(staffId) ?? "A colleague";
  }, [staff, user]);
}
