import { useMemo, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { isUnsynced } from "../../domain/queue/queueItem";
import { buildLatestRollCall, isRollCallCurrent } from "../../domain/safety/currentRollCall";
import {
  describeRollCallIntent,
  type RollCallIntent,
  type RollCallList,
} from "../../domain/safety/rollCallAction";
import {
  buildRollCallEntries,
  pickListedChild,
  type RollCallEntry,
} from "../../domain/safety/rollCallRoster";
import { getLatestRollCallSource } from "../../lib/safety/sources";
import { getLoadedData } from "../../stores/loadState";
import { createId } from "../../utils/createId";
import { playHapticTick } from "../../utils/haptics";
import { useLiveDocument } from "../useLiveDocuments";
import { useActionStamp, useQueueItems } from "../useQueue";
import { useRollCallRoster } from "./useRollCallRoster";

/** The user's roll call and its list. The record starts with the first mark, so that a look leaves nothing in the log. */
export function useRollCall(classId: string | null) {
  const { clock } = useServices();
  const { queue, client } = useSession();
  const createStamp = useActionStamp();
  const stored = getLoadedData(useLiveDocument(getLatestRollCallSource(client.uid)));
  const items = useQueueItems("rollCall");
  const [openedAt] = useState(() => clock.getNow());
  const [dismissedId, setDismissedId] = useState<string | null>(null);
  const [startsWholeFacility, setStartsWholeFacility] = useState(false);

  const latest = useMemo(() => buildLatestRollCall(stored, items), [stored, items]);
  const rollCall =
    latest && latest.id !== dismissedId && isRollCallCurrent(latest, classId, openedAt) ? latest : null;
  const isWholeFacility = rollCall ? rollCall.classId === null : startsWholeFacility || classId === null;
  const classRoster = useRollCallRoster(classId, false);
  const facilityRoster = useRollCallRoster(classId, true);
  const roster = isWholeFacility ? facilityRoster : classRoster;
  const entries = useMemo(() => buildRollCallEntries(roster.children, rollCall), [roster.children, rollCall]);

  function buildList(forWholeFacility: boolean): RollCallList {
    const { children, isLive, listSyncedAt, unlistedClassIds } = forWholeFacility
      ? facilityRoster
      : classRoster;
    return {
      classId: forWholeFacility ? null : classId,
      listSyncedAt: isLive ? clock.getNow() : listSyncedAt,
      unlistedClassIds,
      children: children.filter((child) => child.presence !== "away").map(pickListedChild),
    };
  }

  function enqueueIntent(documentId: string, intent: RollCallIntent): void {
    queue.enqueueAction(
      { ...createStamp(), kind: "rollCall", documentId, intent },
      describeRollCallIntent(intent),
    );
  }

  function recordIntent(intent: RollCallIntent): void {
    const documentId = rollCall?.id ?? createId();
    if (!rollCall)
      enqueueIntent(documentId, { type: "start", date: roster.date, list: buildList(isWholeFacility) });
    enqueueIntent(documentId, intent);
  }

  return {
    rollCall,
    roster,
    entries,
    isWholeFacility,
    isSynced: !items.some((item) => item.action.documentId === rollCall?.id && isUnsynced(item)),

    setWholeFacility(forWholeFacility: boolean): void {
      setStartsWholeFacility(forWholeFacility);
      if (rollCall && forWholeFacility !== isWholeFacility)
        recordIntent({ type: "replaceList", list: buildList(forWholeFacility) });
    },

    setSeen(entry: RollCallEntry, isSeen: boolean): void {
      playHapticTick();
      recordIntent({ type: "setSeen", child: pickListedChild(entry), isSeen });
    },

    finishRollCall: (note: string) =>
      recordIntent({ type: "finish", list: buildList(isWholeFacility), note }),

    /** Leaves the current record as it stands. The next mark starts a new one. */
    restartRollCall(): void {
      setStartsWholeFacility(isWholeFacility);
      setDismissedId(rollCall?.id ?? null);
    },
  };
}

export type RollCallController = ReturnType<typeof useRollCall>;
