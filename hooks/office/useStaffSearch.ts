import { filterBySearch } from "../../domain/office/search";
import type { StaffUser } from "../../domain/office/staff";
import { getStaffSource } from "../../lib/office/sources";
import { mapLoadState, type LoadState } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";
import { useClassNames } from "./useClassNames";

function compareStaff(first: StaffUser, second: StaffUser): number {
  return Number(second.active) - Number(first.active) || first.displayName.localeCompare(second.displayName);
}

/** The staff whose name, login ID or classes match `query`, with disabled accounts last. */
export function useStaffSearch(query: string): LoadState<readonly StaffUser[]> {
  const getClassNames = useClassNames();
  return mapLoadState(useLiveDocuments(getStaffSource()), (staff) =>
    filterBySearch(
      [...staff].sort(compareStaff),
      query,
      ({ displayName, loginId, classIds }) => `${displayName} ${loginId} ${getClassNames(...classIds)}`,
    ),
  );
}
