import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { PushRegistrarContext } from "../../contexts/PushRegistrarContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSignInStore } from "../../contexts/SessionContext";
import { createPushTokenApi } from "../../lib/push/pushTokens";
import { createPushRegistrar } from "../../stores/push/pushRegistrar";
import { createId } from "../../utils/createId";

/** Outlives every session, so that a token is released however and whenever its user was signed out. */
export function PushRegistrarProvider({ children }: { children: ReactNode }) {
  const { firebase, pushGateway } = useServices();
  const isSignedOut = useStore(useSignInStore().store, ({ status }) => status === "signedOut");
  const [registrar] = useState(
    () =>
      pushGateway &&
      createPushRegistrar({
        pushGateway,
        tokenApi: createPushTokenApi(firebase),
        storage: AsyncStorage,
        createId,
      }),
  );

  useEffect(() => {
    if (isSignedOut) registrar?.setSubscriber(null);
  }, [registrar, isSignedOut]);

  return <PushRegistrarContext value={registrar}>{children}</PushRegistrarContext>;
}
