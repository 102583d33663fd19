import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { AppServices } from "../contexts/ServicesContext";
import { restorePreferences } from "../stores/preferencesStore";
import { createSignInStore } from "../stores/signInStore";
import { clearToasts } from "../stores/toastStore";
import { clearCachedFaces } from "../utils/faceCache";
import { watchNetwork } from "../utils/network";
import { AppRoot } from "./AppRoot";

/** Starts the app with the services that an entry point hands in. */
export function startApp(services: AppServices): void {
  const signInStore = createSignInStore({
    firebase: services.firebase,
    clock: services.clock,
    storage: AsyncStorage,
    watchNetwork,
  });
  // Toasts and cached photos are children's data, which must not outlive the session.
  signInStore.store.subscribe((state) => {
    if (state.status !== "signedOut") return;
    clearToasts();
    clearCachedFaces().catch(() => undefined);
  });
  void restorePreferences().then(signInStore.restoreSession);
  registerRootComponent(() => <AppRoot services={services} signInStore={signInStore} />);
}
