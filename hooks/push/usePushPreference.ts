import { useSession } from "../../contexts/SessionContext";
import { updatePreferences, usePreferencesStore } from "../../stores/preferencesStore";

/** Whether the user wants pushes on this device. They do until they turn them off. */
export function usePushPreference() {
  const { uid } = useSession().client;
  return {
    isEnabled: usePreferencesStore(({ pushEnabledByUid }) => pushEnabledByUid[uid] ?? true),
    setEnabled: (isEnabled: boolean) =>
      updatePreferences(({ pushEnabledByUid }) => ({
        pushEnabledByUid: { ...pushEnabledByUid, [uid]: isEnabled },
      })),
  };
}
