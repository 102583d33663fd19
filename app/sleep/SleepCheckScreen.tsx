import Sun from "lucide-react-native/icons/sun";
import { DiscardGuard } from "../../components/ui/DiscardGuard";
import { RoomList } from "../../components/room/RoomList";
import { SleeperCard, type SleeperState } from "../../components/sleep/SleeperCard";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { DoubleTapGuard } from "../../components/ui/DoubleTapGuard";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import type { Sleeper } from "../../domain/sleep/sleepers";
import { useChildChoices } from "../../hooks/room/useChildChoices";
import { useRoom } from "../../hooks/room/useRoom";
import { useNapActions } from "../../hooks/sleep/useNapActions";
import { useSleepCheckRecorder } from "../../hooks/sleep/useSleepCheckRecorder";
import { useSleepers } from "../../hooks/sleep/useSleepers";
import { getLoadedData } from "../../stores/loadState";
import type { StackScreenProps } from "../navigation/routeTypes";

export function SleepCheckScreen({ route }: StackScreenProps<"SleepCheck">) {
  const { classId } = route.params;
  const { className, isFinished, finishRound } = useRoom(classId);
  const { endNaps } = useNapActions();
  const recordSleepCheck = useSleepCheckRecorder(classId);
  const choices = useChildChoices<SleeperState>();
  const sleepersState = useSleepers(classId);
  const sleepers = getLoadedData(sleepersState) ?? [];
  const getSleeperState = (sleeper: Sleeper) =>
    choices.getChoice(sleeper) ?? sleeper.lastCheck?.position ?? "back";

  function saveCheck(): void {
    const observations = sleepers.flatMap((sleeper) => {
      const position = getSleeperState(sleeper);
      return position === "awake"
        ? []
        : [{ childId: sleeper.day.childId, childName: sleeper.name, position }];
    });
    if (observations.length > 0) recordSleepCheck(observations);
    endNaps(sleepers.filter((sleeper) => getSleeperState(sleeper) === "awake"));
    finishRound();
  }

  return (
    <Screen
      title={`Sleep check for ${className}`}
      subtitle={sleepers.length > 0 ? `${sleepers.length} asleep` : undefined}
      footer={
        sleepers.length > 0 && (
          <>
            <AppText variant="caption" color="secondaryText">
              Look at each child first. A check cannot be edited.
            </AppText>
            <DoubleTapGuard>
              <Button label="Save check" isBusy={isFinished} onPress={saveCheck} />
            </DoubleTapGuard>
          </>
        )
      }
    >
      <RoomList
        state={sleepersState}
        empty={
          <EmptyState
            icon={Sun}
            title="Nobody is asleep"
            message="Start a nap in the book, and the child appears here."
          />
        }
      >
        {(sleeper) => (
          <SleeperCard sleeper={sleeper} state={getSleeperState(sleeper)} onChange={choices.setChoice} />
        )}
      </RoomList>
      <DiscardGuard isActive={choices.hasChoices && !isFinished} />
    </Screen>
  );
}
