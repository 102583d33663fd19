import { GrpcStatus } from "firebase-admin/firestore";
import { HttpsError, onCall, type CallableOptions, type CallableRequest } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import * as v from "valibot";
import { isSignInRevoked, staffUserSchema, type StaffUser } from "../../domain/office/staff";
import type { Operation } from "../../domain/operation";
import { idSchema } from "../../domain/schemas";
import { getCollection, hasErrorCode, parseDocument } from "./firestore";
import { createAccessError } from "./refusals";

/** `account` also admits a user who has yet to change an issued password. */
type AccessLevel = "account" | "staff" | "admin";

export interface OperationContext {
  facilityId: string;
  caller: StaffUser;
  /** When the caller last proved their password. */
  authenticatedAt: Date;
  now: Date;
}

interface OperationHandler {
  name: string;
  accessLevel: AccessLevel;
  run(input: unknown, context: OperationContext): Promise<unknown>;
}

export const requestSchema = v.object({ facilityId: idSchema, operation: v.string(), input: v.unknown() });

const TRANSIENT_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.CANCELLED,
  GrpcStatus.RESOURCE_EXHAUSTED,
];

export function parseInput<TSchema extends v.GenericSchema>(
  schema: TSchema,
  input: unknown,
): v.InferOutput<TSchema> {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const field = v.getDotPath(issue);
  throw new HttpsError("invalid-argument", `Invalid input at field=${field}: ${issue.message}`, {
    userMessage: issue.message,
    field,
  });
}

function hasAccess(caller: StaffUser, accessLevel: AccessLevel): boolean {
  if (!caller.active) return false;
  if (accessLevel === "account") return true;
  return !caller.mustChangePassword && (accessLevel === "staff" || caller.role === "admin");
}

async function runOperation(
  handlers: OperationHandler[],
  { auth, data }: CallableRequest<unknown>,
): Promise<unknown> {
  if (!auth) throw new HttpsError("unauthenticated", "The request has no ID token.");
  const { facilityId, operation, input } = parseInput(requestSchema, data);
  const handler = handlers.find(({ name }) => name === operation);
  if (!handler) throw new HttpsError("unimplemented", `Unknown operation=${operation}.`);

  // A disabled user's token stays valid for up to an hour, so access comes from the staff document.
  const caller = parseDocument(staffUserSchema, await getCollection(facilityId, "staff").doc(auth.uid).get());
  if (!caller || isSignInRevoked(caller, auth.token.auth_time) || !hasAccess(caller, handler.accessLevel)) {
    throw createAccessError(
      `uid=${auth.uid} lacks accessLevel=${handler.accessLevel} at facilityId=${facilityId}.`,
    );
  }
  return handler.run(input, {
    facilityId,
    caller,
    authenticatedAt: new Date(auth.token.auth_time * 1000),
    now: new Date(),
  });
}

export function defineHandler<TInput extends v.GenericSchema, TOutput extends v.GenericSchema>(
  operation: Operation<TInput, TOutput>,
  accessLevel: AccessLevel,
  run: (input: v.InferOutput<TInput>, context: OperationContext) => Promise<v.InferOutput<TOutput>>,
): OperationHandler {
  return {
    name: operation.name,
    accessLevel,
    run: (input, context) => run(parseInput(operation.input, input), context),
  };
}

/** One callable that serves `handlers`. Export it under the `endpoint` name of their operations. */
export function createEndpoint(handlers: OperationHandler[], options: CallableOptions = {}) {
  return onCall(options, async (request): Promise<unknown> => {
    try {
      // The callable encoder turns a Date into an empty object, whereas JSON gives the ISO string that schemas parse.
      return JSON.parse(JSON.stringify(await runOperation(handlers, request)));
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logError(error);
      // `internal` is never used, because the client SDK reports a network failure with that code.
      const isTransient = TRANSIENT_STATUSES.some((status) => hasErrorCode(error, status));
      throw new HttpsError(
        isTransient ? "aborted" : "unknown",
        "The operation failed. See the function's log.",
      );
    }
  });
}
