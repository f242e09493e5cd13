import type { QueuedRefund } from '@city-market/core/api/refunds';
import { limits } from '@city-market/core/limits';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormText } from '@/components/ui/form/fields';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { amountOf, amountText } from '@/components/ui/form/values';
import { Notice } from '@/components/ui/notice';
import { toast } from '@/components/ui/toast';
import { useDecideRefund } from '@/hooks/refunds';
import { refundQueueMessages } from '@/i18n/messages/refund-queue';
import { useMessages } from '@/i18n/use-messages';
import { refundableOf, RefundTerms } from './refund-terms';

export interface Verdict {
  refund: QueuedRefund;
  status: 'approved' | 'rejected';
}

export function DecisionSheet({
  refund,
  status,
  onClose,
}: Verdict & { onClose: () => void }): ReactNode {
  const t = useMessages(refundQueueMessages);
  const rules = useRules();
  const decide = useDecideRefund(refund.id);
  const { country, cause, order } = refund;
  const approving = status === 'approved';
  const form = useForm({
    initialValues: {
      amountMinor: amountText(refund.amountMinor, country),
      to: refund.to,
      note: '',
    },
    schema: object({
      amountMinor: rules.amount({ country, max: refundableOf(order) }),
      note: rules.text({ max: limits.noteLength, optional: approving }),
    }),
    onSubmit: (values) =>
      decide.mutateAsync({ ...values, status, amountMinor: amountOf(values.amountMinor, country) }),
    onDone: () => {
      onClose();
      toast.success(t(status));
    },
  });
  const sheet = { form, onClose };

  if (!approving) {
    return (
      <FormSheet {...sheet} destructive title={t('rejectTitle')} action={t('reject')}>
        <FormText multiline name="note" label={t('rejectReason')} />
      </FormSheet>
    );
  }
  return (
    <FormSheet {...sheet} title={t('approveTitle')} action={t('approve')}>
      {(cause === 'claimed_transfer' || cause === 'cancelled_transfer') && (
        <Notice>{t(`approve_${cause}`)}</Notice>
      )}
      <RefundTerms order={{ ...order, country }} />
      <FormText optional name="note" label={t('note')} />
    </FormSheet>
  );
}
