import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

/** Calls `listener` now, on each change of network and on each return to the foreground. Returns an unsubscribe function. */
export function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  // Firestore's own stream shows whether the backend is reachable, so NetInfo's probe of a third-party host is off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  // iOS delivers no network events in the background. A refresh notifies the listener above.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh();
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
