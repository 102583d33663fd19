import type { StaffUser } from "../office/staff";
import { sortByName } from "../text";
import { isRecipient, type StaffPost } from "./staffPost";

export interface PostReader {
  id: string;
  name: string;
  seenAt: Date | null;
  acknowledgedAt: Date | null;
}

/** The post's recipients by name, and anyone who saw it while they were one. */
export function listPostReaders(post: StaffPost, staff: readonly StaffUser[]): PostReader[] {
  return sortByName(
    staff
      .filter((staffUser) => isRecipient(post, staffUser) || post.seenBy[staffUser.id])
      .map(({ id, displayName }) => ({
        id,
        name: displayName,
        seenAt: post.seenBy[id] ?? null,
        acknowledgedAt: post.acknowledgedBy[id] ?? null,
      })),
  );
}
