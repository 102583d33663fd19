import { setTimeout } from "node:timers/promises";

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(50);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getValue}`);
}
