import type { ErrorCode } from '@city-market/core/errors';
import { z } from 'zod';
import { ApiError } from '../http/api-error';

// Drizzle wraps the driver's error, and both drivers name the constraint the same way.
const violation = z.object({ cause: z.object({ constraint: z.string() }) });

/** A `catch` handler that turns the violation of one constraint into a refusal. */
export function refuseOn(constraint: string, code: ErrorCode): (error: unknown) => never {
  return (error) => {
    if (violation.safeParse(error).data?.cause.constraint === constraint) throw new ApiError(code);
    throw error;
  };
}
