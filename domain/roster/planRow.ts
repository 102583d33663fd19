import { OFFICE_LIMITS } from "../office/inputs";
import { describeChange, describeChildChanges, formatGuardian, summarizeChild } from "./describeRoster";
import { hasOpenQuestion, type Answers, type PreviewRow, type Question } from "./importPreview";
import { matchGuardians, type GuardianMatch } from "./matchGuardians";
import { mergeChild } from "./mergeChild";
import type { DraftChild, RosterDraft } from "./rosterDraft";
import { formatLocation, type RosterChild, type RosterProblem } from "./rosterFile";
import { hasReversedHours } from "./scheduleText";

const WITHDRAWN_NOTE = "This child is withdrawn, and importing does not bring them back.";

export function createProblemRow(problem: RosterProblem): PreviewRow {
  const { name, message } = problem;
  return { location: formatLocation(problem), status: "problem", name, allergies: "", details: [message] };
}

function createEmptyChild(id: string): DraftChild {
  return {
    id,
    name: "",
    classId: "",
    birthDate: null,
    allergies: "",
    schedule: [],
    guardianIds: [],
    active: true,
  };
}

/** A valid row can still clash with the stored values that its blank cells keep. */
function findMergeProblem({ schedule, guardianIds, allergies }: DraftChild): string | null {
  if (schedule.some(hasReversedHours))
    return "With the times already saved, this child would leave before arriving. Give both times.";
  if (guardianIds.length > OFFICE_LIMITS.guardiansPerChild)
    return `A child can have at most ${OFFICE_LIMITS.guardiansPerChild} guardians.`;
  if (allergies.length > OFFICE_LIMITS.allergiesLength)
    return `Shorten the allergies to ${OFFICE_LIMITS.allergiesLength} characters.`;
  return null;
}

function describeGuardianChanges(before: DraftChild, guardians: GuardianMatch[]): string[] {
  return guardians.flatMap(({ match, merged }) => {
    const previousText = match && before.guardianIds.includes(match.id) ? formatGuardian(match) : "";
    const text = formatGuardian(merged);
    return previousText === text ? [] : describeChange("Guardian", previousText, text);
  });
}

function describeRow(
  before: DraftChild | undefined,
  after: DraftChild,
  guardians: GuardianMatch[],
  draft: RosterDraft,
): Pick<PreviewRow, "status" | "details"> {
  const summary = summarizeChild(after, draft);
  if (!before)
    return { status: "new", details: [summary, ...guardians.map(({ merged }) => formatGuardian(merged))] };
  const changes = [
    ...describeChildChanges(before, after, draft),
    ...describeGuardianChanges(before, guardians),
  ];
  const notes = before.active ? [] : [WITHDRAWN_NOTE];
  if (changes.length === 0) return { status: "unchanged", details: [summary, ...notes] };
  return { status: "changed", details: [...changes, ...notes] };
}

/** Applies `row` to `draft`, as a change to `before` or as a new child, unless it has a problem or an open question. */
export function planRow(
  row: RosterChild,
  before: DraftChild | undefined,
  draft: RosterDraft,
  answers: Answers,
): { questions: Question[]; previewRow?: PreviewRow } {
  const child = before ?? createEmptyChild(draft.getRowId(row));
  const guardians = matchGuardians(row, child, draft, answers);
  const questions = guardians.flatMap(({ question }) => question ?? []);
  if (hasOpenQuestion(questions)) return { questions };

  // A second row for the same child adds to the allergies of the first.
  const earlierAllergies = draft.plannedIds.has(child.id) ? child.allergies : "";
  const allergies = [...new Set([earlierAllergies, row.allergies])].filter(Boolean).join(", ");
  const classRoom = draft.resolveClass(row.className);
  const mergedGuardians = guardians.map(({ merged }) => merged);
  const after: DraftChild = {
    ...mergeChild(child, { ...row, allergies }, draft.stored.facility.openWeekdays),
    classId: classRoom.id,
    guardianIds: [...new Set([...child.guardianIds, ...mergedGuardians.map(({ id }) => id)])],
  };
  const message = findMergeProblem(after);
  if (message) return { questions, previewRow: createProblemRow({ ...row, message }) };

  draft.applyRow(after, classRoom, mergedGuardians);
  const description = describeRow(before, after, guardians, draft);
  return {
    questions,
    previewRow: {
      location: formatLocation(row),
      name: after.name,
      allergies: after.allergies,
      ...description,
    },
  };
}
