import type * as v from "valibot";

/**
 * The contract of one server operation, shared by the client and Functions. The operations of a subject share one
 * callable, `endpoint`, so that they share its warm instances.
 */
export interface Operation<
  TInput extends v.GenericSchema = v.GenericSchema,
  TOutput extends v.GenericSchema = v.GenericSchema,
> {
  endpoint: string;
  name: string;
  input: TInput;
  output: TOutput;
}

export function defineOperation<TInput extends v.GenericSchema, TOutput extends v.GenericSchema>(
  endpoint: string,
  name: string,
  input: TInput,
  output: TOutput,
): Operation<TInput, TOutput> {
  return { endpoint, name, input, output };
}
