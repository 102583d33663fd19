import { useIsFocused } from "@react-navigation/native";
import { useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "../../contexts/ServicesContext";

/** A visit lasts from when the board comes on screen until the user leaves the tab or the app. */
export interface BoardVisit {
  isActive: boolean;
  startedAt: Date;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

export function useBoardVisit(): BoardVisit {
  const { clock } = useServices();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background",
  );
  const isActive = useIsFocused() && isInForeground;
  const [visit, setVisit] = useState(() => ({ isActive, startedAt: clock.getNow() }));
  if (visit.isActive !== isActive)
    setVisit({ isActive, startedAt: isActive ? clock.getNow() : visit.startedAt });
  return visit;
}
