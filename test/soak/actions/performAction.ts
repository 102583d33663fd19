import type { Random } from "../../../dev/seed/random";
import { refuseChange } from "../../../domain/outcome";
import { getDateInZone } from "../../../domain/time/zonedTime";
import { replayAction } from "../../../lib/queue/replayAction";
import { selectIsOnline } from "../../../stores/connectionStore";
import { buildClassView, getDeviceInputs } from "../classView";
import type { SoakDevice } from "../soakDevice";
import type { SoakWorld } from "../soakWorld";
import { generateAttendanceAction } from "./attendanceActions";
import { generateEntryChange, generateEntrySend } from "./entryActions";
import { generatePost, generatePostDeletion, generatePostReceipt } from "./postActions";
import { generateRollCallAction, generateSleepCheck } from "./safetyActions";

const WEIGHTED_GENERATORS = [
  { generateAction: generateAttendanceAction, weight: 42 },
  { generateAction: generateEntryChange, weight: 33 },
  { generateAction: generateEntrySend, weight: 1 },
  { generateAction: generateSleepCheck, weight: 7 },
  { generateAction: generateRollCallAction, weight: 10 },
  { generateAction: generatePost, weight: 3 },
  { generateAction: generatePostDeletion, weight: 1 },
  { generateAction: generatePostReceipt, weight: 3 },
].flatMap(({ generateAction, weight }) => Array(weight).fill(generateAction));

/** As in the app, a send is tried once and never queued. The user is told when it is not confirmed. */
async function sendEntry({ ledger }: SoakWorld, client, action) {
  ledger.recordItems([{ action, sync: { status: "pending" } }]);
  const attempt = await replayAction(client, action);
  ledger.recordItems([
    { action, sync: attempt.status === "retry" ? refuseChange("The send was not confirmed.") : attempt },
  ]);
}

/** Makes one action from what the device shows. Does nothing if that is still loading or offers no such action. */
export async function performAction(world: SoakWorld, device: SoakDevice, random: Random) {
  const session = device.getSession();
  if (!session) return;
  const { timezone } = world.facility;
  const at = device.getApp().clock.getNow();
  const view = await buildClassView(getDeviceInputs(session), world.facility, getDateInZone(at, timezone));
  if (!view || view.attendanceRows.length === 0) return;

  const stamp = { id: `action-${world.ledger.itemsById.size}`, authorId: session.client.uid, at, timezone };
  const generateAction = random.pickItem(WEIGHTED_GENERATORS);
  const action = generateAction({ world, view, stamp, random });
  if (!action) return;
  if (generateAction !== generateEntrySend) session.queue.enqueueAction(action, action.id);
  else if (selectIsOnline(session.connection.getState()))
    world.sendRequests.push(sendEntry(world, session.client, action));
}
