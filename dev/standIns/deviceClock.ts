import type { Clock } from "../../services/clock";

/** The emulators run on the same machine as the app, so there is nothing to correct. */
export const deviceClock: Clock = { getNow: () => new Date(), synchronize: () => Promise.resolve() };
