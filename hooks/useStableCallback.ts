import { useCallback, useLayoutEffect, useRef } from "react";

/** A function with a constant identity that calls the latest `callback`, for handlers passed to memoised list cells. */
export function useStableCallback<TArguments extends unknown[], TResult>(
  callback: (...args: TArguments) => TResult,
): (...args: TArguments) => TResult {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args: TArguments) => latestCallback.current(...args), []);
}
