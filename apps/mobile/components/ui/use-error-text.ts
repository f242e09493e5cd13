import { describeFailure } from '@/services/api-failure';

/** Words any failed request in the user's language. */
export function useErrorText(): (error: unknown) => string {
  return describeFailure;
}
