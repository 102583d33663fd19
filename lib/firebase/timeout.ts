import { FirebaseError } from "firebase/app";
import pTimeout from "p-timeout";

export const REQUEST_TIMEOUT_MS = 10_000;

/** The SDK can leave a request pending for minutes on a hung connection. After a timeout its outcome is unknown. */
export function applyTimeout<TResult>(
  request: Promise<TResult>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<TResult> {
  return pTimeout(request, timeoutMs, () => {
    throw new FirebaseError("deadline-exceeded", `No response within timeoutMs=${timeoutMs}.`);
  });
}
