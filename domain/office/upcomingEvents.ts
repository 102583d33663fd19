import type { LocalDate } from "../schemas";
import type { Child } from "./child";

export interface UpcomingAbsence {
  child: Child;
  absence: Child["plannedAbsences"][number];
}

interface EnrolmentEvent {
  child: Child;
  type: "start" | "leave";
  date: LocalDate;
}

/** Absences that have not ended, earliest first. */
export function listUpcomingAbsences(children: readonly Child[], today: LocalDate): UpcomingAbsence[] {
  return children
    .flatMap((child) => child.plannedAbsences.map((absence) => ({ child, absence })))
    .filter(({ absence }) => absence.to >= today)
    .sort((first, second) => first.absence.from.localeCompare(second.absence.from));
}

/** First and last days from `today` on, earliest first. */
export function listEnrolmentEvents(children: readonly Child[], today: LocalDate): EnrolmentEvent[] {
  const events: EnrolmentEvent[] = [];
  for (const child of children) {
    if (child.startDate) events.push({ child, type: "start", date: child.startDate });
    if (child.leaveDate) events.push({ child, type: "leave", date: child.leaveDate });
  }
  return events
    .filter(({ date }) => date >= today)
    .sort((first, second) => first.date.localeCompare(second.date));
}
