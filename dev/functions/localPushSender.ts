import { getFirestore } from "firebase-admin/firestore";
import { onRequest } from "firebase-functions/https";
import { MAX_TOKENS_PER_SEND, type PushSender } from "../../services/pushGateway";
import { FAILING_TOKEN_PREFIX, type RecordedPush } from "../standIns/pushLog";

/** No security rule matches this collection, so only the Admin SDK reaches it. */
const PUSH_LOG_COLLECTION = "devPushLog";

/**
 * The Functions half of the local PushGateway. It records in memory, and in Firestore as well because each
 * emulated function is its own process.
 */
export function createLocalPushSender(): PushSender & { sends: (RecordedPush & { tokens: string[] })[] } {
  return {
    sends: [],
    async send(tokens, payload, priority) {
      if (tokens.length > MAX_TOKENS_PER_SEND)
        throw new RangeError(`tokens.length=${tokens.length} exceeds ${MAX_TOKENS_PER_SEND}.`);
      const isFailing = (token: string) => token.startsWith(FAILING_TOKEN_PREFIX);
      const record = {
        tokens: tokens.filter((token) => !isFailing(token)),
        payload,
        priority,
        sentAtMs: Date.now(),
      };
      this.sends.push(record);
      await getFirestore().collection(PUSH_LOG_COLLECTION).add(record);
      return { failedTokens: tokens.filter(isFailing) };
    },
  };
}

export const devPushLog = onRequest({ cors: true }, async (request, response) => {
  const snapshot = await getFirestore()
    .collection(PUSH_LOG_COLLECTION)
    .where("tokens", "array-contains", String(request.query.token))
    .orderBy("sentAtMs")
    .select("payload", "priority", "sentAtMs")
    .get();
  response.json(snapshot.docs.map((document) => document.data()));
});
