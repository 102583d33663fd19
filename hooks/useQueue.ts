import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { useWorkspace } from "../contexts/WorkspaceContext";
import type { ActionKind, ActionOfKind } from "../domain/queue/action";
import type { ActionStamp } from "../domain/queue/actionBase";
import type { QueueItem } from "../domain/queue/queueItem";
import { createId } from "../utils/createId";

/** Returns a function that fixes a new action's id, author and time. Enqueue with `useSession().queue`. */
export function useActionStamp(): () => ActionStamp {
  const { clock } = useServices();
  const { uid } = useSession().client;
  const { timezone } = useWorkspace().facility;
  return useCallback(
    () => ({ id: createId(), authorId: uid, at: clock.getNow(), timezone }),
    [clock, uid, timezone],
  );
}

/** The queued items of one `kind`, oldest first: the user's own, or those that colleagues left on this device. */
export function useQueueItems<TKind extends ActionKind>(
  kind: TKind,
  list: "items" | "colleagueItems" = "items",
): QueueItem<ActionOfKind<TKind>>[] {
  const hasKind = (item: QueueItem): item is QueueItem<ActionOfKind<TKind>> => item.action.kind === kind;
  return useStore(
    useSession().queue.store,
    useShallow((state) => state[list].filter(hasKind)),
  );
}
