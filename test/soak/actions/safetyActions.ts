import { applyRollCallAction } from "../../../domain/safety/applyRollCallAction";

export function generateSleepCheck({ view: { classId, date, attendanceRows }, stamp, random }) {
  const { childId, childName } = random.pickItem(attendanceRows).day;
  const observations = [{ childId, childName, position: "back" }];
  return { ...stamp, kind: "sleepCheck", documentId: stamp.id, classId, date, observations };
}

function chooseRollCallIntent(runningRollCall, { classId, date, attendanceRows }, random) {
  const children = attendanceRows.map(({ name, day }) => ({
    childId: day.childId,
    name,
    classId,
    presence: "unknown",
  }));
  const list = { classId, listSyncedAt: null, unlistedClassIds: [], children };
  if (!runningRollCall) return { type: "start", date, list };
  const unseenChild = runningRollCall.children.find(({ seenAt }) => seenAt === null);
  if (!unseenChild || random.drawBoolean(0.15)) return { type: "finish", list, note: "Drill" };
  return { type: "setSeen", child: unseenChild, isSeen: true };
}

export function generateRollCallAction({ world: { latestRollCallsByUid }, view, stamp, random }) {
  const latestRollCall = latestRollCallsByUid.get(stamp.authorId);
  const runningRollCall = latestRollCall?.finishedAt === null ? latestRollCall : null;
  const intent = chooseRollCallIntent(runningRollCall, view, random);
  const action = { ...stamp, kind: "rollCall", documentId: runningRollCall?.id ?? stamp.id, intent };
  latestRollCallsByUid.set(stamp.authorId, applyRollCallAction(runningRollCall, action).value);
  return action;
}
