import { FacilityDayCache } from "../components/safety/FacilityDayCache";
import { useLatestPosts } from "../hooks/board/usePosts";
import { useStaffNames } from "../hooks/useStaffNames";
import { UploadHandlers } from "./media/UploadHandlers";
import { PushListener } from "./push/PushListener";

/** Lets the board open with its authors' names in place, offline too. */
function PostAuthorCache() {
  useStaffNames(useLatestPosts().map((post) => post.authorId));
  return null;
}

/** Work that runs for the whole session, whatever the screen. It draws nothing. */
export function BackgroundTasks() {
  return (
    <>
      <FacilityDayCache />
      <PostAuthorCache />
      <UploadHandlers />
      <PushListener />
    </>
  );
}
