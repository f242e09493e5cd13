import type { ReplyOf } from '@city-market/core/api/contract';
import type { WalletPage } from '@city-market/core/api/wallet';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { useCountry } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';
import { usePaged, type Paged } from './paged';

export function useWallet(): Paged<WalletPage> {
  return usePaged({
    queryKey: ['wallet', useCountry()],
    fetchPage: (cursor, signal) => request('GET /wallet', { query: { cursor }, signal }),
    enabled: useSignedIn(),
    staleTime: 0,
  });
}

export function useTopUp(): UseMutationResult<ReplyOf<'POST /wallet/top-ups'>, Error, number> {
  return useMutation({
    mutationFn: (amountMinor) => request('POST /wallet/top-ups', { body: { amountMinor } }),
  });
}
