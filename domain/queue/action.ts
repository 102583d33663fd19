import * as v from "valibot";
import { attendanceActionSchema } from "../attendance/attendanceAction";

export const actionSchema = v.variant("kind", [attendanceActionSchema]);
export type Action = v.InferOutput<typeof actionSchema>;
export type ActionKind = Action["kind"];
export type ActionOfKind<TKind extends ActionKind> = Extract<Action, { kind: TKind }>;

/** Actions with the same lane key target one document and replay in order. Lanes are independent. */
export function getLaneKey(action: Action): string {
  return `${action.kind}/${action.documentId}`;
}
