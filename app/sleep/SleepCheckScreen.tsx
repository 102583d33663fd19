import Sun from "lucide-react-native/icons/sun";
import { DiscardGuard } from "../../components/office/DiscardGuard";
import { RoomChildCard } from "../../components/room/RoomChildCard";
import { RoomList } from "../../components/room/RoomList";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { DoubleTapGuard } from "../../components/ui/DoubleTapGuard";
import { EmptyState } from "../../components/ui/EmptyState";
import { RadioGroup, type Option } from "../../components/ui/RadioGroup";
import { Screen } from "../../components/ui/Screen";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { formatNap } from "../../domain/book/entryText";
import { SLEEP_POSITION_LABELS, SLEEP_POSITIONS, type SleepPosition } from "../../domain/sleep/sleepCheck";
import type { Sleeper } from "../../domain/sleep/sleepers";
import { formatTimeInZone } from "../../domain/time/timeText";
import { useChildChoices } from "../../hooks/room/useChildChoices";
import { useRoom } from "../../hooks/room/useRoom";
import { useNapActions } from "../../hooks/sleep/useNapActions";
import { useSleepCheckRecorder } from "../../hooks/sleep/useSleepCheckRecorder";
import { useSleepers } from "../../hooks/sleep/useSleepers";
import { getLoadedData } from "../../stores/loadState";
import type { StackScreenProps } from "../navigation/routeTypes";

type Finding = SleepPosition | "awake";

const FINDING_OPTIONS: Option<Finding>[] = [
  ...SLEEP_POSITIONS.map((value) => ({ value, label: SLEEP_POSITION_LABELS[value] })),
  { value: "awake", label: "Awake" },
];

export function SleepCheckScreen({ route }: StackScreenProps<"SleepCheck">) {
  const { classId } = route.params;
  const { timezone } = useWorkspace().facility;
  const { className, isFinished, finishRound } = useRoom(classId);
  const { endNaps } = useNapActions();
  const recordSleepCheck = useSleepCheckRecorder(classId);
  const findings = useChildChoices<Finding>();
  const sleepersState = useSleepers(classId);
  const sleepers = getLoadedData(sleepersState) ?? [];
  const getFinding = (sleeper: Sleeper) =>
    findings.getChoice(sleeper) ?? sleeper.lastCheck?.position ?? "back";

  function saveCheck(): void {
    const observations = sleepers.flatMap((sleeper) => {
      const position = getFinding(sleeper);
      return position === "awake"
        ? []
        : [{ childId: sleeper.day.childId, childName: sleeper.name, position }];
    });
    if (observations.length > 0) recordSleepCheck(observations);
    endNaps(sleepers.filter((sleeper) => getFinding(sleeper) === "awake"));
    finishRound();
  }

  function renderSleeper(sleeper: Sleeper) {
    const { name, nap, lastCheck } = sleeper;
    const checkText = lastCheck ? `Checked ${formatTimeInZone(lastCheck.at, timezone)}` : "Not checked yet";
    return (
      <RoomChildCard row={sleeper} detail={`${formatNap(nap)} · ${checkText}`}>
        <RadioGroup
          label={`Position of ${name}`}
          options={FINDING_OPTIONS}
          value={getFinding(sleeper)}
          onChange={(finding) => findings.setChoice(sleeper, finding)}
        />
      </RoomChildCard>
    );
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
        {renderSleeper}
      </RoomList>
      <DiscardGuard isActive={findings.hasChoices && !isFinished} />
    </Screen>
  );
}
