import Sun from "lucide-react-native/icons/sun";
import type { EntryRow } from "../../domain/book/entryRows";
import { useNapActions } from "../../hooks/sleep/useNapActions";
import { Button } from "../ui/Button";

export function WakeButton({ row, disabled }: { row: EntryRow; disabled?: boolean }) {
  const { endNap } = useNapActions();
  return (
    <Button
      variant="secondary"
      icon={Sun}
      label="Awake"
      aria-label={`Awake: ${row.name}`}
      disabled={disabled}
      onPress={() => endNap(row)}
    />
  );
}
