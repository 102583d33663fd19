import { useCallback, useState } from "react";
import type { EntryRow } from "../../domain/book/entryRows";

/** What the user has picked for each child in a round. A child with no choice yet reads as undefined. */
export function useChildChoices<TChoice>() {
  const [choicesByChildId, setChoicesByChildId] = useState<Record<string, TChoice | undefined>>({});
  const setChoice = useCallback(
    ({ day }: EntryRow, choice: TChoice | undefined) =>
      setChoicesByChildId((choices) => ({ ...choices, [day.childId]: choice })),
    [],
  );
  return {
    hasChoices: Object.values(choicesByChildId).some((choice) => choice !== undefined),
    getChoice: ({ day }: EntryRow) => choicesByChildId[day.childId],
    setChoice,
  };
}
