import BellOff from "lucide-react-native/icons/bell-off";
import { MESSAGES } from "../../constants/messages";
import { useServices } from "../../contexts/ServicesContext";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { describeAudience, EMPTY_AUDIENCE_MESSAGE } from "../../domain/notices/audience";
import type { Notice } from "../../domain/notices/notice";
import type { Guardian } from "../../domain/office/guardian";
import { formatCount } from "../../domain/text";
import { useSendNotice } from "../../hooks/notices/useSendNotice";
import { getLoadedData } from "../../stores/loadState";
import { Banner } from "../ui/Banner";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Loaded } from "../ui/Loaded";
import { CATEGORY_STYLES } from "./categoryStyles";

function describeReachWarning(audience: Guardian[], isPushSetUp: boolean): string | null {
  if (audience.length === 0) return EMPTY_AUDIENCE_MESSAGE;
  if (!isPushSetUp) return `${MESSAGES.pushNotSetUp} Parents will see it when they open their app.`;
  const noTokenCount = audience.filter(({ pushToken }) => !pushToken).length;
  if (noTokenCount === 0) return null;
  return `${formatCount(noTokenCount, "parent")} cannot get a push, and will see it when they open their app.`;
}

export function SendNoticeSheet({ draft, onClose }: { draft: Notice; onClose(): void }) {
  const { classes } = useWorkspace();
  const { pushGateway } = useServices();
  const { audienceState, sendNotice } = useSendNotice(draft);
  const audienceCount = getLoadedData(audienceState)?.length;
  const isEmergency = draft.category === "emergency";
  const { tone, icon } = CATEGORY_STYLES[draft.category];
  return (
    <ConfirmSheet
      title={
        audienceCount === undefined ? "Send this notice?" : `Send to ${formatCount(audienceCount, "parent")}?`
      }
      message="Once it is sent, a notice cannot be changed."
      confirmLabel={isEmergency ? "Send emergency notice" : "Send letter"}
      isDestructive={isEmergency}
      onConfirm={sendNotice}
      onClose={onClose}
    >
      <ListRow
        leading={<IconTile glyph={icon} tone={tone} size={44} />}
        title={draft.title}
        subtitle={describeAudience(draft.audienceClassIds, classes)}
      />
      <Loaded state={audienceState}>
        {(audience) => {
          const warning = describeReachWarning(audience, pushGateway !== null);
          return warning !== null && <Banner tone="warning" icon={BellOff} message={warning} />;
        }}
      </Loaded>
    </ConfirmSheet>
  );
}
