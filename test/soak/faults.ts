import { signOut } from "firebase/auth";
import type { Random } from "../../dev/seed/random";
import { moveChildrenOperation, updateStaffOperation } from "../../domain/office/operations";
import { MINUTE_MS } from "../../domain/time/zonedTime";
import { callOperation } from "../../lib/firebase/callOperation";
import type { DeviceConditions } from "./appProcess";
import type { SoakDevice } from "./soakDevice";
import type { SoakWorld } from "./soakWorld";

/** On both sides of the 5 minutes that the rules allow a device to be ahead. */
const CLOCK_SKEW_MINUTES = [-180, -10, 3, 20];
/** On a busy machine, starting an emulated function can take longer than the app waits. */
const OFFICE_TIMEOUT_MS = 120_000;

interface FaultContext {
  world: SoakWorld;
  device: SoakDevice;
  random: Random;
  /** Runs `recover` after a seeded number of steps. */
  scheduleRecovery(recover: () => void): void;
}

function defineNetworkFault(network: DeviceConditions["network"]) {
  return ({ device, scheduleRecovery }: FaultContext) => {
    device.setConditions({ network });
    scheduleRecovery(() => device.setConditions({ network: "healthy" }));
  };
}

/** Faults are injected in this order, round after round, so that even a short run has each of them. */
export const FAULTS: Record<string, (context: FaultContext) => unknown> = {
  "dropped connection": defineNetworkFault("dropped"),
  restart: ({ device }) => device.restartApp(),
  "hung connection": defineNetworkFault("hung"),
  // The Auth SDK signs out like this when the server rejects its refresh token.
  "expired sign-in": ({ device }) => device.getSession() && signOut(device.getApp().firebase.auth),
  "no network": defineNetworkFault("offline"),
  "change of user": ({ device }) => device.changeUser(),

  "wrong clock": ({ device, random, scheduleRecovery }) => {
    device.setConditions({ clockSkewMs: random.pickItem(CLOCK_SKEW_MINUTES) * MINUTE_MS });
    scheduleRecovery(() => device.setConditions({ clockSkewMs: 0 }));
  },

  "teacher reassigned": ({ world, random }) => {
    const { loginId, displayName } = random.pickItem(world.teachers);
    return callOperation(
      world.adminClient,
      updateStaffOperation,
      {
        staffId: world.facility.getUid(loginId),
        displayName,
        role: "staff",
        classIds: [random.pickItem(world.classIds)],
      },
      OFFICE_TIMEOUT_MS,
    );
  },

  "child moved": ({ world, random }) =>
    callOperation(
      world.adminClient,
      moveChildrenOperation,
      { childIds: [random.pickItem(world.children).id], classId: random.pickItem(world.classIds) },
      OFFICE_TIMEOUT_MS,
    ),
};
