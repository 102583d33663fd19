import { useNavigation } from "@react-navigation/native";
import Baby from "lucide-react-native/icons/baby";
import Moon from "lucide-react-native/icons/moon";
import Send from "lucide-react-native/icons/send";
import Utensils from "lucide-react-native/icons/utensils";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { Row } from "../ui/Stack";
import { ActionTile } from "./ActionTile";

const ACTIONS = [
  { routeName: "RoomMeal", label: "Meal", icon: Utensils },
  { routeName: "RoomNap", label: "Nap", icon: Moon },
  { routeName: "RoomToileting", label: "Toileting", icon: Baby },
  { routeName: "SendAll", label: "Send all", icon: Send },
] as const;

export const RoomActions = memo(function RoomActions({ classId }: { classId: string }) {
  const navigation = useNavigation();
  return (
    <Row wraps role="group" aria-label="Log for the whole room" style={styles.bar}>
      {ACTIONS.map(({ routeName, label, icon }) => (
        <ActionTile
          key={routeName}
          icon={icon}
          label={label}
          onPress={() => navigation.navigate(routeName, { classId })}
          style={styles.action}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.medium, paddingBottom: SPACING.tiny },
  action: { flexGrow: 1, paddingVertical: SPACING.small },
});
