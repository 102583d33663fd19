import { useSession } from "../../contexts/SessionContext";
import { retryNoticePushOperation } from "../../domain/notices/operations";
import { callOperation } from "../../lib/firebase/callOperation";
import { useRequest } from "./useRequest";

export function usePushRetry(noticeId: string) {
  const { client } = useSession();
  const { startRequest, isBusy } = useRequest(() =>
    callOperation(client, retryNoticePushOperation, { noticeId }),
  );
  return { retryPush: startRequest, isBusy };
}
