import Users from "lucide-react-native/icons/users";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Screen, type ScreenProps } from "../ui/Screen";
import { ScrollContent } from "../ui/ScrollContent";
import { ClassList } from "./ClassList";

interface NoClassScreenProps extends Pick<ScreenProps, "title" | "actions"> {
  onOpenOffice(): void;
}

/** What a class's tab shows to a user who has not chosen a class, or has none to choose. */
export function NoClassScreen({ title, actions, onOpenOffice }: NoClassScreenProps) {
  const { user, facility } = useWorkspace();
  const { availableClasses } = useSelectedClass();
  return (
    <Screen title={title} subtitle={facility.name} actions={actions}>
      {availableClasses.length > 0 ? (
        <ScrollContent>
          <Card title="Choose a class">
            <ClassList />
          </Card>
        </ScrollContent>
      ) : user.role === "admin" ? (
        <EmptyState
          icon={Users}
          title="No classes yet"
          message="Import your roster or add a class in the Office."
        >
          <Button label="Open the Office" onPress={onOpenOffice} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={Users}
          title="You have no class yet"
          message="Ask your facility’s admin to assign you to a class."
        />
      )}
    </Screen>
  );
}
