import { ActiveRollCall } from "../../components/safety/ActiveRollCall";
import { FinishedRollCall } from "../../components/safety/FinishedRollCall";
import { Button } from "../../components/ui/Button";
import { DoubleTapGuard } from "../../components/ui/DoubleTapGuard";
import { Screen } from "../../components/ui/Screen";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { useRollCall } from "../../hooks/safety/useRollCall";
import type { StackScreenProps } from "../navigation/routeTypes";

export function RollCallScreen({ navigation, route }: StackScreenProps<"RollCall">) {
  const classRoom = useWorkspace().classes.find(({ id }) => id === route.params?.classId);
  const className = classRoom?.name ?? null;
  const controller = useRollCall(classRoom?.id ?? null);
  const { rollCall } = controller;
  const openSafetyCard = (childId: string) => navigation.navigate("SafetyCard", { childId });

  if (!rollCall?.finishedAt)
    return <ActiveRollCall className={className} controller={controller} onOpenSafetyCard={openSafetyCard} />;
  return (
    <Screen
      title="Roll call finished"
      subtitle={controller.isWholeFacility ? "Whole facility" : classRoom?.name}
      footer={
        <>
          <DoubleTapGuard>
            <Button label="Done" onPress={navigation.goBack} />
          </DoubleTapGuard>
          <Button label="Start a new roll call" variant="secondary" onPress={controller.restartRollCall} />
        </>
      }
    >
      <FinishedRollCall rollCall={rollCall} controller={controller} onOpenSafetyCard={openSafetyCard} />
    </Screen>
  );
}
