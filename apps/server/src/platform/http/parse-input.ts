import { isFieldProblem } from '@city-market/core/field-problems';
import type { z } from 'zod';
import { invalidFields, type FieldFault } from './api-error';

const mostFaults = 20;

function faultOf(issue: z.core.$ZodIssue): FieldFault {
  if (isFieldProblem(issue.message)) return issue.message;
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined) return 'required';
      if (issue.expected === 'int') return 'not_whole';
      return issue.expected === 'number' ? 'not_a_number' : 'invalid';
    case 'invalid_value':
      return issue.input === undefined ? 'required' : 'unknown_choice';
    case 'too_big':
      return boundFault(issue, issue.maximum, ['too_long', 'too_many', 'too_big']);
    case 'too_small':
      return boundFault(issue, issue.minimum, ['too_short', 'too_few', 'too_small']);
    default:
      return 'invalid';
  }
}

type BoundProblem = Exclude<FieldFault, string>['problem'];

function boundFault(
  { origin }: { origin: string },
  bound: number | bigint,
  [ofText, ofList, ofNumber]: [BoundProblem, BoundProblem, BoundProblem],
): FieldFault {
  if (origin === 'date') return 'invalid';
  const byOrigin: Record<string, BoundProblem> = { string: ofText, array: ofList };
  return { problem: byOrigin[origin] ?? ofNumber, limit: Number(bound) };
}

/** Parses one part of a request, or refuses it with the first problem of each field. */
export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues.slice(0, mostFaults).reverse();
  throw invalidFields(
    Object.fromEntries(issues.map((issue) => [issue.path.join('.') || 'body', faultOf(issue)])),
  );
}
