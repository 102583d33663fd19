import { httpsCallable } from "firebase/functions";
import * as v from "valibot";
import type { Operation } from "../../domain/operation";
import type { FacilityClient } from "./client";
import { applyTimeout } from "./timeout";

/** Leaves room for a cold start. Queue replays pass the shorter REQUEST_TIMEOUT_MS, because they retry. */
const OPERATION_TIMEOUT_MS = 30_000;

export async function callOperation<TInput extends v.GenericSchema, TOutput extends v.GenericSchema>(
  client: FacilityClient,
  operation: Operation<TInput, TOutput>,
  input: v.InferInput<TInput>,
  timeoutMs = OPERATION_TIMEOUT_MS,
): Promise<v.InferOutput<TOutput>> {
  const callEndpoint = httpsCallable(client.functions, operation.endpoint, { timeout: timeoutMs });
  // The SDK's own timeout starts only after it has refreshed the ID token, which can hang too.
  const response = await applyTimeout(
    callEndpoint({ facilityId: client.facilityId, operation: operation.name, input }),
    timeoutMs,
  );
  return v.parse(operation.output, response.data);
}
