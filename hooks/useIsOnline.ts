import { useStore } from "zustand";
import { useSession } from "../contexts/SessionContext";
import { selectIsOnline } from "../stores/connectionStore";

export function useIsOnline(): boolean {
  return useStore(useSession().connection, selectIsOnline);
}
