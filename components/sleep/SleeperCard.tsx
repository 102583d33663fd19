import { memo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { formatNap } from "../../domain/book/entryText";
import { SLEEP_POSITION_LABELS, SLEEP_POSITIONS, type SleepPosition } from "../../domain/sleep/sleepCheck";
import type { Sleeper } from "../../domain/sleep/sleepers";
import { formatTimeInZone } from "../../domain/time/timeText";
import { RoomChildCard } from "../room/RoomChildCard";
import { RadioGroup, type Option } from "../ui/RadioGroup";

export type SleeperState = SleepPosition | "awake";

const OPTIONS: Option<SleeperState>[] = [
  ...SLEEP_POSITIONS.map((value) => ({ value, label: SLEEP_POSITION_LABELS[value] })),
  { value: "awake", label: "Awake" },
];

interface SleeperCardProps {
  sleeper: Sleeper;
  state: SleeperState;
  onChange(sleeper: Sleeper, state: SleeperState): void;
}

export const SleeperCard = memo(function SleeperCard({ sleeper, state, onChange }: SleeperCardProps) {
  const { timezone } = useWorkspace().facility;
  const { name, nap, lastCheck } = sleeper;
  const checkText = lastCheck ? `Checked ${formatTimeInZone(lastCheck.at, timezone)}` : "Not checked yet";
  return (
    <RoomChildCard row={sleeper} detail={`${formatNap(nap)} · ${checkText}`}>
      <RadioGroup
        label={`Position of ${name}`}
        options={OPTIONS}
        value={state}
        onChange={(value) => onChange(sleeper, value)}
      />
    </RoomChildCard>
  );
});
