import { useNavigation } from "@react-navigation/native";
import Baby from "lucide-react-native/icons/baby";
import Moon from "lucide-react-native/icons/moon";
import Send from "lucide-react-native/icons/send";
import Utensils from "lucide-react-native/icons/utensils";
import { RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

const ACTIONS = [
  { routeName: "RoomMeal", label: "Meal", icon: Utensils },
  { routeName: "RoomNap", label: "Nap", icon: Moon },
  { routeName: "RoomToileting", label: "Toileting", icon: Baby },
  { routeName: "SendAll", label: "Send all", icon: Send },
] as const;

export function RoomActions({ classId }: { classId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row wraps role="group" aria-label="Log for the whole room" style={styles.bar}>
      {ACTIONS.map(({ routeName, label, icon }) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName, { classId })}
          style={styles.action}
        >
          <Icon glyph={icon} />
          <AppText variant="captionStrong" color="primary">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.medium, paddingBottom: SPACING.tiny },
  action: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primaryTint,
  },
}));
