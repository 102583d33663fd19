import { setTimeout } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { restartListeners } from "../../lib/firebase/restartListeners";
import { waitUntil } from "../support/waitUntil";
import { buildClassView, getDeviceInputs, getServerInputs, type ViewInputs } from "./classView";
import type { SoakDevice } from "./soakDevice";
import type { SoakWorld } from "./soakWorld";

const SETTLE_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;
/** The gaps grow, so that a slow emulator has time to answer. */
const STREAM_RESTART_POLLS = [16, 60, 150];
/** Ends before committed actions expire from the queue, which would hide one that is drawn wrongly. */
const MAX_AGREEMENT_POLLS = 280;

export function waitForSession(device: SoakDevice) {
  return waitUntil(() => {
    device.startSignIn();
    return device.getSession();
  }, SETTLE_TIMEOUT_MS);
}

/** Ends every fault, and lets each user of `device` sync. The ledger keeps the refusals that they discard. */
export async function drainDevice(device: SoakDevice) {
  device.resetConditions();
  const { queue } = await waitForSession(device);
  await waitUntil(() => {
    for (const { action } of device.listRefusedItems()) queue.discardAction(action.id);
    return device.countPendingLanes() === 0;
  }, SETTLE_TIMEOUT_MS);
  if (queue.store.getState().colleagueItems.length === 0) return;
  await device.changeUser();
  await drainDevice(device);
}

/** Each record on the user's screens on either date, by a name for the report. */
async function readShownRecords({ facility, dates }: SoakWorld, inputs: ViewInputs) {
  const records = {};
  for (const date of dates) {
    const view = await buildClassView(inputs, facility, date);
    if (!view) continue;
    for (const { day, entry, record } of view.entryRows) {
      records[`attendance ${day.id}`] = day;
      records[`entry ${day.id}`] = { entry, record };
    }
    records[`sleep checks ${date}`] = view.sleepChecks;
    records.posts = view.posts;
  }
  return records;
}

/** Names the records that `device` still shows differently from the server once it has had time to catch up. */
export async function findDisagreements(world: SoakWorld, device: SoakDevice): Promise<string[]> {
  const session = device.getSession();
  const { uid } = session.client;
  const expectedRecords = await readShownRecords(world, getServerInputs(world.facility.id, uid));

  async function listDifferences() {
    const records = await readShownRecords(world, getDeviceInputs(session));
    return Object.keys({ ...records, ...expectedRecords }).filter(
      (name) => !isDeepStrictEqual(records[name], expectedRecords[name]),
    );
  }

  let differences = await listDifferences();
  for (let pollCount = 1; differences.length > 0 && pollCount <= MAX_AGREEMENT_POLLS; pollCount += 1) {
    // The emulator sometimes garbles a gRPC listen stream, which then stalls (firebase/firebase-tools#8654).
    if (STREAM_RESTART_POLLS.includes(pollCount)) await restartListeners(session.client);
    await setTimeout(POLL_INTERVAL_MS);
    differences = await listDifferences();
  }
  return differences.map((name) => `uid=${uid} disagrees with the server on ${name}`);
}
