import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type * as v from "valibot";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import type { Operation } from "../../domain/operation";
import { REPORT_TIMEOUT_MS, type Report } from "../../domain/reports/operations";
import type { Schema } from "../../domain/schemas";
import { callOperation } from "../../lib/firebase/callOperation";
import { describeError } from "../../lib/firebase/errors";
import { LOADING, type LoadState } from "../../stores/loadState";
import { useIsOnline } from "../useIsOnline";
import { useStableCallback } from "../useStableCallback";

const OFFLINE_MESSAGE = "Reports come from the server. This one will appear when you are back online.";

/**
 * Fetches a report. It is fetched again, behind the rows on screen, when the user returns to the screen, when the
 * connection returns and when this device's queued changes have synced.
 */
export function useReport<TInput extends v.GenericSchema, TRow>(
  operation: Operation<TInput, Schema<Report<TRow>>>,
  input: v.InferInput<TInput>,
): LoadState<TRow[]> {
  const { clock } = useServices();
  const { client, queue } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isSyncing = useStore(queue.store, ({ items }) => items.some(({ sync }) => sync.status === "pending"));
  const [result, setResult] = useState<{ inputKey: string; state: LoadState<TRow[]> } | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const inputKey = JSON.stringify(input);

  function retryRequest() {
    setResult(null);
    setRetryCount((count) => count + 1);
  }

  const fetchState = useStableCallback(async (): Promise<LoadState<TRow[]>> => {
    try {
      const { rows, malformedIds } = await callOperation(client, operation, input, REPORT_TIMEOUT_MS);
      return { status: "ready", data: rows, isLive: false, syncedAt: clock.getNow(), malformedIds };
    } catch (error) {
      return { status: "failed", reason: "error", message: describeError(error), retry: retryRequest };
    }
  });

  useEffect(() => {
    if (!isFocused || !isOnline) return;
    let isCurrent = true;
    void fetchState().then((state) => isCurrent && setResult({ inputKey, state }));
    return () => {
      isCurrent = false;
    };
  }, [fetchState, inputKey, isFocused, isOnline, isSyncing, retryCount]);

  if (result?.inputKey === inputKey) return result.state;
  return isOnline
    ? LOADING
    : { status: "failed", reason: "offline", message: OFFLINE_MESSAGE, retry: retryRequest };
}

/** Null until the report has loaded, and when it has no rows. */
export function getPrintableReport<TRow>(state: LoadState<TRow[]>): Report<TRow> | null {
  if (state.status !== "ready" || state.data.length === 0) return null;
  return { rows: state.data, malformedIds: state.malformedIds };
}
