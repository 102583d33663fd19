import { getSearchKey } from "../office/inputs";
import { describeIdentity, joinFacts } from "./describeRoster";
import { agreesWithGuardian, isSameGuardian, isSameName } from "./identity";
import { createQuestion, type Answers, type Question } from "./importPreview";
import { listChangedFields, mergeChild } from "./mergeChild";
import type { DraftChild, RosterDraft } from "./rosterDraft";
import { formatLocation, type RosterChild } from "./rosterFile";

export const MAX_CANDIDATE_COUNT = 10;
export const DIFFERENT_PERSON_ANSWER = "different";

/** With no `match`, the person is new, unless `question` is open. */
export interface MatchResult<TPerson> {
  match?: TPerson;
  question?: Question;
}

/** The child whom this row added in an earlier import, or the only one with its name and birth date. */
function findCertainMatch(row: RosterChild, draft: RosterDraft): DraftChild | undefined {
  const matches = draft.children
    .findSimilar(row)
    .filter(
      ({ name, birthDate }) =>
        birthDate !== null && birthDate === row.birthDate && isSameName(name, row.name),
    );
  return draft.children.get(draft.getRowId(row)) ?? (matches.length === 1 ? matches[0] : undefined);
}

function sharesGuardian(row: RosterChild, child: DraftChild, draft: RosterDraft): boolean {
  const guardians = draft.guardians.getAll(child.guardianIds);
  return row.guardians.some((listed) => guardians.some((guardian) => isSameGuardian(listed, guardian)));
}

/** Such a match writes nothing, so it needs no question. */
function changesNothing(row: RosterChild, child: DraftChild, draft: RosterDraft): boolean {
  const merged = mergeChild(child, row, draft.stored.facility.openWeekdays);
  const guardians = draft.guardians.getAll(child.guardianIds);
  return (
    child.active &&
    listChangedFields(child, { ...merged, classId: draft.resolveClass(row.className).id }).length === 0 &&
    row.guardians.every((listed) => guardians.some((guardian) => agreesWithGuardian(listed, guardian)))
  );
}

/** `child` has either the row's name or its birth date. The other may be mistyped, or they may be twins. */
function isNearMatch(row: RosterChild, child: DraftChild, draft: RosterDraft): boolean {
  if (sharesGuardian(row, child, draft)) return true;
  if (isSameName(row.name, child.name)) return child.classId === draft.resolveClass(row.className).id;
  const nameWords = getSearchKey(child.name).split(" ");
  return getSearchKey(row.name)
    .split(" ")
    .some((word) => nameWords.includes(word));
}

function buildQuestionFields(row: RosterChild, candidates: DraftChild[], draft: RosterDraft) {
  const options = candidates.slice(0, MAX_CANDIDATE_COUNT).map((child) => ({
    value: child.id,
    label: `Same child as ${child.name}`,
    detail: joinFacts(
      describeIdentity(child, draft.getClassName(child.classId), draft.guardians.getAll(child.guardianIds)),
      !child.active && "withdrawn",
      draft.plannedIds.has(child.id) && "also on an earlier row",
    ),
  }));
  return {
    id: draft.getRowId(row),
    title: `Is ${row.name} already listed?`,
    explanation: `${formatLocation(row)}: ${describeIdentity(row, row.className, row.guardians)}`,
    options: [
      ...options,
      { value: DIFFERENT_PERSON_ANSWER, label: "A different child", detail: "Adds a new child." },
    ],
  };
}

/** Returns a function to call once for each of `rows`, in order. */
export function createChildMatcher(rows: RosterChild[], draft: RosterDraft, answers: Answers) {
  // Certain matches come first, so that a doubtful row cannot take the child whom a later row names exactly.
  const certainIdsByRow = new Map(rows.map((row) => [row, findCertainMatch(row, draft)?.id]));
  const certainIds = new Set(certainIdsByRow.values());
  const isUnmatched = ({ id }: DraftChild) => !certainIds.has(id) && !draft.plannedIds.has(id);

  return function matchChild(row: RosterChild): MatchResult<DraftChild> {
    const certainId = certainIdsByRow.get(row);
    if (certainId) return { match: draft.children.get(certainId) };

    const similarChildren = draft.children.findSimilar(row);
    const namesakes = similarChildren.filter(
      ({ name, birthDate }) =>
        (!birthDate || !row.birthDate || birthDate === row.birthDate) && isSameName(name, row.name),
    );
    const unmatchedNamesakes = namesakes.filter(isUnmatched);
    const relatives = unmatchedNamesakes.filter((child) => sharesGuardian(row, child, draft));
    const match =
      unmatchedNamesakes.find((child) => changesNothing(row, child, draft)) ??
      (relatives.length === 1 ? relatives[0] : undefined);
    if (match) return { match };

    const nearMatches = similarChildren.filter(
      (child) => isUnmatched(child) && isNearMatch(row, child, draft),
    );
    const candidates = [...new Set([...namesakes, ...nearMatches])];
    if (candidates.length === 0) return {};
    const onlyNamesake =
      candidates.length === 1 ? unmatchedNamesakes.find(({ active }) => active) : undefined;
    const question = createQuestion(buildQuestionFields(row, candidates, draft), answers, onlyNamesake?.id);
    return { question, match: candidates.find(({ id }) => id === question.answer) };
  };
}
