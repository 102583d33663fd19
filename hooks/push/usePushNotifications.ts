import { use, useEffect, useRef } from "react";
import { PushRegistrarContext } from "../../contexts/PushRegistrarContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { PushPayload } from "../../services/pushGateway";
import { enqueueToast } from "../../stores/toastStore";
import { useStableCallback } from "../useStableCallback";
import { usePushPreference } from "./usePushPreference";

/** Registers this device for the user's pushes, and shows each one as a toast that opens its subject. */
export function usePushNotifications(onOpenSubject: (subject: PushPayload["subject"]) => void): void {
  const { pushGateway } = useServices();
  const registrar = use(PushRegistrarContext);
  const { client } = useSession();
  const { isEnabled } = usePushPreference();
  const hasToken = useWorkspace().user.pushToken !== null;
  const hadToken = useRef(hasToken);
  const openSubject = useStableCallback(onOpenSubject);

  useEffect(() => registrar?.setSubscriber(isEnabled ? client : null), [registrar, client, isEnabled]);

  // A staff document holds one token. When the user signs out of another device, this one takes over.
  useEffect(() => {
    if (isEnabled && hadToken.current && !hasToken) registrar?.setSubscriber(client);
    hadToken.current = hasToken;
  }, [registrar, client, isEnabled, hasToken]);

  useEffect(() => {
    if (!isEnabled) return;
    return pushGateway?.onReceive(({ title, body, facilityId, subject }) => {
      if (facilityId !== client.facilityId) return;
      enqueueToast({
        tone: "brand",
        message: `${title}: ${body}`,
        action: { label: "Open", onPress: () => openSubject(subject) },
      });
    });
  }, [pushGateway, client, isEnabled, openSubject]);
}
