import { refuseChange } from "../../domain/outcome";
import { isStampedAhead, type ActionStamp } from "../../domain/queue/actionBase";
import type { Clock } from "../../services/clock";
import type { ReplayAttempt } from "./replayAction";

const CLOCK_MESSAGE =
  "This device's clock was ahead, so this change has the wrong time. If you save it, check its time afterwards.";

/** The server answers a loss of access and a stamp in the future with the same error. A corrected clock tells them apart. */
export async function diagnoseDenial(
  attempt: ReplayAttempt,
  stamp: ActionStamp,
  clock: Clock,
): Promise<ReplayAttempt> {
  if (attempt.status !== "refused" || attempt.refusal.type !== "denied") return attempt;
  await clock.synchronize();
  return isStampedAhead(stamp, clock.getNow()) ? refuseChange(CLOCK_MESSAGE, "clock") : attempt;
}
