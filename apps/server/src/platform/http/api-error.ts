import { errors, type ErrorCode } from '@city-market/core/errors';
import { describeProblem, type FieldProblem } from '@city-market/core/field-problems';
import type { Language } from '@city-market/core/language';

export type FieldFault = FieldProblem | { problem: FieldProblem; limit: number | string };

/** A refusal. `details` join the reply beside `code` and `message`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Record<string, unknown> = {},
    readonly faults?: Record<string, FieldFault>,
  ) {
    super(code);
  }

  get status(): number {
    return errors[this.code].status;
  }

  replyIn(language: Language): Record<string, unknown> {
    const describe = (fault: FieldFault): string =>
      typeof fault === 'string'
        ? describeProblem(fault, language)
        : describeProblem(fault.problem, language, fault.limit);
    const fields =
      this.faults &&
      Object.fromEntries(Object.entries(this.faults).map(([path, f]) => [path, describe(f)]));
    return { ...this.details, code: this.code, message: errors[this.code][language], fields };
  }
}

export function invalidFields(faults: Record<string, FieldFault>): ApiError {
  return new ApiError('invalid_input', {}, faults);
}

/** Answers 404 for a row that is missing, or that a query kept from someone who does not own it. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new ApiError('not_found');
  return row;
}
