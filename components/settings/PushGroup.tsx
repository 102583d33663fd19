import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { use } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { MESSAGES } from "../../constants/messages";
import { PushRegistrarContext } from "../../contexts/PushRegistrarContext";
import { useSession } from "../../contexts/SessionContext";
import { usePushPreference } from "../../hooks/push/usePushPreference";
import type { PushRegistrar, PushStatus } from "../../stores/push/pushRegistrar";
import { Banner } from "../ui/Banner";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { OpenSettingsButton } from "../ui/OpenSettingsButton";
import { Toggle } from "../ui/Toggle";
import { SettingsGroup } from "./SettingsGroup";

const TITLE = "Push notifications";

const SUBTITLES_BY_STATUS: Record<PushStatus, string> = {
  pending: "Waiting to sync",
  on: "On for posts addressed to you",
  off: "Off on this device",
  denied: "Blocked on this device",
};

const DENIED_HINT = `Notifications are not allowed for Plumlet. Allow them in this ${Platform.OS === "web" ? "browser" : "device"}'s settings, then turn them on here.`;

function PushControls({ registrar }: { registrar: PushRegistrar }) {
  const { client } = useSession();
  const { isEnabled, setEnabled } = usePushPreference();
  const { status } = useStore(registrar.store);
  const isDenied = status === "denied";

  function togglePush(shouldEnable: boolean): void {
    // After a denial the preference is still on, so only the permission has to be asked for again.
    if (shouldEnable && isEnabled) registrar.setSubscriber(client);
    else setEnabled(shouldEnable);
  }

  return (
    <>
      <ListRow
        title={TITLE}
        subtitle={SUBTITLES_BY_STATUS[status]}
        leading={<IconTile glyph={Bell} />}
        trailing={<Toggle label={TITLE} value={isEnabled && !isDenied} onChange={togglePush} />}
      />
      {isDenied && (
        <>
          <Banner tone="warning" icon={BellOff} message={DENIED_HINT} />
          <OpenSettingsButton />
        </>
      )}
    </>
  );
}

export function PushGroup() {
  const registrar = use(PushRegistrarContext);
  return (
    <SettingsGroup title="Notifications">
      {registrar ? (
        <PushControls registrar={registrar} />
      ) : (
        <ListRow
          title={TITLE}
          subtitle={MESSAGES.pushNotSetUp}
          leading={<IconTile glyph={BellOff} tone="neutral" />}
        />
      )}
    </SettingsGroup>
  );
}
