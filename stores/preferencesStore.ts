import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { create } from "zustand";
import type { Credentials } from "../domain/account/credentials";
import { readStoredValue } from "../utils/storage";

const STORAGE_KEY = "plumlet:preferences:v1";
const MAX_RECENT_LOGIN_IDS = 6;

const preferencesSchema = v.object({
  facilityCode: v.optional(v.string(), ""),
  recentLoginIds: v.optional(v.array(v.string()), []),
  classIdByUid: v.optional(v.record(v.string(), v.string()), {}),
  pushEnabledByUid: v.optional(v.record(v.string(), v.boolean()), {}),
});
type Preferences = v.InferOutput<typeof preferencesSchema>;

/** What this device remembers across sign-ins. */
export const usePreferencesStore = create<Preferences>(() => v.parse(preferencesSchema, {}));

export async function restorePreferences(): Promise<void> {
  const preferences = await readStoredValue(AsyncStorage, STORAGE_KEY, preferencesSchema);
  if (preferences) usePreferencesStore.setState(preferences);
}

export function updatePreferences(getChanges: (preferences: Preferences) => Partial<Preferences>): void {
  usePreferencesStore.setState(getChanges);
  // With full storage a preference lasts until the app closes. The cache reports the condition.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(usePreferencesStore.getState())).catch(() => undefined);
}

export function rememberLogin({ facilityCode, loginId }: Credentials): void {
  updatePreferences((preferences) => {
    const earlierIds = preferences.facilityCode === facilityCode ? preferences.recentLoginIds : [];
    return {
      facilityCode,
      recentLoginIds: [...new Set([loginId, ...earlierIds])].slice(0, MAX_RECENT_LOGIN_IDS),
    };
  });
}

export function rememberClass(uid: string, classId: string): void {
  updatePreferences(({ classIdByUid }) => ({ classIdByUid: { ...classIdByUid, [uid]: classId } }));
}
