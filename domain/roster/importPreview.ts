import * as v from "valibot";

export const ROW_STATUSES = ["new", "changed", "unchanged", "problem"] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

const previewRowSchema = v.object({
  /** Such as "Row 4". Unique within a preview. */
  location: v.string(),
  status: v.picklist(ROW_STATUSES),
  name: v.string(),
  allergies: v.string(),
  /** One line each: what is added, what changes, or what is wrong. */
  details: v.array(v.string()),
});
export type PreviewRow = v.InferOutput<typeof previewRowSchema>;

const questionSchema = v.object({
  id: v.string(),
  title: v.string(),
  explanation: v.string(),
  options: v.array(v.object({ value: v.string(), label: v.string(), detail: v.string() })),
  /** The `value` of the option that the request chose, or null while the question is open. */
  answer: v.nullable(v.string()),
  /** The only stored child with the row's name. The user may accept all of these in one step. */
  namesakeAnswer: v.nullable(v.string()),
});
export type Question = v.InferOutput<typeof questionSchema>;

export const answersSchema = v.record(v.string(), v.string());
/** Question id to option value. */
export type Answers = v.InferOutput<typeof answersSchema>;

export const importPreviewSchema = v.object({
  questions: v.array(questionSchema),
  /** A row that waits for an answer is not here. */
  rows: v.array(previewRowSchema),
  newClassNames: v.array(v.string()),
  newGuardianCount: v.number(),
  ignoredColumns: v.array(v.string()),
  ignoredSheets: v.array(v.string()),
});
export type ImportPreview = v.InferOutput<typeof importPreviewSchema>;

/** An answer that is not among `options`, as after a colleague's edit, leaves the question open. */
export function createQuestion(
  fields: Omit<Question, "answer" | "namesakeAnswer">,
  answers: Answers,
  namesakeAnswer: string | null = null,
): Question {
  const answer = fields.options.find(({ value }) => value === answers[fields.id])?.value ?? null;
  return { ...fields, answer, namesakeAnswer };
}

export function hasOpenQuestion(questions: Question[]): boolean {
  return questions.some(({ answer }) => answer === null);
}

export function listRows({ rows }: ImportPreview, status: RowStatus): PreviewRow[] {
  return rows.filter((row) => row.status === status);
}
