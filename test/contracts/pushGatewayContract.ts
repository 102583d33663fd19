import type { PushGateway } from "../../services/pushGateway";
import { waitUntil } from "../support/waitUntil";

const PAYLOAD = {
  title: "Closing early",
  body: "Please collect by 15:00.",
  facilityId: "contract-test",
  subject: { type: "notice", id: "snow" },
};

interface PushGatewayHarness {
  createGateway(permission: "granted" | "denied"): Promise<PushGateway>;
  /** A token that the provider does not accept. */
  invalidToken: string;
}

/** The behaviour that the app and Functions rely on. Call it from a test file with any provider. */
export function describePushGatewayContract(
  name: string,
  { createGateway, invalidToken }: PushGatewayHarness,
) {
  describe(`${name} fulfils the PushGateway contract`, () => {
    let gateway;
    let token;

    beforeEach(async () => {
      gateway = await createGateway("granted");
      ({ token } = await gateway.register());
    });

    async function sendAndReceive(priority) {
      let receivedPayload;
      const removeListener = gateway.onReceive((payload) => (receivedPayload = payload));
      await gateway.send([token], PAYLOAD, priority);
      return waitUntil(() => receivedPayload).finally(removeListener);
    }

    test("registering again gives the same token", async () => {
      expect(await gateway.register()).toEqual({ status: "granted", token });
    });

    test("denied permission is a result, not an error", async () => {
      expect(await (await createGateway("denied")).register()).toEqual({ status: "denied" });
    });

    test.each(["normal", "high"])("a push of %s priority reaches the registered device", async (priority) => {
      expect(await sendAndReceive(priority)).toEqual(PAYLOAD);
    });

    test("a removed listener receives nothing", async () => {
      const removedListener = jest.fn();
      gateway.onReceive(removedListener)();
      await sendAndReceive("normal");
      expect(removedListener).not.toHaveBeenCalled();
    });

    test("an invalid token is reported without failing the others", async () => {
      expect(await gateway.send([invalidToken, token], PAYLOAD, "normal")).toEqual({
        failedTokens: [invalidToken],
      });
    });
  });
}
