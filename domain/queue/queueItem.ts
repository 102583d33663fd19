import * as v from "valibot";
import { isUndoOf } from "../attendance/intents";
import { refusalSchema, type Outcome, type Refusal, type RefusedOutcome } from "../outcome";
import { instantSchema } from "../schemas";
import { actionSchema, getLaneKey, type Action } from "./action";

const syncStateSchema = v.variant("status", [
  // A held item refers to a file that has not uploaded yet, and is not replayed until it becomes pending.
  v.object({ status: v.literal("held") }),
  v.object({ status: v.literal("pending") }),
  v.object({ status: v.literal("refused"), refusal: refusalSchema }),
  // A committed item outlives its commit, because the snapshot that holds it can arrive much later.
  v.object({ status: v.literal("committed"), revision: v.number(), committedAt: instantSchema }),
]);
export type SyncState = v.InferOutput<typeof syncStateSchema>;

export const queueItemSchema = v.object({
  sequence: v.number(),
  label: v.string(),
  action: actionSchema,
  sync: syncStateSchema,
});

export interface QueueItem<TAction extends Action = Action> {
  sequence: number;
  /** Describes the action in the list of unsynced changes, such as "Amara Okoye: Arrived 8:04". */
  label: string;
  action: TAction;
  sync: SyncState;
}

/**
 * `revision` is the version of the target document once the action is settled, whether it was applied or skipped.
 * Each subject chooses a number that only grows, such as the length of a history.
 */
export type ReplayResult = { status: "committed"; revision: number } | RefusedOutcome;

export function isUnsynced(item: QueueItem): boolean {
  return item.sync.status !== "committed";
}

export function hasRefusalType({ sync }: QueueItem, type: Refusal["type"]): boolean {
  return sync.status === "refused" && sync.refusal.type === type;
}

/** The unsynced items from `item` onwards in its lane. */
export function selectLaneTail(items: readonly QueueItem[], item: QueueItem): QueueItem[] {
  const laneKey = getLaneKey(item.action);
  return items.filter(
    (other) => other.sequence >= item.sequence && isUnsynced(other) && getLaneKey(other.action) === laneKey,
  );
}

/** Whether a later one of `items` takes the item's action back. */
export function isItemUndone(items: readonly QueueItem[], { action, sequence }: QueueItem): boolean {
  if (action.kind !== "attendance") return false;
  return items.some(
    (other) =>
      other.sequence > sequence &&
      other.action.kind === "attendance" &&
      other.action.documentId === action.documentId &&
      isUndoOf(other.action, action),
  );
}

/** The first pending item of each lane, leaving out lanes that a refusal holds back. */
export function selectLaneHeads(items: readonly QueueItem[]): QueueItem[] {
  const headsByLane = new Map<string, QueueItem>();
  for (const item of items) {
    const occupiesLane =
      item.sync.status === "pending" || hasRefusalType(item, "denied") || hasRefusalType(item, "clock");
    if (!occupiesLane) continue;
    const laneKey = getLaneKey(item.action);
    if (!headsByLane.has(laneKey)) headsByLane.set(laneKey, item);
  }
  return [...headsByLane.values()].filter((item) => item.sync.status === "pending");
}

/** What the screen shows: `document`, as of `revision`, with the queued actions that it does not hold yet. */
export function applyQueuedActions<TDocument, TAction extends Action>(
  document: TDocument,
  revision: number,
  items: readonly QueueItem<TAction>[],
  applyAction: (document: TDocument, action: TAction) => Outcome<TDocument>,
): TDocument {
  let result = document;
  for (const { action, sync } of items) {
    if (sync.status === "committed" && sync.revision <= revision) continue;
    const outcome = applyAction(result, action);
    if (outcome.status === "accepted") result = outcome.value;
  }
  return result;
}
