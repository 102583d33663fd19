import type { PushSender } from "../../services/pushGateway";

/** What a Functions entry point hands in. A null `pushGateway` means that push is not set up. */
export interface BackendServices {
  pushGateway: PushSender | null;
}
