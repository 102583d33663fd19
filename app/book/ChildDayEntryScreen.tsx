import UserRound from "lucide-react-native/icons/user-round";
import { ChildStepper } from "../../components/book/ChildStepper";
import { getStatusBadge } from "../../components/book/entryBadges";
import { EntryFooter } from "../../components/book/EntryFooter";
import { EntryForm } from "../../components/book/EntryForm";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { formatDate } from "../../domain/time/zonedTime";
import { useEntryMode } from "../../hooks/book/useEntryMode";
import { useEntryRows } from "../../hooks/book/useEntryRows";
import { getLoadedData } from "../../stores/loadState";
import type { StackScreenProps } from "../navigation/routeTypes";

export function ChildDayEntryScreen({ navigation, route }: StackScreenProps<"ChildDayEntry">) {
  const { classId, date } = route.params;
  const rowsState = useEntryRows(classId, date);
  const rows = getLoadedData(rowsState) ?? [];
  const row = rows.find(({ day }) => day.childId === route.params.childId);
  const mode = useEntryMode(row);
  return (
    <Screen
      title={row?.name ?? "Communication book"}
      subtitle={[formatDate(date, "ccc d LLL"), row && getStatusBadge(row)?.label]
        .filter(Boolean)
        .join(" · ")}
      actions={
        row && (
          <ChildStepper
            rows={rows}
            row={row}
            variant="header"
            onSelect={(childId) => navigation.setParams({ childId })}
          />
        )
      }
      footer={row && <EntryFooter key={row.entry.id} row={row} mode={mode} />}
    >
      <Loaded state={rowsState}>
        {() =>
          row ? (
            <EntryForm key={row.entry.id} row={row} isEditable={mode.isEditable} />
          ) : (
            <EmptyState
              icon={UserRound}
              title="This child is not in this class"
              message="Their entry has moved with them. Go back to see who is here."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
