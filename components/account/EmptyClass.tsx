import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { MESSAGES } from "../../constants/messages";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

export function EmptyClass() {
  const navigation = useNavigation();
  const isAdmin = useWorkspace().user.role === "admin";
  return (
    <EmptyState
      icon={Users}
      title={MESSAGES.noChildren}
      message={
        isAdmin ? "They appear here as soon as you add them." : "An admin adds children in the Office."
      }
    >
      {isAdmin && <Button label="Add children" onPress={() => navigation.navigate("OfficeChildren")} />}
    </EmptyState>
  );
}
