import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { awaitsAcknowledgement } from "../../domain/board/staffPost";
import { isClassInAudience } from "../../domain/notices/audience";
import { getExcerpt } from "../../domain/text";
import { useLatestPosts } from "../../hooks/board/usePosts";
import { Banner } from "../ui/Banner";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

const EXCERPT_LENGTH = 160;

/** The newest handover for the class that the user has not acknowledged. It draws nothing when there is none. */
export function HandoverBanner({ classId, onPress }: { classId: string; onPress(postId: string): void }) {
  const { user } = useWorkspace();
  const handovers = useLatestPosts().filter(
    (post) => awaitsAcknowledgement(post, user) && isClassInAudience(classId, post.classIds),
  );
  const [newest] = handovers;
  if (!newest) return null;
  const title = handovers.length === 1 ? "Handover" : `${handovers.length} handovers`;
  const message = `${title}: ${getExcerpt(newest.text, EXCERPT_LENGTH)}`;
  return (
    <Touchable aria-label={message} onPress={() => onPress(newest.id)}>
      <Banner isInset tone="warning" icon={ArrowLeftRight} numberOfLines={1} message={message}>
        <Icon glyph={ChevronRight} size={18} tone="warning" />
      </Banner>
    </Touchable>
  );
}
