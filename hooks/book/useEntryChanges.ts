import { useMemo } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { applyEntryChange } from "../../domain/book/applyEntryChange";
import type { ChildDay } from "../../domain/book/dailyEntry";
import { createEntryAction } from "../../domain/book/entryAction";
import type { EntryChange } from "../../domain/book/entryChange";
import type { EntryRecord } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { describeEntryChange } from "../../domain/book/entryText";
import type { Outcome } from "../../domain/outcome";
import { adoptQueueItems } from "../../stores/adoptQueueItems";
import { useActionStamp } from "../useQueue";

export function useEntryChanges() {
  const { queue, client } = useSession();
  const { temperatureUnit } = useWorkspace().facility;
  const createStamp = useActionStamp();

  return useMemo(() => {
    /** Queues `change` unchecked. If the server refuses it, it stays in the list of unsynced changes. */
    function enqueueChange({ name, day }: { name: string; day: ChildDay }, change: EntryChange): void {
      const action = createEntryAction(createStamp(), day, { type: "change", change });
      queue.enqueueAction(action, `${name} · ${describeEntryChange(change, temperatureUnit)}`);
    }

    /** Queues `change` only if the rule accepts it on `row`, so that the caller can show a refusal at once. */
    function recordChange(row: EntryRow, change: EntryChange): Outcome<EntryRecord> {
      const outcome = applyEntryChange(row.record, change);
      if (outcome.status !== "accepted") return outcome;
      // The change was checked against a colleague's unsynced naps, so the server needs those first.
      if (change.field === "naps") adoptQueueItems(queue, row.waitingNapItems, client.uid);
      enqueueChange(row, change);
      return outcome;
    }

    return { enqueueChange, recordChange };
  }, [queue, client, temperatureUnit, createStamp]);
}
