import type { CountryCode } from '@city-market/core/countries';
import { providerFor } from '../../modules/payments';
import type { CardProvider } from '../../platform/card-provider';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';

/** Calls a country's provider, turning any failure into one refusal. Never inside a transaction. */
export async function askProvider<Answer>(
  context: Context,
  country: CountryCode,
  ask: (provider: CardProvider) => Promise<Answer>,
): Promise<Answer> {
  try {
    return await ask(providerFor(context, country));
  } catch (error) {
    context.log.warn({ err: error, country }, 'The card provider gave no answer');
    throw new ApiError('card_provider_down');
  }
}

/** For callers that carry on without an answer, because a deadline will ask again. */
export function unlessProviderDown(error: unknown): undefined {
  if (!(error instanceof ApiError && error.code === 'card_provider_down')) throw error;
}
