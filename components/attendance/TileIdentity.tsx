import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { getNamePlacement, type TileLayout } from "./tileLayout";

export interface TileIdentityProps {
  name: string;
  photoPath: string | null;
  dueText: string | null;
  allergies: string;
  layout: TileLayout;
}

/** The top of a child's tile: photo, allergy mark, name and expected time. */
export function TileIdentity({ name, photoPath, dueText, allergies, layout }: TileIdentityProps) {
  const styles = useStyles();
  const placement = getNamePlacement(name, layout);
  const nameText = (
    <AppText variant={placement === "belowInSmallText" ? "captionStrong" : "name"}>{name}</AppText>
  );
  return (
    <>
      <Row>
        <View>
          <Avatar name={name} photoPath={photoPath} size={layout.avatarSize} />
          {allergies !== "" && (
            <View style={styles.allergyMark}>
              <Icon glyph={TriangleAlert} size={13} color="onSolid" />
            </View>
          )}
        </View>
        <Column gap="none" fills>
          {placement === "beside" && nameText}
          {dueText !== null && (
            <AppText variant="caption" color="secondaryText">
              {dueText}
            </AppText>
          )}
        </Column>
      </Row>
      {placement !== "beside" && nameText}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  allergyMark: {
    position: "absolute",
    right: -5,
    bottom: -5,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
