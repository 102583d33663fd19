import type { LedgerItem } from "../ledger";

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

export function getVerdict({ sync }: LedgerItem, { copyCount, isNoOp = false }: Evidence): Verdict {
  if (copyCount > 1) return "duplicated";
  if (copyCount === 1) return "stored";
  if (sync.status === "refused") return "refused";
  return sync.status === "committed" && isNoOp ? "no-op" : "lost";
}
