import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import * as v from "valibot";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { parseMealItem, selectRecentMenus } from "../../domain/room/roomMeal";
import type { LocalDate } from "../../domain/schemas";
import { addDays } from "../../domain/time/zonedTime";
import { getDailyEntriesSource } from "../../lib/book/sources";
import { getLoadedData } from "../../stores/loadState";
import { readStoredValue } from "../../utils/storage";
import { useLiveDocuments } from "../useLiveDocuments";
import { useToday } from "../useNow";

function useLoggedMenus(classId: string, date: LocalDate): string[] {
  const entries = getLoadedData(useLiveDocuments(getDailyEntriesSource(classId, date))) ?? [];
  return entries.flatMap(({ meals }) => meals.map(({ item }) => parseMealItem(item).menu));
}

/** Menus to offer: those used on this device, then those that anyone logged for the class today or yesterday. */
export function useRecentMenus(classId: string) {
  const storageKey = `plumlet:recentMenus:v1:${useWorkspace().facility.id}`;
  const today = useToday();
  const [storedMenus, setStoredMenus] = useState<string[]>([]);
  const loggedMenus = [...useLoggedMenus(classId, today), ...useLoggedMenus(classId, addDays(today, -1))];

  useEffect(() => {
    void readStoredValue(AsyncStorage, storageKey, v.array(v.string())).then((menus) =>
      setStoredMenus(menus ?? []),
    );
  }, [storageKey]);

  return {
    recentMenus: selectRecentMenus([...storedMenus, ...loggedMenus]),
    rememberMenu(menu: string): void {
      // With full storage only the suggestion is lost. The queue reports the condition.
      AsyncStorage.setItem(storageKey, JSON.stringify(selectRecentMenus([menu, ...storedMenus]))).catch(
        () => undefined,
      );
    },
  };
}
