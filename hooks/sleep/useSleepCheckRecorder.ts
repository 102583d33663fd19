import { useSession } from "../../contexts/SessionContext";
import type { SleepObservation } from "../../domain/sleep/sleepCheck";
import { formatTimeInZone } from "../../domain/time/timeText";
import { getDateInZone } from "../../domain/time/zonedTime";
import { presentToast } from "../../stores/toastStore";
import { playHapticTick } from "../../utils/haptics";
import { useActionStamp } from "../useQueue";

/** Returns a function that records a check at the current time. It offers no Undo, because a check is final. */
export function useSleepCheckRecorder(classId: string) {
  const { queue } = useSession();
  const createStamp = useActionStamp();

  return function recordSleepCheck(observations: SleepObservation[]): void {
    const stamp = createStamp();
    const date = getDateInZone(stamp.at, stamp.timezone);
    const label = `Sleep check at ${formatTimeInZone(stamp.at, stamp.timezone)}`;
    queue.enqueueAction(
      { ...stamp, kind: "sleepCheck", documentId: stamp.id, classId, date, observations },
      label,
    );
    playHapticTick();
    presentToast({ tone: "success", message: `${label} saved` });
  };
}
