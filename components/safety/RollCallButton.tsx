import { useNavigation } from "@react-navigation/native";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { IconButton } from "../ui/IconButton";

/** Without `classId`, the roll call covers the whole facility. */
export function RollCallButton({ classId }: { classId?: string }) {
  const navigation = useNavigation();
  return (
    <IconButton
      variant="header"
      icon={ClipboardCheck}
      label="Roll call"
      onPress={() => navigation.navigate("RollCall", { classId })}
    />
  );
}
