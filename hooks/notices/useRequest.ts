import { useTransition } from "react";
import { describeError } from "../../lib/firebase/errors";
import { presentToast } from "../../stores/toastStore";

/** Runs a button's request. A failure appears as a toast, and success through the listeners on screen. */
export function useRequest(sendRequest: () => Promise<unknown>) {
  const [isBusy, startTransition] = useTransition();

  function startRequest(): void {
    startTransition(async () => {
      await sendRequest().catch((error: unknown) =>
        presentToast({ tone: "danger", message: describeError(error) }),
      );
    });
  }

  return { startRequest, isBusy };
}
