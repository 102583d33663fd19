import { useDeferredValue, useState } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Child } from "../../domain/office/child";
import { filterBySearch } from "../../domain/office/search";
import { formatDate } from "../../domain/time/zonedTime";
import { useChildren } from "../../hooks/office/useChildren";
import { combineLoadStates } from "../../stores/loadState";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { Loaded } from "../ui/Loaded";
import { TextField } from "../ui/TextField";

const MAX_RESULT_COUNT = 20;

interface ChildSearchProps {
  /** Lists the first children before anything is typed. */
  listsChildrenAtOnce: boolean;
  onSelect(childId: string): void;
}

function ChildResults({ query, onSelect }: Pick<ChildSearchProps, "onSelect"> & { query: string }) {
  const { classes } = useWorkspace();
  const state = combineLoadStates(useChildren("active"), useChildren("withdrawn"), (active, withdrawn) =>
    filterBySearch([...active, ...withdrawn], query, (child) => child.name),
  );

  function describeChild({ classId, birthDate, active }: Child): string {
    const className = classes.find(({ id }) => id === classId)?.name;
    const birthText = birthDate && `born ${formatDate(birthDate, "d LLL yyyy")}`;
    return [className, birthText, !active && "withdrawn"].filter(Boolean).join(" · ");
  }

  return (
    <Loaded
      state={state}
      empty={<AppText color="secondaryText">No child found. Check the spelling.</AppText>}
    >
      {(matches) => (
        <>
          {matches.slice(0, MAX_RESULT_COUNT).map((child) => (
            <ListRow
              key={child.id}
              title={child.name}
              subtitle={describeChild(child)}
              leading={<Avatar name={child.name} photoPath={child.photoPath} />}
              onPress={() => onSelect(child.id)}
            />
          ))}
          {matches.length > MAX_RESULT_COUNT && (
            <AppText variant="caption" color="secondaryText">
              {matches.length - MAX_RESULT_COUNT} more. Type a name to find them.
            </AppText>
          )}
        </>
      )}
    </Loaded>
  );
}

export function ChildSearch({ listsChildrenAtOnce, onSelect }: ChildSearchProps) {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <TextField
        label="Child"
        placeholder="Search by name"
        type="search"
        value={query}
        onChangeText={setQuery}
      />
      {(listsChildrenAtOnce || deferredQuery !== "") && (
        <ChildResults query={deferredQuery} onSelect={onSelect} />
      )}
    </>
  );
}
