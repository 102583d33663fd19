import type { Child } from "../../domain/office/child";
import { getChildSource, getClassChildrenSource } from "../../lib/office/sources";
import { getLoadedData, mapLoadState, type LoadState } from "../../stores/loadState";
import { useLiveDocument, useLiveDocuments } from "../useLiveDocuments";
import { useSelectedClass } from "../useSelectedClass";

/** One child's record. A child of the selected class comes from its roster, which the device already holds. */
export function useChild(childId: string): LoadState<Child | null> {
  const { selectedClass } = useSelectedClass();
  const rosterState = mapLoadState(
    useLiveDocuments(selectedClass && getClassChildrenSource(selectedClass.id)),
    (children) => children.find((child) => child.id === childId) ?? null,
  );
  const isInRoster = getLoadedData(rosterState) !== null;
  const documentState = useLiveDocument(isInRoster ? null : getChildSource(childId));
  return isInRoster ? rosterState : documentState;
}
