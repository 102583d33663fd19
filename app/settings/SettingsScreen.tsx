import { AccountGroup } from "../../components/settings/AccountGroup";
import { FacilityGroup, ProfileGroup } from "../../components/settings/ProfileGroups";
import { PushGroup } from "../../components/settings/PushGroup";
import { CardColumns } from "../../components/ui/CardColumns";
import { Screen } from "../../components/ui/Screen";
import type { TabScreenProps } from "../navigation/routeTypes";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">) {
  return (
    <Screen title="Settings" subtitle="Your account and this device">
      <CardColumns
        first={
          <>
            <ProfileGroup />
            <FacilityGroup />
          </>
        }
        second={
          <>
            <PushGroup />
            <AccountGroup onChangePassword={() => navigation.navigate("ChangePassword")} />
          </>
        }
      />
    </Screen>
  );
}
