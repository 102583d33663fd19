import { randomUUID } from "node:crypto";
import { connectAdminToEmulators } from "../../dev/emulatorAdmin";
import { createLocalPushSender } from "../../dev/functions/localPushSender";
import { FAULT_KEYS } from "../../dev/standIns/faults";
import { createHttpMediaStore } from "../../dev/standIns/httpMediaStore";
import { createLocalPushReceiver } from "../../dev/standIns/localPushReceiver";
import { FAILING_TOKEN_PREFIX } from "../../dev/standIns/pushLog";
import { createMemoryStorage } from "../support/memoryStorage";
import { describeMediaStoreContract } from "./mediaStoreContract";
import { describePushGatewayContract } from "./pushGatewayContract";

connectAdminToEmulators();

describeMediaStoreContract("the local store", createHttpMediaStore());

describePushGatewayContract("the local gateway", {
  invalidToken: `${FAILING_TOKEN_PREFIX}token`,
  async createGateway(permission) {
    const storage = createMemoryStorage();
    await storage.setItem(FAULT_KEYS.pushDenied, String(permission === "denied"));
    return { ...createLocalPushSender(), ...createLocalPushReceiver(storage, randomUUID) };
  },
});
