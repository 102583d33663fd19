import { runTransaction } from "firebase/firestore";
import { httpsCallable } from "firebase/functions";
import type { PushRegistrationDocument, RegistrationKey } from "../../domain/push/pushRegistration";
import { getDocumentReference, type FirebaseClient } from "../firebase/client";
import { applyTimeout } from "../firebase/timeout";

export function createPushTokenApi(firebase: FirebaseClient) {
  return {
    /** A transaction, because the SDK would hold a plain write made offline and send it after the release. */
    async saveToken(
      { facilityId, registrationId }: RegistrationKey,
      registration: PushRegistrationDocument,
    ): Promise<void> {
      const client = { ...firebase, facilityId, uid: registration.uid };
      await applyTimeout(
        runTransaction(
          firebase.firestore,
          async (transaction) => {
            transaction.set(getDocumentReference(client, "pushRegistrations", registrationId), registration);
            transaction.update(getDocumentReference(client, "staff", client.uid), {
              pushToken: registration.token,
            });
          },
          { maxAttempts: 1 },
        ),
      );
    },

    /** Works while signed out, and while signed in as someone else. */
    async releaseToken({ facilityId, registrationId }: RegistrationKey): Promise<void> {
      await applyTimeout(
        httpsCallable(firebase.functions, "releasePushToken")({ facilityId, registrationId }),
      );
    },
  };
}

export type PushTokenApi = ReturnType<typeof createPushTokenApi>;
