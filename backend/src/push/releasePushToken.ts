import { getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import * as v from "valibot";
import { pushRegistrationSchema, registrationKeySchema } from "../../../domain/push/pushRegistration";
import { getCollection, parseDocument } from "../firestore";

/** Anyone can call this function, so this bounds what a flood of requests can cost. */
const MAX_INSTANCES = 2;

/**
 * Clears the token that a device registered, unless another device has replaced it since. It needs no ID token,
 * because after an offline sign-out the device has none: the secret `registrationId` is the authorisation.
 */
export const releasePushToken = onCall<unknown>({ maxInstances: MAX_INSTANCES }, async ({ data }) => {
  if (!v.is(registrationKeySchema, data))
    throw new HttpsError("invalid-argument", "The request needs a facilityId and a registrationId.");
  const reference = getCollection(data.facilityId, "pushRegistrations").doc(data.registrationId);

  await getFirestore().runTransaction(async (transaction) => {
    const registration = parseDocument(pushRegistrationSchema, await transaction.get(reference));
    if (!registration) return;
    const staffSnapshot = await transaction.get(
      getCollection(data.facilityId, "staff").doc(registration.uid),
    );
    if (staffSnapshot.get("pushToken") === registration.token)
      transaction.update(staffSnapshot.ref, { pushToken: null });
    transaction.delete(reference);
  });
  return null;
});
