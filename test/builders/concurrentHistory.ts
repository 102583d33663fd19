import fc from "fast-check";
import { MINUTE_MS } from "../../domain/time/zonedTime";
import { getInstant } from "./attendance";

/** Tokyo's offset. A fixed offset converts many times faster than a named zone. */
const TIMEZONE = "UTC+9";
const START_MS = getInstant("08:00").getTime();
const MINUTES_PER_STEP = 6;

const choiceArbitrary = fc.record({
  authorId: fc.constantFrom("noor", "sam", "maria"),
  /** How many versions behind the server the author's screen is. */
  staleness: fc.nat(3),
  clockSkewMinutes: fc.integer({ min: -10, max: 10 }),
  actionIndex: fc.nat(),
});

/**
 * Histories of one document that several people change from stale screens. `listActions(seenVersion, stamp)` gives
 * what a screen offers. Each step holds its action, the outcome, and the document before and after.
 */
export function defineConcurrentHistory(initialDocument, listActions, applyAction) {
  return fc.array(choiceArbitrary, { minLength: 1, maxLength: 30, size: "max" }).map((choices) => {
    const versions = [initialDocument];
    return choices.map(({ authorId, staleness, clockSkewMinutes, actionIndex }, index) => {
      const at = new Date(START_MS + (index * MINUTES_PER_STEP + clockSkewMinutes) * MINUTE_MS);
      const seenVersion = versions.at(-1 - staleness) ?? initialDocument;
      const actions = listActions(seenVersion, { id: `action-${index}`, authorId, at, timezone: TIMEZONE });
      const action = actions[actionIndex % actions.length];
      const before = versions.at(-1);
      const outcome = applyAction(before, action);
      if (outcome.status === "accepted") versions.push(outcome.value);
      return { action, outcome, before, after: versions.at(-1) };
    });
  });
}

export function selectAcceptedSteps(steps) {
  return steps.filter(({ outcome }) => outcome.status === "accepted");
}

/** The seed is fixed, so that a run is repeatable. `SEED` explores others. */
export function assertProperty(arbitrary, checkValue) {
  fc.assert(fc.property(arbitrary, checkValue), { seed: Number(process.env.SEED ?? 1) });
}
