import type { Order } from '@city-market/core/api/order-shapes';
import { limits } from '@city-market/core/limits';
import type { RefundDestination } from '@city-market/core/refunds';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormText } from '@/components/ui/form/fields';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { amountOf, amountText } from '@/components/ui/form/values';
import { toast } from '@/components/ui/toast';
import { useRequestRefund } from '@/hooks/refunds';
import { refundMessages } from '@/i18n/messages/refunds';
import { useMessages } from '@/i18n/use-messages';
import { refundableOf, RefundTerms } from './refund-terms';

interface RefundRequestSheetProps {
  order: Order;
  onClose: () => void;
}

export function RefundRequestSheet({ order, onClose }: RefundRequestSheetProps): ReactNode {
  const t = useMessages(refundMessages);
  const rules = useRules();
  const request = useRequestRefund();
  const { id: orderId, country } = order;
  const max = refundableOf(order);
  const form = useForm({
    initialValues: {
      reason: '',
      amountMinor: amountText(max, country),
      to: 'wallet' as RefundDestination,
    },
    schema: object({
      reason: rules.text({ max: limits.noteLength }),
      amountMinor: rules.amount({ country, max }),
    }),
    onSubmit: (values) =>
      request.mutateAsync({
        ...values,
        orderId,
        amountMinor: amountOf(values.amountMinor, country),
      }),
    onDone: () => {
      onClose();
      toast.success(t('sent'));
    },
  });
  return (
    <FormSheet form={form} title={t('request')} action={t('send')} onClose={onClose}>
      <FormText multiline name="reason" label={t('reason')} />
      <RefundTerms order={order} />
    </FormSheet>
  );
}
