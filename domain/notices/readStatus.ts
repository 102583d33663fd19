import type { Child } from "../office/child";
import type { ClassRoom } from "../office/classRoom";
import type { Guardian } from "../office/guardian";
import { listAllowedContacts } from "../safety/contacts";
import { sortByName } from "../text";
import { isClassInAudience, selectAudience } from "./audience";
import type { NoticeRead } from "./notice";

export interface Recipient extends Guardian {
  readAt: Date | null;
}

export interface UnreachedChild {
  child: Child;
  className: string;
  /** Leaves out anyone on the do-not-release list, who must not be asked to collect the child. */
  guardians: Recipient[];
}

export interface ClassReadStatus {
  classRoom: ClassRoom;
  unread: Recipient[];
  read: Recipient[];
}

export interface ReadStatus {
  /** Children in the audience for whom no guardian has read the notice, by class and then by name. */
  unreachedChildren: UnreachedChild[];
  /** Each guardian once. */
  unreadRecipients: Recipient[];
  /** A guardian of siblings appears under each of their classes. */
  classes: ClassReadStatus[];
}

interface Roster {
  classes: readonly ClassRoom[];
  activeChildren: readonly Child[];
  guardians: readonly Guardian[];
}

export function buildReadStatus(
  audienceClassIds: readonly string[],
  reads: readonly NoticeRead[],
  roster: Roster,
): ReadStatus {
  const readAtByGuardianId = new Map(reads.map(({ guardianId, readAt }) => [guardianId, readAt]));
  const recipients = selectAudience(roster.guardians, audienceClassIds).map((guardian) => ({
    ...guardian,
    readAt: readAtByGuardianId.get(guardian.id) ?? null,
  }));
  const recipientsById = new Map(recipients.map((recipient) => [recipient.id, recipient]));
  const classes = roster.classes.filter(({ id }) => isClassInAudience(id, audienceClassIds));

  function listAllowedGuardians(child: Child): Recipient[] {
    const guardians = child.guardianIds.flatMap((guardianId) => recipientsById.get(guardianId) ?? []);
    const allowedKeys = listAllowedContacts(child, guardians).map(({ key }) => key);
    return guardians.filter(({ id }) => allowedKeys.includes(id));
  }

  function listUnreachedChildren(classRoom: ClassRoom): UnreachedChild[] {
    return sortByName(roster.activeChildren.filter(({ classId }) => classId === classRoom.id))
      .map((child) => ({
        child,
        className: classRoom.name,
        guardians: listAllowedGuardians(child),
      }))
      .filter(({ guardians }) => guardians.every(({ readAt }) => !readAt));
  }

  function buildClassStatus(classRoom: ClassRoom): ClassReadStatus {
    const members = sortByName(recipients.filter(({ classIds }) => classIds.includes(classRoom.id)));
    return {
      classRoom,
      unread: members.filter(({ readAt }) => !readAt),
      read: members.filter(({ readAt }) => readAt),
    };
  }

  return {
    unreachedChildren: classes.flatMap(listUnreachedChildren),
    unreadRecipients: recipients.filter(({ readAt }) => !readAt),
    classes: classes.map(buildClassStatus).filter(({ unread, read }) => unread.length + read.length > 0),
  };
}
