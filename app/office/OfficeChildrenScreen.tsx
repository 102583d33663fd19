import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Baby from "lucide-react-native/icons/baby";
import { AddButton } from "../../components/office/AddButton";
import { MoveBar } from "../../components/office/children/MoveBar";
import { FieldRow } from "../../components/office/FieldRow";
import { PersonGrid } from "../../components/office/PersonGrid";
import { buildChildSummary } from "../../components/office/personSummaries";
import { SearchField } from "../../components/office/SearchField";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { Select } from "../../components/ui/Select";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { formatCount } from "../../domain/text";
import { useChildList } from "../../hooks/office/useChildList";
import { useClassNames } from "../../hooks/office/useClassNames";
import { useToday } from "../../hooks/useNow";
import { getLoadedData } from "../../stores/loadState";
import { createId } from "../../utils/createId";
import type { StackScreenProps } from "../navigation/routeTypes";

function getEmptyText({ query, showsWithdrawn }: { query: string; showsWithdrawn: boolean }) {
  if (query.trim())
    return { title: "No child matches", message: "Check the spelling, or change the filter." };
  if (showsWithdrawn) return { title: "Nobody has left", message: "Withdrawn children are kept here." };
  return { title: "No children yet", message: "Tap Add, or bring them all in from a spreadsheet." };
}

export function OfficeChildrenScreen({ navigation }: StackScreenProps<"OfficeChildren">) {
  const { classes } = useWorkspace();
  const today = useToday();
  const getClassNames = useClassNames();
  const list = useChildList();
  const { selection } = list;
  const shownCount = getLoadedData(list.state)?.length ?? 0;
  const canMove = classes.length > 1 && shownCount > 0 && !list.showsWithdrawn;
  const openChild = (childId: string) => navigation.navigate("OfficeChild", { childId });

  if (classes.length === 0) {
    return (
      <Screen title="Children">
        <EmptyState icon={Baby} title="Add a class first" message="Every child belongs to a class.">
          <Button label="Open Classes" onPress={() => navigation.navigate("OfficeClasses")} />
        </EmptyState>
      </Screen>
    );
  }
  const emptyState = (
    <EmptyState icon={Baby} {...getEmptyText(list)}>
      {!list.query.trim() && !list.showsWithdrawn && (
        <Button
          label="Use a spreadsheet"
          variant="secondary"
          onPress={() => navigation.navigate("OfficeImport")}
        />
      )}
    </EmptyState>
  );
  return (
    <Screen
      title="Children"
      subtitle={list.state.status === "ready" ? formatCount(shownCount, "child", "children") : undefined}
      actions={
        selection ? (
          <Button label="Cancel" variant="header" onPress={list.endSelection} />
        ) : (
          <AddButton subject="child" variant="header" onPress={() => openChild(createId())} />
        )
      }
      headerContent={
        <FieldRow minFieldWidth={140}>
          <SearchField label="Search children" value={list.query} onChange={list.setQuery} />
          <Select label="Show" options={list.filterOptions} value={list.filter} onChange={list.setFilter} />
        </FieldRow>
      }
      footer={
        selection ? (
          <MoveBar selection={selection} onSelectAll={list.selectAll} onMoved={list.endSelection} />
        ) : (
          canMove && (
            <Button
              label="Move to another class"
              icon={ArrowRightLeft}
              variant="secondary"
              onPress={list.startSelection}
            />
          )
        )
      }
    >
      <Loaded state={list.state} empty={emptyState}>
        {(children) => (
          <PersonGrid
            people={children}
            getSummary={(child) => ({
              ...buildChildSummary(child, getClassNames(child.classId), today),
              isSelected: selection ? list.selectedIds.has(child.id) : undefined,
            })}
            onPress={selection ? list.toggleChild : ({ id }) => openChild(id)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
