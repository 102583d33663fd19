import { buildReportFileName } from "./reportFilter";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };

test("a file name has no path separators or reserved characters", () => {
  expect(buildReportFileName("Register", 'Twos/Threes: "A"', JANUARY)).toBe(
    "Register Twos Threes A 2027-01-01 to 2027-01-31",
  );
});

test("a file name with the longest allowed name fits the 255 bytes of a file system", () => {
  expect(
    Buffer.byteLength(`${buildReportFileName("Register", "𠮷".repeat(80), JANUARY)}.csv`),
  ).toBeLessThanOrEqual(255);
});
