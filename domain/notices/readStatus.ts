import type { Child } from "../office/child";
import type { ClassRoom } from "../office/classRoom";
import type { Guardian } from "../office/guardian";
import { listContacts } from "../safety/contacts";
import { sortByName } from "../text";
import { isClassInAudience, selectAudience } from "./audience";
import type { NoticeRead } from "./notice";

export interface Recipient extends Guardian {
  readAt: Date | null;
  /** On the do-not-release list of the child, or of a child in the class, under which they are listed. */
  isBarred: boolean;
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
    isBarred: false,
  }));
  const recipientsById = new Map(recipients.map((recipient) => [recipient.id, recipient]));
  const classes = roster.classes.filter(({ id }) => isClassInAudience(id, audienceClassIds));

  const listChildren = ({ id }: ClassRoom) => roster.activeChildren.filter(({ classId }) => classId === id);
  const listGuardians = (child: Child) => child.guardianIds.flatMap((id) => recipientsById.get(id) ?? []);

  function listBarredIds(child: Child): string[] {
    return listContacts(child, listGuardians(child))
      .filter(({ isBarred }) => isBarred)
      .map(({ key }) => key);
  }

  function listUnreachedChildren(classRoom: ClassRoom): UnreachedChild[] {
    return sortByName(listChildren(classRoom))
      .map((child) => {
        const barredIds = listBarredIds(child);
        const guardians = listGuardians(child).filter(({ id }) => !barredIds.includes(id));
        return { child, className: classRoom.name, guardians };
      })
      .filter(({ guardians }) => guardians.every(({ readAt }) => !readAt));
  }

  function buildClassStatus(classRoom: ClassRoom): ClassReadStatus {
    const barredIds = listChildren(classRoom).flatMap(listBarredIds);
    const members = sortByName(recipients.filter(({ classIds }) => classIds.includes(classRoom.id))).map(
      (recipient) => ({ ...recipient, isBarred: barredIds.includes(recipient.id) }),
    );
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
