import { setTimeout } from "node:timers/promises";
import { createRandom } from "../../dev/seed/random";
import { waitUntil } from "../support/waitUntil";
import { performAction } from "./actions/performAction";
import { FAULTS } from "./faults";
import type { SoakDevice } from "./soakDevice";
import type { SoakWorld } from "./soakWorld";

const STEP_INTERVAL_MS = 25;
const STEPS_PER_FAULT = 15;
const MAX_STEPS_PER_ACTION = 20;
const LOST_REPLY_PROBABILITY = 0.05;
const REVIEW_PROBABILITY = 0.05;
/** Backpressure: beyond this many lanes on reachable devices, the run waits for the emulators. */
const MAX_PENDING_LANES = 60;
const BACKLOG_TIMEOUT_MS = 120_000;

export interface StepOptions {
  seed: string;
  actionCount: number;
  /** The longest that a network fault or a wrong clock lasts. */
  maxFaultSteps: number;
  onProgress?(actionCount: number): void;
}

/** The user opens the list of unsynced changes, and presses Retry or Discard on each refusal. */
function reviewRefusals(device: SoakDevice, retries: boolean) {
  for (const { action } of device.listRefusedItems()) {
    const { queue } = device.getSession();
    if (retries) queue.retryAction(action.id);
    else queue.discardAction(action.id);
  }
}

function countReachableLanes(devices: SoakDevice[]) {
  return devices
    .filter((device) => device.isReachable())
    .reduce((total, device) => total + device.countPendingLanes(), 0);
}

/** Makes `actionCount` actions amid faults. Returns the name of each fault that it injected. */
export async function runSteps(
  world: SoakWorld,
  { seed, actionCount, maxFaultSteps, onProgress }: StepOptions,
) {
  const faults = Object.entries(FAULTS);
  const faultNames: string[] = [];
  const recoveries: { stepIndex: number; recover(): void }[] = [];
  // The job runs late, so that devices also race to create the new day themselves.
  const milestones = [
    { fraction: 0.5, run: world.passMidnight },
    { fraction: 0.52, run: world.runMidnightJob },
  ];

  async function injectFault(stepIndex: number) {
    const random = createRandom(`${seed}/fault/${stepIndex}`);
    const [name, startFault] = faults[(stepIndex / STEPS_PER_FAULT) % faults.length];
    const scheduleRecovery = (recover) =>
      recoveries.push({ stepIndex: stepIndex + random.drawInteger(1, maxFaultSteps), recover });
    faultNames.push(name);
    await startFault({ world, device: random.pickItem(world.devices), random, scheduleRecovery });
  }

  async function operateDevice(stepIndex: number) {
    // Each step has its own generator, so that timing in one step cannot shift the choices of the next.
    const random = createRandom(`${seed}/action/${stepIndex}`);
    const device = random.pickItem(world.devices);
    device.startSignIn();
    if (random.drawBoolean(REVIEW_PROBABILITY)) reviewRefusals(device, random.drawBoolean(0.5));
    if (random.drawBoolean(LOST_REPLY_PROBABILITY)) {
      faultNames.push("lost reply");
      device.getApp().proxy.loseNextWriteReply();
    }
    await performAction(world, device, random);
  }

  const { itemsById } = world.ledger;
  for (let stepIndex = 1; itemsById.size < actionCount; stepIndex += 1) {
    if (stepIndex > actionCount * MAX_STEPS_PER_ACTION)
      throw new Error(
        `Only ${itemsById.size} of actionCount=${actionCount} were made by stepIndex=${stepIndex}.`,
      );
    await waitUntil(() => countReachableLanes(world.devices) <= MAX_PENDING_LANES, BACKLOG_TIMEOUT_MS);
    for (const recovery of recoveries) if (recovery.stepIndex === stepIndex) recovery.recover();
    if (milestones.length > 0 && itemsById.size >= actionCount * milestones[0].fraction)
      await milestones.shift().run();
    await operateDevice(stepIndex);
    await setTimeout(STEP_INTERVAL_MS);
    if (stepIndex % STEPS_PER_FAULT === 0) await injectFault(stepIndex);
    onProgress?.(itemsById.size);
  }
  return faultNames;
}
