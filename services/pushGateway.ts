export type PushPriority = "normal" | "high";

export interface PushPayload {
  title: string;
  body: string;
  facilityId: string;
  /** The document that opens when the push is pressed. */
  subject: { type: "dailyEntry" | "notice" | "staffPost"; id: string };
}

export type PushRegistration = { status: "granted"; token: string } | { status: "denied" };

export interface PushSendResult {
  /** Tokens that the provider did not accept. Every other token was handed over. */
  failedTokens: string[];
}

export const MAX_TOKENS_PER_SEND = 500;

export interface PushGateway {
  /** Asks for permission if necessary. Returns the same token for as long as the installation keeps it. */
  register(): Promise<PushRegistration>;
  /** Takes at most MAX_TOKENS_PER_SEND tokens. Rejects only when no token was handed over. */
  send(tokens: string[], payload: PushPayload, priority: PushPriority): Promise<PushSendResult>;
  /** Returns a function that removes `listener`. */
  onReceive(listener: (payload: PushPayload) => void): () => void;
}

/** The half of the gateway that runs on a device, which must hold no sending credentials. */
export type PushReceiver = Pick<PushGateway, "register" | "onReceive">;

/** The half of the gateway that runs in Functions. */
export type PushSender = Pick<PushGateway, "send">;
