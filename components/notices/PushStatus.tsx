import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Notice } from "../../domain/notices/notice";
import { usePushRetry } from "../../hooks/notices/usePushRetry";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { describePush } from "./describePush";

export function PushStatus({ notice }: { notice: Notice }) {
  const isAdmin = useWorkspace().user.role === "admin";
  const { retryPush, isBusy } = usePushRetry(notice.id);
  const { message, tone } = describePush(notice);
  return (
    <Banner tone={tone} icon={tone === "neutral" ? Bell : BellOff} message={message}>
      {isAdmin && notice.push?.status === "failed" && (
        <Button variant="text" label="Retry push" isBusy={isBusy} onPress={retryPush} />
      )}
    </Banner>
  );
}
