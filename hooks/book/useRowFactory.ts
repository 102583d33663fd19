import { useServices } from "../../contexts/ServicesContext";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Meal, Nap, Toilet } from "../../domain/book/entryRecord";
import { getTimeInZone } from "../../domain/time/zonedTime";
import { createId } from "../../utils/createId";

/** Creates entry rows in the user's name, with times that default to now. */
export function useRowFactory() {
  const { clock } = useServices();
  const { user, facility, classes } = useWorkspace();
  const getCurrentTime = () => getTimeInZone(clock.getNow(), facility.timezone);
  const createIdentity = () => ({ id: createId(), by: user.id });
  return {
    getCurrentTime,
    createMeal: (): Meal => ({ ...createIdentity(), item: "", amount: "all" }),
    createToilet: (): Toilet => ({ ...createIdentity(), at: getCurrentTime(), type: "diaper", note: "" }),
    createNap: (classId: string): Nap => ({
      ...createIdentity(),
      start: getCurrentTime(),
      end: null,
      checkMinutes: classes.find(({ id }) => id === classId)?.sleepCheckMinutes ?? null,
    }),
  };
}
