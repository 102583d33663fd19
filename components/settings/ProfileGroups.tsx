import School from "lucide-react-native/icons/school";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Column, Row } from "../ui/Stack";
import { SettingsGroup } from "./SettingsGroup";

export function ProfileGroup() {
  const { user } = useWorkspace();
  const classNames = useSelectedClass().availableClasses.map(({ name }) => name);
  const roleText =
    user.role === "admin" ? "Admin · All classes" : `Staff · ${classNames.join(", ") || "No class yet"}`;
  return (
    <SettingsGroup title="Profile">
      <Row gap="medium">
        <Avatar name={user.displayName} size={60} />
        <Column gap="none" fills>
          <AppText variant="heading">{user.displayName}</AppText>
          <AppText variant="captionStrong" color="secondaryText">
            {roleText}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Login ID: {user.loginId}
          </AppText>
        </Column>
      </Row>
    </SettingsGroup>
  );
}

export function FacilityGroup() {
  const { name, code, timezone } = useWorkspace().facility;
  return (
    <SettingsGroup title="Facility">
      <ListRow
        title={name}
        subtitle={`Facility code: ${code}\nTime zone: ${timezone.replaceAll("_", " ")}`}
        leading={<IconTile glyph={School} />}
      />
    </SettingsGroup>
  );
}
