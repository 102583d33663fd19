import type { Refusal } from "../../../domain/outcome";
import type { RecordedAction } from "../ledger";

export type Verdict = "stored" | "no-op" | "refused" | "lost" | "duplicated";

/** What the server's documents say about one action. */
export interface Evidence {
  /** Copies under the action's own author and time. */
  copyCount: number;
  /** True when the documents prove that the action had nothing left to change. */
  isNoOp?: boolean;
}

export function isSameInstant(first: Date | null | undefined, second: Date): boolean {
  return first?.getTime() === second.getTime();
}

/** A send is never replayed, and someone who has left the class cannot read its entries or sleep checks. */
function isOutcomeUnknowable({ action }: RecordedAction, refusal: Refusal): boolean {
  if (action.kind === "dailyEntry" && action.intent.type !== "change") return true;
  return refusal.type === "denied" && (action.kind === "dailyEntry" || action.kind === "sleepCheck");
}

export function getVerdict(item: RecordedAction, { copyCount, isNoOp = false }: Evidence): Verdict {
  const { sync } = item;
  if (copyCount > 1) return "duplicated";
  // An action that is stored and also refused was run twice: its replay did not recognise it.
  if (copyCount === 1)
    return sync.status === "refused" && !isOutcomeUnknowable(item, sync.refusal) ? "duplicated" : "stored";
  if (sync.status === "refused") return "refused";
  return sync.status === "committed" && isNoOp ? "no-op" : "lost";
}
