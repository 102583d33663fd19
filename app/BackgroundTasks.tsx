import { FacilityDayCache } from "../components/safety/FacilityDayCache";
import { useWorkspace } from "../contexts/WorkspaceContext";
import { useLatestPosts } from "../hooks/board/usePosts";
import { useLiveDocuments } from "../hooks/useLiveDocuments";
import { useToday } from "../hooks/useNow";
import { useSelectedClass } from "../hooks/useSelectedClass";
import { useStaffNames } from "../hooks/useStaffNames";
import { getDailyEntriesSource, getLateAdditionsSource } from "../lib/book/sources";
import { getDraftNoticesSource } from "../lib/notices/sources";
import { UploadHandlers } from "./media/UploadHandlers";
import { PushListener } from "./push/PushListener";

/** Listens to what the other tabs show beyond their badges, so that each opens complete, offline too. */
function TabDataCache() {
  const isAdmin = useWorkspace().user.role === "admin";
  const { selectedClass } = useSelectedClass();
  const today = useToday();
  useLiveDocuments(selectedClass && getDailyEntriesSource(selectedClass.id, today));
  useLiveDocuments(selectedClass && getLateAdditionsSource(selectedClass.id, today));
  useLiveDocuments(isAdmin ? getDraftNoticesSource() : null);
  useStaffNames(useLatestPosts().map((post) => post.authorId));
  return null;
}

/** Work that runs for the whole session, whatever the screen. It draws nothing. */
export function BackgroundTasks() {
  return (
    <>
      <FacilityDayCache />
      <TabDataCache />
      <UploadHandlers />
      <PushListener />
    </>
  );
}
