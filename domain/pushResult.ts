import * as v from "valibot";

/** What the push provider did with one push. It counts people, so two who share a token count twice. */
export const pushResultSchema = v.object({
  /**
   * - `finished`: the provider accepted every token. There may have been none.
   * - `failed`: it still refused some tokens after the last attempt.
   * - `notSetUp`: the entry point handed in no gateway.
   */
  status: v.picklist(["finished", "failed", "notSetUp"]),
  acceptedCount: v.number(),
  failedCount: v.number(),
  noTokenCount: v.number(),
});
export type PushResult = v.InferOutput<typeof pushResultSchema>;
