import { TOILET_TYPE_OPTIONS } from "../../components/book/entryOptions";
import { DiscardGuard } from "../../components/office/DiscardGuard";
import { RoomChildCard } from "../../components/room/RoomChildCard";
import { RoomList } from "../../components/room/RoomList";
import { RoundButton } from "../../components/room/RoundButton";
import { RadioGroup } from "../../components/ui/RadioGroup";
import { Screen } from "../../components/ui/Screen";
import type { Toilet } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatToilet } from "../../domain/book/entryText";
import { useChangeBatch, type RowChange } from "../../hooks/book/useChangeBatch";
import { useRowFactory } from "../../hooks/book/useRowFactory";
import { useChildChoices } from "../../hooks/room/useChildChoices";
import { usePresentRows } from "../../hooks/room/usePresentRows";
import { useRoom } from "../../hooks/room/useRoom";
import type { StackScreenProps } from "../navigation/routeTypes";

const OPTIONS = [{ value: null, label: "Skip" }, ...TOILET_TYPE_OPTIONS];

/** Each row takes the time of its own tap, because a round of twelve can last half an hour. */
export function RoomToiletingScreen({ route }: StackScreenProps<"RoomToileting">) {
  const { className, isFinished, finishRound } = useRoom(route.params.classId);
  const { rowsState, rows, presentText } = usePresentRows(route.params.classId);
  const { createToilet } = useRowFactory();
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

  function renderChild(row: EntryRow) {
    const latestToilet = row.record.toilets.at(-1);
    return (
      <RoomChildCard
        addsRow
        row={row}
        detail={latestToilet ? `Last: ${formatToilet(latestToilet)}` : "Nothing yet today"}
      >
        <RadioGroup
          label={`Toileting for ${row.name}`}
          options={OPTIONS}
          value={toilets.getChoice(row)?.type}
          onChange={(type) => toilets.setChoice(row, type ? { ...createToilet(), type } : undefined)}
        />
      </RoomChildCard>
    );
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
      <RoomList state={rowsState}>{renderChild}</RoomList>
      <DiscardGuard isActive={toilets.hasChoices && !isFinished} />
    </Screen>
  );
}
