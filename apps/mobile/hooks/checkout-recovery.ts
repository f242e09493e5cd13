import { useEffect, useRef } from 'react';
import { toast } from '@/components/ui/toast';
import { noticeMessages } from '@/i18n/messages/notices';
import { translator } from '@/i18n/translator';
import { describeFailure } from '@/services/api-failure';
import { followCheckout } from '@/services/card-payment';
import { madeNothing, submitCheckout, useCheckoutAttempt } from '@/services/checkout-attempt';
import { useHydrated } from '@/stores/personal';
import { usePreferences } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';
import { useOnline } from './online';

async function recover(): Promise<void> {
  const { attempt } = useCheckoutAttempt.getState();
  if (!attempt) return;
  const t = translator(noticeMessages, usePreferences.getState().language);
  try {
    const result = await submitCheckout(attempt.body);
    toast.info(t('recovered'), { label: t('open'), onPress: () => followCheckout(result, 'push') });
  } catch (error) {
    // Otherwise the attempt is still saved, and the checkout screen takes it up.
    if (madeNothing(error)) toast.error(t('notRecovered', { reason: describeFailure(error) }));
  }
}

/** Finishes, once per start, a checkout that was under way when the app was closed. */
export function useCheckoutRecovery(): void {
  const hydrated = useHydrated(useCheckoutAttempt);
  const signedIn = useSignedIn();
  const online = useOnline();
  const tried = useRef(false);
  useEffect(() => {
    if (tried.current || !hydrated || !signedIn || !online) return;
    tried.current = true;
    void recover();
  }, [hydrated, signedIn, online]);
}
