import { formatGuardian, joinFacts } from "./describeRoster";
import { agreesWithGuardian, isSameGuardian, isSameName, isSamePhone } from "./identity";
import { createQuestion, type Answers } from "./importPreview";
import { DIFFERENT_PERSON_ANSWER, MAX_CANDIDATE_COUNT, type MatchResult } from "./matchChild";
import type { DraftChild, DraftGuardian, RosterDraft } from "./rosterDraft";
import { formatLocation, type RosterChild, type RosterGuardian } from "./rosterFile";

/** The name of a guardian for whom the file gives only a phone. */
const UNNAMED_GUARDIAN_NAME = "Guardian";

export interface GuardianMatch extends MatchResult<DraftGuardian> {
  /** `match` with the row applied, or the new guardian. */
  merged: DraftGuardian;
}

function buildQuestionFields(
  id: string,
  listed: RosterGuardian,
  row: RosterChild,
  candidates: DraftGuardian[],
) {
  const options = candidates.slice(0, MAX_CANDIDATE_COUNT).map((guardian) => ({
    value: guardian.id,
    label: `Same person as ${guardian.name}`,
    detail: joinFacts(
      `Guardian of ${Object.values(guardian.childNames).join(", ") || "no child"}`,
      guardian.phone ?? "no phone",
    ),
  }));
  return {
    id,
    title: `Is ${listed.name ?? listed.phone} already a guardian?`,
    explanation: `${formatLocation(row)}: ${formatGuardian(listed)}. Whoever you choose will see ${row.name}’s daily entries.`,
    options: [
      ...options,
      { value: DIFFERENT_PERSON_ANSWER, label: "A different person", detail: "Adds a new guardian." },
    ],
  };
}

function fillMissingFields(guardian: DraftGuardian, { name, phone }: RosterGuardian): DraftGuardian {
  return {
    ...guardian,
    name: guardian.name === UNNAMED_GUARDIAN_NAME && name !== null ? name : guardian.name,
    phone: guardian.phone ?? phone,
  };
}

function updateFields(guardian: DraftGuardian, { name, phone }: RosterGuardian): DraftGuardian {
  return {
    ...guardian,
    name: name === null || isSameName(name, guardian.name) ? guardian.name : name,
    phone: phone === null || isSamePhone(phone, guardian.phone) ? guardian.phone : phone,
  };
}

/** The phone agrees but not the name, or the name agrees and there is no phone to compare. */
function isPartialMatch(listed: RosterGuardian, guardian: DraftGuardian): boolean {
  const lacksPhone = listed.phone === null || guardian.phone === null;
  return lacksPhone ? isSameName(listed.name, guardian.name) : isSamePhone(listed.phone, guardian.phone);
}

/** Among a child's own guardians a name is enough. Anyone else must match on name and phone, or the user is asked. */
export function matchGuardians(
  row: RosterChild,
  child: DraftChild,
  draft: RosterDraft,
  answers: Answers,
): GuardianMatch[] {
  const listedGuardians = row.guardians.filter(
    (listed, index) => !row.guardians.slice(0, index).some((earlier) => agreesWithGuardian(listed, earlier)),
  );

  function findGuardian(listed: RosterGuardian, id: string): MatchResult<DraftGuardian> {
    // A couple can share a phone, so the row's other guardian is never a candidate for this one.
    const isAvailable = (guardian: DraftGuardian) =>
      !listedGuardians.some((other) => other !== listed && agreesWithGuardian(other, guardian));
    const ownGuardians = draft.guardians.getAll(child.guardianIds);
    const similarGuardians = draft.guardians.findSimilar(listed);
    const match =
      ownGuardians.find((guardian) => agreesWithGuardian(listed, guardian)) ??
      ownGuardians.find((guardian) => isSameName(listed.name, guardian.name) && isAvailable(guardian)) ??
      similarGuardians.find((guardian) => isSameGuardian(listed, guardian)) ??
      draft.guardians.get(id);
    if (match) return { match };

    const candidates = similarGuardians.filter(
      (guardian) => isPartialMatch(listed, guardian) && isAvailable(guardian),
    );
    if (candidates.length === 0) return {};
    const question = createQuestion(buildQuestionFields(id, listed, row, candidates), answers);
    return { question, match: candidates.find((guardian) => guardian.id === question.answer) };
  }

  return listedGuardians.map((listed, index) => {
    const id = draft.createId(`guardian|${draft.getRowId(row)}|${index}`);
    const result = findGuardian(listed, id);
    const guardian = result.match ?? { id, name: UNNAMED_GUARDIAN_NAME, phone: null, childNames: {} };
    // Only the row of a child who already has this guardian can change them, and among siblings the first row wins.
    const canUpdate = child.guardianIds.includes(guardian.id) && !draft.plannedIds.has(guardian.id);
    return {
      ...result,
      merged: canUpdate ? updateFields(guardian, listed) : fillMissingFields(guardian, listed),
    };
  });
}
