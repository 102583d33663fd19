import { waitUntil } from "../support/waitUntil";
import { auditActions } from "./audit/auditActions";
import { buildClassView, getDeviceInputs } from "./classView";
import { runSteps, type StepOptions } from "./runSteps";
import { drainDevice, findDisagreements, waitForSession } from "./settleDevices";
import { createSoakWorld } from "./soakWorld";

const FIRST_VIEW_TIMEOUT_MS = 120_000;

/** Runs the seeded actions and faults, lets every device sync, and audits the result. Needs the emulators. */
export async function runSoak({ deviceCount, ...stepOptions }: StepOptions & { deviceCount: number }) {
  const world = await createSoakWorld(deviceCount);
  try {
    // A cold emulator answers slowly, and faults that come before any action would test nothing.
    for (const session of await Promise.all(world.devices.map(waitForSession)))
      await waitUntil(
        () => buildClassView(getDeviceInputs(session), world.facility, world.facility.today),
        FIRST_VIEW_TIMEOUT_MS,
      );
    const faultNames = await runSteps(world, stepOptions);
    await Promise.all([...world.devices.map(drainDevice), ...world.sendRequests]);

    const disagreements = await Promise.all(world.devices.map((device) => findDisagreements(world, device)));
    const items = await auditActions(world);
    return {
      facilityId: world.facility.id,
      faultNames,
      items,
      lostItems: items.filter(({ verdict }) => verdict === "lost"),
      duplicatedItems: items.filter(({ verdict }) => verdict === "duplicated"),
      disagreements: disagreements.flat(),
    };
  } finally {
    await world.close();
  }
}
