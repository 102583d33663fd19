import { auditActions } from "./audit/auditActions";
import { runSteps, type StepOptions } from "./runSteps";
import { drainDevice, findDisagreements, waitForSession } from "./settleDevices";
import { createSoakWorld } from "./soakWorld";

/** Runs the seeded actions and faults, lets every device sync, and audits the result. Needs the emulators. */
export async function runSoak({ deviceCount, ...stepOptions }: StepOptions & { deviceCount: number }) {
  const world = await createSoakWorld(deviceCount);
  try {
    await Promise.all(world.devices.map(waitForSession));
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
