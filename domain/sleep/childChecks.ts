import type { SleepCheck, SleepPosition } from "./sleepCheck";

/** One child's part of a sleep check. */
export interface ChildCheck {
  at: Date;
  authorId: string;
  position: SleepPosition;
}

/** The checks of `childId` at or after `since`, oldest first. */
export function listChildChecks(checks: readonly SleepCheck[], childId: string, since: Date): ChildCheck[] {
  return checks
    .filter(({ at }) => at >= since)
    .flatMap(({ at, authorId, observations }) =>
      observations
        .filter((observation) => observation.childId === childId)
        .map(({ position }) => ({ at, authorId, position })),
    )
    .sort((first, second) => first.at.getTime() - second.at.getTime());
}
