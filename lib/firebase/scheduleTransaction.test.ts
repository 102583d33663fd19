import pLimit from "p-limit";
import { scheduleTransaction } from "./scheduleTransaction";

beforeEach(() => jest.useFakeTimers());

async function settleTransactions(transactionCount, runTransaction) {
  const firestore = {};
  const results = Promise.allSettled(
    Array.from({ length: transactionCount }, () => scheduleTransaction(firestore, runTransaction)),
  );
  await jest.runAllTimersAsync();
  return results;
}

test("twelve commits of 2 seconds each, sent one at a time, all succeed", async () => {
  const runSerially = pLimit(1);
  const commitSlowly = () => runSerially(() => new Promise((resolve) => setTimeout(resolve, 2_000)));
  expect(await settleTransactions(12, commitSlowly)).toMatchObject(Array(12).fill({ status: "fulfilled" }));
});

test("hung transactions time out and free their slots", async () => {
  expect(await settleTransactions(4, () => new Promise(() => undefined))).toMatchObject(
    Array(4).fill({ reason: { code: "deadline-exceeded" } }),
  );
});
