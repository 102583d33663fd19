import { FAULTS } from "./faults";
import { runSoak } from "./runSoak";

const RUN_TIMEOUT_MS = 240_000;

let result;

beforeAll(async () => {
  result = await runSoak({ seed: "1", deviceCount: 4, actionCount: 150, maxFaultSteps: 25 });
}, RUN_TIMEOUT_MS);

test("a short soak injects every kind of fault", () => {
  expect(new Set(result.faultNames)).toEqual(new Set([...Object.keys(FAULTS), "lost reply"]));
});

test("a short soak loses no action", () => {
  expect(result.items).toHaveLength(150);
  expect(result.lostItems).toEqual([]);
});

test("a short soak duplicates no action", () => {
  expect(result.duplicatedItems).toEqual([]);
});

test("after a short soak every device shows what the server holds", () => {
  expect(result.disagreements).toEqual([]);
});

test("a short soak stores more actions than it refuses", () => {
  const countItems = (expectedVerdict) =>
    result.items.filter(({ verdict }) => verdict === expectedVerdict).length;
  expect(countItems("stored")).toBeGreaterThan(countItems("refused"));
});
