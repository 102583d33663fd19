import * as v from "valibot";

export const refusalSchema = v.object({
  /**
   * - `conflict`: a colleague wrote a different value first.
   * - `invalid`: the action breaks a rule of its record.
   * - `denied`: the author has no access, which also holds back later actions on the same document.
   * - `clock`: the action is stamped ahead of the server's time. It holds back later actions too.
   */
  type: v.picklist(["conflict", "invalid", "denied", "clock"]),
  /** Shown to the user. */
  message: v.string(),
});
export type Refusal = v.InferOutput<typeof refusalSchema>;

export interface RefusedOutcome {
  status: "refused";
  refusal: Refusal;
}

/** The result of a domain rule. `skipped` is a rightful no-op: a replay, or a change that was already made. */
export type Outcome<TValue> = { status: "accepted"; value: TValue } | { status: "skipped" } | RefusedOutcome;

export function acceptChange<TValue>(value: TValue): Outcome<TValue> {
  return { status: "accepted", value };
}

export function skipChange(): Outcome<never> {
  return { status: "skipped" };
}

export function refuseChange(message: string, type: Refusal["type"] = "invalid"): RefusedOutcome {
  return { status: "refused", refusal: { type, message } };
}
