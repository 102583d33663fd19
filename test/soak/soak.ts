import { listGroups } from "../../domain/groupItems";
import { runSoak } from "./runSoak";

const DEVICE_COUNT = 10;
const ACTION_COUNT = 5_000;
/** Long enough for some hung requests to pass the app's 10 s timeout. */
const MAX_FAULT_STEPS = 450;
const PROGRESS_INTERVAL = 500;

function printCounts(heading: string, labels: string[]) {
  console.log(`\n${heading}`);
  for (const group of listGroups([...labels].sort(), (label) => label))
    console.log(`${String(group.length).padStart(6)}  ${group[0]}`);
}

/** Replaces ids and times, so that refusals of one kind are counted together. */
function generalizeMessage(message: string) {
  return message.replace(/action-\d+|\d+:\d+/g, "…");
}

async function runAndReport(seed: string) {
  console.log(`SEED=${seed}: ${ACTION_COUNT} actions on ${DEVICE_COUNT} devices`);
  let nextProgressCount = PROGRESS_INTERVAL;
  const { facilityId, faultNames, items, lostItems, duplicatedItems, disagreements } = await runSoak({
    seed,
    deviceCount: DEVICE_COUNT,
    actionCount: ACTION_COUNT,
    maxFaultSteps: MAX_FAULT_STEPS,
    onProgress(actionCount) {
      if (actionCount < nextProgressCount) return;
      console.log(`${actionCount} made after ${Math.round(process.uptime())} s`);
      nextProgressCount += PROGRESS_INTERVAL;
    },
  });

  const refusedItems = items.filter(({ verdict }) => verdict === "refused");
  printCounts("Faults", faultNames);
  printCounts(
    "Actions",
    items.map(({ action, verdict }) => `${verdict}: ${action.kind}`),
  );
  printCounts(
    "Refusals shown to users",
    refusedItems.map(({ sync }) => generalizeMessage(sync.refusal.message)),
  );

  const failures = [
    ...[...lostItems, ...duplicatedItems].map((item) => JSON.stringify(item)),
    ...disagreements,
  ];
  if (failures.length > 0) console.log(`\nFailures at facilityId=${facilityId}\n${failures.join("\n")}`);
  console.log(`\n${disagreements.length} disagreements between a device and the server`);
  console.log(`${items.length} actions, ${lostItems.length} lost, ${duplicatedItems.length} duplicated`);
  process.exit(failures.length === 0 ? 0 : 1);
}

void runAndReport(process.env.SEED ?? "1");
