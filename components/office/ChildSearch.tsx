import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import type { Child } from "../../domain/office/child";
import { filterBySearch } from "../../domain/office/search";
import { useChildren } from "../../hooks/office/useChildren";
import { mapLoadState } from "../../stores/loadState";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Loaded } from "../ui/Loaded";
import { Column } from "../ui/Stack";
import { ChildRow } from "./ChildRow";
import { SearchField } from "./SearchField";

const MAX_RESULT_COUNT = 6;

interface ChildSearchProps {
  label: string;
  excludedIds: readonly string[];
  onChoose(child: Child): void;
}

export function ChildSearch({ label, excludedIds, onChoose }: ChildSearchProps) {
  const [query, setQuery] = useState("");
  const resultsState = mapLoadState(useChildren(), (children) =>
    filterBySearch(children, query, ({ name }) => name)
      .filter(({ id }) => !excludedIds.includes(id))
      .slice(0, MAX_RESULT_COUNT),
  );

  function chooseChild(child: Child) {
    setQuery("");
    onChoose(child);
  }

  return (
    <Column gap="small">
      <SearchField label={label} value={query} onChange={setQuery} />
      {query.trim() !== "" && (
        <Loaded
          state={resultsState}
          empty={<AppText color="secondaryText">No enrolled child matches.</AppText>}
        >
          {(children) =>
            children.map((child) => (
              <ChildRow
                key={child.id}
                child={child}
                trailing={<Icon glyph={Plus} />}
                onPress={() => chooseChild(child)}
              />
            ))
          }
        </Loaded>
      )}
    </Column>
  );
}
