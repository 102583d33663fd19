import { RoomChildCard } from "../../components/room/RoomChildCard";
import { RoomList } from "../../components/room/RoomList";
import { RoundButton } from "../../components/room/RoundButton";
import { NapButton } from "../../components/sleep/NapButton";
import { Screen } from "../../components/ui/Screen";
import { findOpenNap } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatNap } from "../../domain/book/entryText";
import { usePresentRows } from "../../hooks/room/usePresentRows";
import { useRoom } from "../../hooks/room/useRoom";
import { useNapActions } from "../../hooks/sleep/useNapActions";
import type { StackScreenProps } from "../navigation/routeTypes";

function describeLatestNap({ record }: EntryRow): string {
  const nap = record.naps.at(-1);
  if (!nap) return "No nap yet";
  return nap.end === null ? formatNap(nap) : `Slept ${formatNap(nap)}`;
}

export function RoomNapScreen({ route }: StackScreenProps<"RoomNap">) {
  const { className, isFinished, finishRound } = useRoom(route.params.classId);
  const { rowsState, rows, presentText } = usePresentRows(route.params.classId);
  const { startNaps } = useNapActions();
  const awakeRows = rows.filter(({ record }) => !findOpenNap(record));

  function startAllNaps(): void {
    startNaps(awakeRows);
    finishRound();
  }

  return (
    <Screen
      title={`Nap for ${className}`}
      subtitle={presentText}
      footer={
        rows.length > 0 && (
          <RoundButton
            verb="Start nap"
            childCount={awakeRows.length}
            emptyLabel="Everyone is asleep"
            isBusy={isFinished}
            onPress={startAllNaps}
          />
        )
      }
    >
      <RoomList state={rowsState}>
        {(row) => (
          <RoomChildCard
            addsRow
            row={row}
            tone={findOpenNap(row.record) && "info"}
            detail={describeLatestNap(row)}
            control={<NapButton row={row} />}
          />
        )}
      </RoomList>
    </Screen>
  );
}
