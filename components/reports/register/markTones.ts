import type { Tone } from "../../../constants/theme";
import type { RegisterMark } from "../../../domain/reports/register";

export const MARK_TONES: Record<RegisterMark, Tone> = {
  attended: "success",
  departureMissing: "warning",
  absent: "danger",
  notRecorded: "neutral",
  notYetArrived: "neutral",
  notBooked: "neutral",
};
