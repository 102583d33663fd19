import * as v from "valibot";
import { attendanceActionSchema } from "../attendance/attendanceAction";
import { postReceiptActionSchema, staffPostActionSchema } from "../board/postActions";
import { entryActionSchema } from "../book/entryAction";
import { parentEntryReadActionSchema } from "../book/parentEntry";
import { noticeDraftActionSchema } from "../notices/noticeDraftAction";
import { rollCallActionSchema } from "../safety/rollCallAction";
import { sleepCheckActionSchema } from "../sleep/sleepCheck";

export const actionSchema = v.variant("kind", [
  attendanceActionSchema,
  entryActionSchema,
  parentEntryReadActionSchema,
  sleepCheckActionSchema,
  noticeDraftActionSchema,
  rollCallActionSchema,
  staffPostActionSchema,
  postReceiptActionSchema,
]);
export type Action = v.InferOutput<typeof actionSchema>;
export type ActionKind = Action["kind"];
export type ActionOfKind<TKind extends ActionKind> = Extract<Action, { kind: TKind }>;

/** Actions with the same lane key target one document and replay in order. Lanes are independent. */
export function getLaneKey(action: Action): string {
  return `${action.kind}/${action.documentId}`;
}
