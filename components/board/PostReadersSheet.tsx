import { useWorkspace } from "../../contexts/WorkspaceContext";
import { listPostReaders, type PostReader } from "../../domain/board/postReaders";
import type { StaffPost } from "../../domain/board/staffPost";
import { formatAge } from "../../domain/time/timeText";
import { useLiveDocuments } from "../../hooks/useLiveDocuments";
import { useNow } from "../../hooks/useNow";
import { getStaffSource } from "../../lib/office/sources";
import { mapLoadState } from "../../stores/loadState";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { ListRow } from "../ui/ListRow";
import { Loaded } from "../ui/Loaded";
import { Sheet } from "../ui/Sheet";
import { Column } from "../ui/Stack";

function ReaderGroup({ title, readers }: { title: string; readers: PostReader[] }) {
  const { timezone } = useWorkspace().facility;
  const now = useNow();
  if (readers.length === 0) return null;
  return (
    <Column role="group" aria-label={title} gap="small">
      <AppText variant="label" color="secondaryText">
        {title} · {readers.length}
      </AppText>
      {readers.map(({ id, name, seenAt, acknowledgedAt }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={seenAt && formatAge(seenAt, now, timezone)}
          leading={<Avatar name={name} size={40} />}
          trailing={acknowledgedAt && <Badge tone="success" label="Acknowledged" />}
        />
      ))}
    </Column>
  );
}

export function PostReadersSheet({ post, onClose }: { post: StaffPost; onClose(): void }) {
  const readersState = mapLoadState(useLiveDocuments(getStaffSource()), (staff) =>
    listPostReaders(post, staff),
  );
  return (
    <Sheet title="Seen by" onClose={onClose}>
      <Loaded
        state={readersState}
        empty={<AppText color="secondaryText">Nobody else is in this audience yet.</AppText>}
      >
        {(readers) => (
          <>
            <ReaderGroup title="Not seen yet" readers={readers.filter(({ seenAt }) => seenAt === null)} />
            <ReaderGroup title="Seen" readers={readers.filter(({ seenAt }) => seenAt !== null)} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
