import type { FirebaseClient } from "../lib/firebase/client";
import type { Clock } from "../services/clock";
import type { MediaStore } from "../services/mediaStore";
import type { PushReceiver } from "../services/pushGateway";
import { createRequiredContext } from "./createRequiredContext";

/** What an entry point hands in. A null provider means that the feature is not set up. */
export interface AppServices {
  firebase: FirebaseClient;
  clock: Clock;
  pushGateway: PushReceiver | null;
  mediaStore: MediaStore | null;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>("ServicesContext");
