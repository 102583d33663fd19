import { useEffect, useRef } from "react";

/**
 * Returns a function that is true for `lockMs` after `value` changes. A control whose meaning follows `value` uses
 * it to ignore the second half of a double tap. A new `subjectId`, as in a recycled list cell, is not a change.
 */
export function useTapLock(subjectId: string, value: unknown, lockMs: number): () => boolean {
  const lastChange = useRef({ subjectId, value, atMs: -Infinity });

  useEffect(() => {
    const hasChanged = lastChange.current.subjectId === subjectId && lastChange.current.value !== value;
    lastChange.current = { subjectId, value, atMs: hasChanged ? performance.now() : -Infinity };
  }, [subjectId, value]);

  return () => performance.now() - lastChange.current.atMs < lockMs;
}
