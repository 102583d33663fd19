import { applyQueuedActions, type QueueItem } from "../queue/queueItem";
import { getMinutesBetween } from "../time/zonedTime";
import { applyRollCallAction } from "./applyRollCallAction";
import type { RollCall } from "./rollCall";
import type { RollCallAction } from "./rollCallAction";

/** Older marks say nothing about where a child is now, so an abandoned roll call must not carry into the next. */
export const ROLL_CALL_IDLE_MINUTES = 30;

/** The user's latest roll call, whether the server holds it or only the queue does, with queued actions applied. */
export function buildLatestRollCall(
  stored: RollCall | null,
  items: readonly QueueItem<RollCallAction>[],
): RollCall | null {
  const queuedStart = items.filter(({ action }) => action.intent.type === "start").at(-1)?.action;
  const isQueuedLatest = queuedStart !== undefined && (!stored || queuedStart.at >= stored.startedAt);
  const latestId = isQueuedLatest ? queuedStart.documentId : stored?.id;
  const base = stored?.id === latestId ? stored : null;
  return applyQueuedActions<RollCall | null, RollCallAction>(
    base,
    base?.revision ?? 0,
    items.filter(({ action }) => action.documentId === latestId),
    applyRollCallAction,
  );
}

/** Whether a roll call screen that was opened for `classId` at `openedAt` shows `rollCall` instead of a fresh list. */
export function isRollCallCurrent(rollCall: RollCall, classId: string | null, openedAt: Date): boolean {
  if (rollCall.classId !== null && rollCall.classId !== classId) return false;
  if (rollCall.finishedAt) return rollCall.finishedAt >= openedAt;
  const activityTimes = [rollCall.startedAt, ...rollCall.children.map((child) => child.seenAt)];
  return activityTimes.some((at) => at !== null && getMinutesBetween(at, openedAt) <= ROLL_CALL_IDLE_MINUTES);
}
