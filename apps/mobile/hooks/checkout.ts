import type { CheckoutBody, CheckoutResult } from '@city-market/core/api/checkout';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { followCheckout } from '@/services/card-payment';
import { madeNothing, submitCheckout, useCheckoutAttempt } from '@/services/checkout-attempt';
import { refresh } from '@/services/query-client';
import { chooseAddress } from './addresses';
import { useOnline } from './online';

type Placing = UseMutationResult<CheckoutResult, Error, CheckoutBody>;

export interface PlaceOrder extends Pick<Placing, 'isPending' | 'isSuccess' | 'error' | 'reset'> {
  place: (body: CheckoutBody) => void;
  /** Given while an earlier checkout's outcome is unknown, when no other may be sent. */
  replay: (() => void) | null;
}

export function usePlaceOrder(): PlaceOrder {
  const online = useOnline();
  const attempt = useCheckoutAttempt((state) => state.attempt);
  const { mutate, isPending, isSuccess, error, reset, variables } = useMutation({
    mutationFn: ({ body }: { body: CheckoutBody; again: boolean }) => submitCheckout(body),
    onSuccess: () => chooseAddress(null),
    // What was refused shows in its place on the screen once the facts have been read again.
    onError: (failure) =>
      madeNothing(failure) && refresh('preview', 'addresses', 'services', 'events'),
  });

  function send(body: CheckoutBody, again: boolean): void {
    mutate({ body, again }, { onSuccess: (result) => followCheckout(result, 'replace') });
  }

  const sendingNew = isPending && !variables.again;
  const replay = attempt && !sendingNew ? () => send(attempt.body, true) : null;
  const replayByItself = useEffectEvent(() => replay?.());
  useEffect(() => {
    if (online) replayByItself();
  }, [online]);

  return { place: (body) => send(body, false), replay, isPending, isSuccess, error, reset };
}
