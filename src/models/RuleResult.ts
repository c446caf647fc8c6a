import type { ActionError } from "./protocol";

export type RuleResult<Value> =
  { error: null; value: Value } | { error: ActionError };

export function accept<Value>(value: Value): RuleResult<Value> {
  return { error: null, value };
}

export function reject(error: ActionError): { error: ActionError } {
  return { error };
}

export function mapResult<Input, Output>(
  result: RuleResult<Input>,
  transform: (value: Input) => Output,
): RuleResult<Output> {
  return result.error === null ? accept(transform(result.value)) : result;
}
