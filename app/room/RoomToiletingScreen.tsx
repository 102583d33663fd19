import { DiscardGuard } from "../../components/ui/DiscardGuard";
import { RoomList } from "../../components/room/RoomList";
import { RoundButton } from "../../components/room/RoundButton";
import { ToiletChoiceCard } from "../../components/room/ToiletChoiceCard";
import { Screen } from "../../components/ui/Screen";
import type { Toilet } from "../../domain/book/entryRecord";
import { useChangeBatch, type RowChange } from "../../hooks/book/useChangeBatch";
import { useChildChoices } from "../../hooks/room/useChildChoices";
import { usePresentRows } from "../../hooks/room/usePresentRows";
import { useRoom } from "../../hooks/room/useRoom";
import type { StackScreenProps } from "../navigation/routeTypes";

export function RoomToiletingScreen({ route }: StackScreenProps<"RoomToileting">) {
  const { className, isFinished, finishRound } = useRoom(route.params.classId);
  const { rowsState, rows, presentText } = usePresentRows(route.params.classId);
  const recordBatch = useChangeBatch();
  const toilets = useChildChoices<Toilet>();
  const batch = rows.flatMap((row): RowChange[] => {
    const after = toilets.getChoice(row);
    return after ? [{ row, change: { field: "toilets", before: null, after } }] : [];
  });

  function saveRound(): void {
    recordBatch("Toileting saved", batch);
    finishRound();
  }

  return (
    <Screen
      title={`Toileting for ${className}`}
      subtitle={presentText}
      footer={
        rows.length > 0 && (
          <RoundButton
            verb="Save"
            childCount={batch.length}
            emptyLabel="Choose for at least one child"
            isBusy={isFinished}
            onPress={saveRound}
          />
        )
      }
    >
      <RoomList state={rowsState}>
        {(row) => <ToiletChoiceCard row={row} toilet={toilets.getChoice(row)} onChange={toilets.setChoice} />}
      </RoomList>
      <DiscardGuard isActive={toilets.hasChoices && !isFinished} />
    </Screen>
  );
}
