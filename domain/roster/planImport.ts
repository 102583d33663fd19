import type { ClassRoom } from "../office/classRoom";
import { OFFICE_LIMITS } from "../office/inputs";
import type { LocalDate } from "../schemas";
import { DATE_ORDERS } from "./dateText";
import {
  createDateOrderQuestion,
  createSheetQuestion,
  DATE_ORDER_QUESTION_ID,
  INCLUDE_SHEET_ANSWER,
} from "./fileQuestions";
import {
  hasOpenQuestion,
  type Answers,
  type ImportPreview,
  type PreviewRow,
  type Question,
} from "./importPreview";
import { createChildMatcher } from "./matchChild";
import { createProblemRow, planRow } from "./planRow";
import { readRoster, type Roster } from "./readRoster";
import {
  RosterDraft,
  type DraftChild,
  type DraftGuardian,
  type IdFactory,
  type StoredRoster,
} from "./rosterDraft";
import { RosterFileError } from "./rosterFile";
import type { RosterFile } from "./rosterSheets";

export interface ImportContext {
  stored: StoredRoster;
  answers: Answers;
  today: LocalDate;
  createId: IdFactory;
}

export interface ImportPlan {
  preview: ImportPreview;
  newClasses: ClassRoom[];
  /** The children of new and changed rows, as they will be. */
  children: DraftChild[];
  /** New guardians, and those whose name or phone changes. */
  guardians: DraftGuardian[];
}

/** `roster` is missing while a question about the whole file is open, since no row can be matched before then. */
function readWithAnswers(
  { sheets }: RosterFile,
  { answers, today }: ImportContext,
): { questions: Question[]; roster?: Roster } {
  const questions = sheets.length > 1 ? sheets.map((sheet) => createSheetQuestion(sheet, answers)) : [];
  if (hasOpenQuestion(questions)) return { questions };
  const chosenSheets = sheets.filter(
    (_, index) => sheets.length === 1 || questions[index]?.answer === INCLUDE_SHEET_ANSWER,
  );
  if (chosenSheets.length === 0) throw new RosterFileError("Choose at least one sheet to import.");

  const dateOrder = DATE_ORDERS.find((order) => order === answers[DATE_ORDER_QUESTION_ID]);
  const inferredRoster = readRoster(chosenSheets, today);
  if (!inferredRoster.dateAmbiguity) return { questions, roster: inferredRoster };
  questions.push(createDateOrderQuestion(inferredRoster.dateAmbiguity, answers));
  return hasOpenQuestion(questions)
    ? { questions }
    : { questions, roster: readRoster(chosenSheets, today, dateOrder) };
}

/** What importing `file` would do to `context.stored`. Throws a RosterFileError when the whole file is refused. */
export function planImport(file: RosterFile, context: ImportContext): ImportPlan {
  const { stored, answers, createId } = context;
  const { questions, roster } = readWithAnswers(file, context);
  const { children: rosterRows = [], problems = [], ignoredColumns = [] } = roster ?? {};
  const draft = new RosterDraft(stored, createId);
  const matchChild = createChildMatcher(rosterRows, draft, answers);
  const rows: PreviewRow[] = problems.map(createProblemRow);
  const changedChildIds = new Set<string>();

  for (const row of rosterRows) {
    const { match, question } = matchChild(row);
    if (question) questions.push(question);
    if (question?.answer === null) continue;
    const { questions: guardianQuestions, previewRow } = planRow(row, match, draft, answers);
    questions.push(...guardianQuestions);
    if (previewRow) rows.push(previewRow);
    if (previewRow?.status === "new" || previewRow?.status === "changed")
      changedChildIds.add(match?.id ?? draft.getRowId(row));
    if (draft.classes.length > OFFICE_LIMITS.classCount)
      throw new RosterFileError(
        `A facility can have at most ${OFFICE_LIMITS.classCount} classes. Check the class column.`,
      );
  }

  const storedGuardiansById = new Map(stored.guardians.map((guardian) => [guardian.id, guardian]));
  const guardians = draft.guardians.getAll(draft.plannedIds).filter(({ id, name, phone }) => {
    const storedGuardian = storedGuardiansById.get(id);
    return storedGuardian?.name !== name || storedGuardian.phone !== phone;
  });
  const newClasses = draft.classes.slice(stored.classes.length);
  const preview: ImportPreview = {
    questions,
    rows,
    newClassNames: newClasses.map(({ name }) => name),
    newGuardianCount: guardians.filter(({ id }) => !storedGuardiansById.has(id)).length,
    ignoredColumns,
    ignoredSheets: file.ignoredSheets,
  };
  return { preview, newClasses, children: draft.children.getAll(changedChildIds), guardians };
}
