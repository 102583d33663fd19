import { useEffect, useState } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useFaceCaching } from "../../hooks/safety/useFaceCaching";
import { useHasElapsed } from "../../hooks/useHasElapsed";
import { useLiveDocuments } from "../../hooks/useLiveDocuments";
import { useToday } from "../../hooks/useNow";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { getClassAttendanceSource, getFacilityAttendanceSource } from "../../lib/attendance/sources";
import { getFacilityContactsSource, getLatestRollCallSource } from "../../lib/safety/sources";

/** Lets Today draw its tiles before the large queries share its connection. */
const START_DELAY_MS = 1_000;

function FacilityListeners() {
  const { cache, client } = useSession();
  const today = useToday();
  useFaceCaching();
  useEffect(() => cache.subscribeToSource(getFacilityAttendanceSource(today)), [cache, today]);
  useEffect(() => cache.subscribeToSource(getFacilityContactsSource()), [cache]);
  useEffect(() => cache.subscribeToSource(getLatestRollCallSource(client.uid)), [cache, client.uid]);
  return null;
}

function DelayedFacilityListeners() {
  return useHasElapsed(START_DELAY_MS) ? <FacilityListeners /> : null;
}

/**
 * Keeps the whole facility's attendance, children, guardians and faces on the device for an offline roll call.
 * It starts once the server has answered for the selected class, or at once for a user with no class. It draws nothing.
 */
export function FacilityDayCache() {
  const { availableClasses, selectedClass } = useSelectedClass();
  const today = useToday();
  const classState = useLiveDocuments(selectedClass && getClassAttendanceSource(selectedClass.id, today));
  const [hasTodayLoaded, setHasTodayLoaded] = useState(false);
  if (!hasTodayLoaded && classState.status === "ready" && classState.isLive) setHasTodayLoaded(true);
  return hasTodayLoaded || availableClasses.length === 0 ? <DelayedFacilityListeners /> : null;
}
