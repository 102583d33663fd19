import { getReaderKeys, staffPostSchema } from "../../domain/board/staffPost";
import type { StaffUser } from "../../domain/office/staff";
import { defineSource } from "../firebase/dataSource";

export const FIRST_PAGE_SIZE = 20;
const MAX_PINNED_HANDOVERS = 50;
/** Firestore's limit for `array-contains-any`. */
const MAX_FILTER_VALUES = 30;

/** The newest `postCount` posts that `user` wrote or receives. Beyond the filter's limit it reads everyone's. */
export function getPostFeedSource(user: StaffUser, postCount: number) {
  const readerKeys = getReaderKeys(user);
  const readsAllPosts = user.role === "admin" || readerKeys.length > MAX_FILTER_VALUES;
  return defineSource(
    staffPostSchema,
    {
      collection: "staffPosts",
      filters: readsAllPosts ? [] : [["audienceKeys", "array-contains-any", readerKeys]],
      orderBy: ["postedAt", "desc"],
      limit: postCount,
    },
    postCount > FIRST_PAGE_SIZE ? { retention: "memory" } : {},
  );
}

/** The handovers that `uid` has not acknowledged, however far down the feed they are. */
export function getAwaitingHandoversSource(uid: string) {
  return defineSource(staffPostSchema, {
    collection: "staffPosts",
    filters: [["awaitingIds", "array-contains", uid]],
    orderBy: ["postedAt", "desc"],
    limit: MAX_PINNED_HANDOVERS,
  });
}
