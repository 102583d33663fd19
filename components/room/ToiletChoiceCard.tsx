import { memo } from "react";
import type { Toilet } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatToilet } from "../../domain/book/entryText";
import { useRowFactory } from "../../hooks/book/useRowFactory";
import { TOILET_TYPE_OPTIONS } from "../book/entryOptions";
import { RadioGroup } from "../ui/RadioGroup";
import { RoomChildCard } from "./RoomChildCard";

const OPTIONS = [...TOILET_TYPE_OPTIONS, { value: null, label: "Skip" }];

interface ToiletChoiceCardProps {
  row: EntryRow;
  toilet: Toilet | undefined;
  onChange(row: EntryRow, toilet: Toilet | undefined): void;
}

/** The row takes the time of the tap rather than of Save, because a round of twelve can last half an hour. */
export const ToiletChoiceCard = memo(function ToiletChoiceCard({
  row,
  toilet,
  onChange,
}: ToiletChoiceCardProps) {
  const { createToilet } = useRowFactory();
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
        value={toilet?.type}
        onChange={(type) => onChange(row, type ? { ...createToilet(), type } : undefined)}
      />
    </RoomChildCard>
  );
});
