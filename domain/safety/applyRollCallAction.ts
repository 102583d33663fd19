import { acceptChange, refuseChange, skipChange, type Outcome } from "../outcome";
import type { ListedChild, RollCall } from "./rollCall";
import type { RollCallAction, RollCallList } from "./rollCallAction";

/** A child who has been seen stays on the record even when `list` no longer holds them. */
function replaceList(rollCall: RollCall, list: RollCallList): RollCall {
  const seenChildren = rollCall.children.filter((child) => child.seenAt !== null);
  const seenAtById = new Map(seenChildren.map((child) => [child.childId, child.seenAt]));
  const listedIds = new Set(list.children.map((child) => child.childId));
  const children = [
    ...list.children.map((child) => ({ ...child, seenAt: seenAtById.get(child.childId) ?? null })),
    ...seenChildren.filter((child) => !listedIds.has(child.childId)),
  ];
  return { ...rollCall, ...list, children };
}

function setSeen(rollCall: RollCall, child: ListedChild, seenAt: Date | null): Outcome<RollCall> {
  const recorded = rollCall.children.find(({ childId }) => childId === child.childId);
  if (Boolean(recorded?.seenAt) === Boolean(seenAt)) return skipChange();
  const children = recorded
    ? rollCall.children.map((other) => (other === recorded ? { ...recorded, seenAt } : other))
    : [...rollCall.children, { ...child, seenAt }];
  return acceptChange({ ...rollCall, children });
}

/** The one rule for roll calls. Every intent sets a value, so a replay after a lost reply gives the same record. */
export function applyRollCallAction(
  stored: RollCall | null,
  { documentId, authorId, at, intent }: RollCallAction,
): Outcome<RollCall> {
  if (intent.type === "start") {
    if (stored) return skipChange();
    return acceptChange({
      ...intent.list,
      id: documentId,
      authorId,
      date: intent.date,
      startedAt: at,
      finishedAt: null,
      children: intent.list.children.map((child) => ({ ...child, seenAt: null })),
      note: "",
      revision: 1,
    });
  }
  if (!stored) return refuseChange("The start of this roll call was not saved.");
  if (stored.finishedAt)
    return intent.type === "finish" ? skipChange() : refuseChange("This roll call was already finished.");

  const rollCall = { ...stored, revision: stored.revision + 1 };
  switch (intent.type) {
    case "replaceList":
      return acceptChange(replaceList(rollCall, intent.list));
    case "setSeen":
      return setSeen(rollCall, intent.child, intent.isSeen ? at : null);
    case "finish":
      return acceptChange({ ...replaceList(rollCall, intent.list), finishedAt: at, note: intent.note });
  }
}
