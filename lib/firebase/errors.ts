import * as v from "valibot";
import { MESSAGES } from "../../constants/messages";

const codedErrorSchema = v.object({ code: v.string() });

/** Functions attach these details to a refusal whose message is written for the user. */
const refusalErrorSchema = v.object({
  details: v.object({ userMessage: v.string(), field: v.nullish(v.string(), null) }),
});

// The Functions SDK reports a failed fetch as `internal`; the backend reports its own faults as `functions/unknown`.
const NETWORK_ERROR_CODES = new Set([
  "unavailable",
  "deadline-exceeded",
  "cancelled",
  "internal",
  "unknown",
  "functions/internal",
  "functions/unavailable",
  "functions/deadline-exceeded",
  "auth/network-request-failed",
]);

const RETRYABLE_ERROR_CODES = new Set([
  "aborted",
  "resource-exhausted",
  "unauthenticated",
  "functions/aborted",
  "functions/resource-exhausted",
  "functions/unauthenticated",
]);

export function getErrorCode(error: unknown): string {
  return v.is(codedErrorSchema, error) ? error.code : "";
}

export function isNetworkError(error: unknown): boolean {
  return NETWORK_ERROR_CODES.has(getErrorCode(error));
}

/** True when the same request can succeed later without any change to it. */
export function isTransientError(error: unknown): boolean {
  const code = getErrorCode(error);
  return NETWORK_ERROR_CODES.has(code) || RETRYABLE_ERROR_CODES.has(code) || code.startsWith("auth/");
}

export function isPermissionError(error: unknown): boolean {
  return getErrorCode(error).endsWith("permission-denied");
}

/** The dot path of the input field that a server refusal is about, or null. */
export function getErrorField(error: unknown): string | null {
  const refusal = v.safeParse(refusalErrorSchema, error);
  return refusal.success ? refusal.output.details.field : null;
}

/** The sentence to show the user for any error thrown by `lib/`. */
export function describeError(error: unknown): string {
  if (v.is(refusalErrorSchema, error)) return error.details.userMessage;
  if (isNetworkError(error)) return MESSAGES.noConnection;
  if (isPermissionError(error)) return MESSAGES.permissionDenied;
  if (getErrorCode(error).endsWith("unauthenticated")) return MESSAGES.sessionExpired;
  return MESSAGES.unexpectedError;
}
