import { catalogueErrors } from './errors/catalogue';
import { generalErrors } from './errors/general';
import { loyaltyErrors } from './errors/loyalty';
import { orderingErrors } from './errors/ordering';
import { peopleErrors } from './errors/people';
import { schedulingErrors } from './errors/scheduling';

/** Every refusal the API can give, with its status and its wording in both languages. */
export const errors = {
  ...generalErrors,
  ...peopleErrors,
  ...catalogueErrors,
  ...orderingErrors,
  ...loyaltyErrors,
  ...schedulingErrors,
} as const;

export type ErrorCode = keyof typeof errors;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(errors, value);
}
