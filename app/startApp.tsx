import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { AppServices } from "../contexts/ServicesContext";
import { restorePreferences } from "../stores/preferencesStore";
import { createSignInStore } from "../stores/signInStore";
import { dismissToast } from "../stores/toastStore";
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
  // A toast names a child and can undo an action, so it must not outlive its session.
  signInStore.store.subscribe(dismissToast);
  void restorePreferences().then(signInStore.restoreSession);
  registerRootComponent(() => <AppRoot services={services} signInStore={signInStore} />);
}
