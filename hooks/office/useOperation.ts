import type * as v from "valibot";
import { useSession } from "../../contexts/SessionContext";
import type { Operation } from "../../domain/operation";
import { callOperation } from "../../lib/firebase/callOperation";
import { presentToast } from "../../stores/toastStore";

/** Returns a function that runs `operation` as the signed-in user, then shows `successMessage` if it is given. */
export function useOperation<TInput extends v.GenericSchema>(operation: Operation<TInput>) {
  const { client } = useSession();
  return async (input: v.InferInput<TInput>, successMessage?: string): Promise<void> => {
    await callOperation(client, operation, input);
    if (successMessage) presentToast({ message: successMessage, tone: "success" });
  };
}
