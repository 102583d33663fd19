import { useMemo } from "react";
import { useWorkspace } from "../contexts/WorkspaceContext";
import { isOnClassTeam } from "../domain/office/staff";
import { rememberClass, usePreferencesStore } from "../stores/preferencesStore";

/** The class that Today and the book show. `selectedClass` is null until the user picks one that is still theirs. */
export function useSelectedClass() {
  const { user, classes } = useWorkspace();
  const rememberedClassId = usePreferencesStore((preferences) => preferences.classIdByUid[user.id]);
  return useMemo(() => {
    const availableClasses = classes.filter((classRoom) => isOnClassTeam(user, classRoom.id));
    return {
      availableClasses,
      selectedClass: availableClasses.find((classRoom) => classRoom.id === rememberedClassId) ?? null,
      selectClass: (classId: string) => rememberClass(user.id, classId),
    };
  }, [user, classes, rememberedClassId]);
}
