import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { EMULATOR_PORTS, LOOPBACK_HOST } from "../../dev/emulatorSettings";

/** `dropped` resets every connection. `hung` holds all bytes, and delivers them late if `healthy` follows. */
export type ProxyMode = "healthy" | "dropped" | "hung";

/** Every write of an action carries one of these field names as plain bytes, in gRPC and in JSON. */
const WRITE_PATTERN = /authorId|history/;
/** Time for the rest of a write to pass before the app's side of the connection is reset. */
const RESET_DELAY_MS = 250;
/** The server's side stays open longer, so that a slow server does not cancel the write. */
const UPSTREAM_LINGER_MS = 5_000;

/** A TCP proxy on loopback between one app process and the three emulators. */
export async function startFaultProxy(initialMode: ProxyMode) {
  const sockets = new Set<Socket>();
  let mode = initialMode;
  let losesNextWriteReply = false;

  function applyMode(socket: Socket) {
    if (mode === "dropped") socket.destroy();
    else if (mode === "hung") socket.pause();
    else socket.resume();
  }

  function relayConnection(client: Socket, upstreamPort: number) {
    if (mode === "dropped") return client.destroy();
    const upstream = connect({ host: LOOPBACK_HOST, port: upstreamPort, noDelay: true });
    let discardsReplies = false;

    function resetConnection() {
      client.destroy();
      if (discardsReplies) setTimeout(() => upstream.destroy(), UPSTREAM_LINGER_MS).unref();
      else upstream.destroy();
    }

    client.on("data", (chunk) => {
      upstream.write(chunk);
      if (!losesNextWriteReply || !WRITE_PATTERN.test(chunk.toString("latin1"))) return;
      losesNextWriteReply = false;
      discardsReplies = true;
      setTimeout(resetConnection, RESET_DELAY_MS);
    });
    upstream.on("data", (chunk) => {
      if (!discardsReplies) client.write(chunk);
    });
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on("error", resetConnection).on("close", resetConnection);
      socket.on("close", () => sockets.delete(socket));
      applyMode(socket);
    }
  }

  const listeners = await Promise.all(
    Object.entries(EMULATOR_PORTS).map(async ([emulatorName, upstreamPort]) => {
      const server = createServer({ noDelay: true }, (client) => relayConnection(client, upstreamPort));
      await once(server.listen(0, LOOPBACK_HOST), "listening");
      return { emulatorName, server, port: (server.address() as AddressInfo).port };
    }),
  );

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    sockets.forEach(applyMode);
  }

  return {
    ports: Object.fromEntries(
      listeners.map(({ emulatorName, port }) => [emulatorName, port]),
    ) as typeof EMULATOR_PORTS,
    setMode,

    /** The next write reaches the server, and its connection is reset before any reply reaches the app. */
    loseNextWriteReply() {
      losesNextWriteReply = true;
    },

    close() {
      setMode("dropped");
      for (const { server } of listeners) server.close();
    },
  };
}
