import CloudCheck from "lucide-react-native/icons/cloud-check";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useSignInStore } from "../../contexts/SessionContext";
import { useUnsyncedSummary } from "../../hooks/settings/useUnsyncedSummary";
import { UnsyncedChangesSheet } from "../sync/UnsyncedChangesSheet";
import { Banner } from "../ui/Banner";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { SettingsGroup } from "./SettingsGroup";

export function AccountGroup({ onChangePassword }: { onChangePassword(): void }) {
  const { signOut } = useSignInStore();
  const unsyncedSummary = useUnsyncedSummary();
  const [openSheet, setOpenSheet] = useState<"unsynced" | "signOut" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <SettingsGroup title="Account">
      <ListRow
        title="Unsynced changes"
        subtitle={unsyncedSummary ? `${unsyncedSummary} on this device` : "Everything is saved"}
        leading={
          unsyncedSummary ? (
            <IconTile glyph={RefreshCw} tone="warning" />
          ) : (
            <IconTile glyph={CloudCheck} tone="success" />
          )
        }
        onPress={() => setOpenSheet("unsynced")}
      />
      <ListRow title="Change password" leading={<IconTile glyph={KeyRound} />} onPress={onChangePassword} />
      <ListRow
        title="Sign out"
        leading={<IconTile glyph={LogOut} tone="danger" />}
        onPress={() => setOpenSheet("signOut")}
      />
      {openSheet === "unsynced" && <UnsyncedChangesSheet onClose={closeSheet} />}
      {openSheet === "signOut" && (
        <ConfirmSheet
          title="Sign out?"
          message="The children’s records are cleared from this device, and it stops getting your notifications."
          confirmLabel="Sign out"
          onConfirm={() => signOut("requested")}
          onClose={closeSheet}
        >
          {unsyncedSummary !== null && (
            <Banner
              tone="warning"
              icon={RefreshCw}
              message={`${unsyncedSummary} will stay on this device, and sync when you sign in here again.`}
            />
          )}
        </ConfirmSheet>
      )}
    </SettingsGroup>
  );
}
