import { countries, minorPerUnit } from '@city-market/core/countries';
import { parseAmount } from '@city-market/core/money';
import { orderRules } from '@city-market/core/orders';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormAmount } from '@/components/ui/form/fields';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { amountOf } from '@/components/ui/form/values';
import { useTopUp } from '@/hooks/wallet';
import { walletMessages } from '@/i18n/messages/wallet';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { openPayment } from '@/services/card-payment';
import { useCountry } from '@/stores/preferences';

export function TopUpSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useMessages(walletMessages);
  const format = useFormat();
  const rules = useRules();
  const country = useCountry();
  const topUp = useTopUp();
  const { minimumMinor, stepMinor } = countries[country].card;

  const amountMinor = rules
    .amount({ max: orderRules.topUpUnits * minorPerUnit(country) })
    .test((text = '', { createError }) => {
      const amount = parseAmount(text, country);
      if (!amount.ok) return true;
      if (amount.value < minimumMinor) {
        return createError({ message: rules.problem('too_small', format.money(minimumMinor)) });
      }
      return amount.value % stepMinor === 0 || createError({ message: rules.problem('not_whole') });
    });

  const form = useForm({
    initialValues: { amountMinor: '' },
    schema: object({ amountMinor }),
    onSubmit: (values) => topUp.mutateAsync(amountOf(values.amountMinor, country)),
    onDone: (payment) => {
      onClose();
      openPayment(payment);
    },
  });
  return (
    <FormSheet form={form} title={t('topUp')} action={t('toPayment')} onClose={onClose}>
      <FormAmount autoFocus name="amountMinor" label={t('amount')} hint={t('topUpHint')} />
    </FormSheet>
  );
}
