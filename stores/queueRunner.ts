import { getLaneKey, type Action } from "../domain/queue/action";
import { selectLaneHeads } from "../domain/queue/queueItem";
import type { ReplayAttempt } from "../lib/queue/replayAction";
import type { Clock } from "../services/clock";
import type { ActionQueue } from "./actionQueue";

const MAX_CONCURRENT_LANES = 12;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

/** Replays the queue's pending actions: in order within a lane, concurrently across lanes, with backoff. */
export function startQueueRunner(
  queue: ActionQueue,
  clock: Clock,
  replayAction: (action: Action) => Promise<ReplayAttempt>,
) {
  const activeLanes = new Set<string>();
  const retryTimersByLane = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCountsByLane = new Map<string, number>();
  let isStopped = false;

  function scheduleRetry(laneKey: string): void {
    const failureCount = failureCountsByLane.get(laneKey) ?? 0;
    failureCountsByLane.set(laneKey, failureCount + 1);
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      retryTimersByLane.delete(laneKey);
      startReadyLanes();
    }, delayMs);
    retryTimersByLane.set(laneKey, timer);
  }

  async function runAction(action: Action): Promise<void> {
    const laneKey = getLaneKey(action);
    activeLanes.add(laneKey);
    await queue.waitForStorage();
    const attempt = await replayAction(action);
    // A later session owns the stored item now. It replays the action, which is idempotent.
    if (isStopped) return;

    if (attempt.status === "retry") {
      scheduleRetry(laneKey);
    } else {
      failureCountsByLane.delete(laneKey);
      queue.setSyncState(
        action.id,
        attempt.status === "committed" ? { ...attempt, committedAt: clock.getNow() } : attempt,
      );
    }
    activeLanes.delete(laneKey);
    startReadyLanes();
  }

  function startReadyLanes(): void {
    for (const { action } of selectLaneHeads(queue.store.getState().items)) {
      if (isStopped || activeLanes.size >= MAX_CONCURRENT_LANES) return;
      const laneKey = getLaneKey(action);
      if (!activeLanes.has(laneKey) && !retryTimersByLane.has(laneKey)) void runAction(action);
    }
  }

  function clearRetryTimers(): void {
    retryTimersByLane.forEach((timer) => clearTimeout(timer));
    retryTimersByLane.clear();
  }

  const unsubscribe = queue.store.subscribe(startReadyLanes);
  startReadyLanes();

  return {
    skipBackoff(): void {
      clearRetryTimers();
      startReadyLanes();
    },

    stop(): void {
      isStopped = true;
      unsubscribe();
      clearRetryTimers();
    },
  };
}
