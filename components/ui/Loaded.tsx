import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { formatCount } from "../../domain/text";
import type { LoadState } from "../../stores/loadState";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Spinner } from "./Spinner";

interface LoadedProps<TData> {
  state: LoadState<TData>;
  /** Shown in place of `children` when the data is an empty list. */
  empty?: ReactNode;
  children(data: TData): ReactNode;
}

/** The one renderer of loading, offline, failed, empty and ready. */
export function Loaded<TData>({ state, empty, children }: LoadedProps<TData>) {
  if (state.status === "loading") return <Spinner />;
  if (state.status === "failed" && state.reason === "offline")
    return <EmptyState icon={WifiOff} title="Not available offline" message={state.message} />;
  if (state.status === "failed") {
    return (
      <EmptyState icon={CircleAlert} title="This could not be loaded" message={state.message}>
        <Button label="Try again" variant="secondary" onPress={state.retry} />
      </EmptyState>
    );
  }
  const isEmpty = empty !== undefined && Array.isArray(state.data) && state.data.length === 0;
  const malformedCount = state.malformedIds.length;
  return (
    <>
      {isEmpty ? empty : children(state.data)}
      {malformedCount > 0 && (
        <Banner
          isInset
          tone="warning"
          icon={CircleAlert}
          message={`${formatCount(malformedCount, "record")} could not be read. Everything else is shown.`}
        />
      )}
    </>
  );
}
