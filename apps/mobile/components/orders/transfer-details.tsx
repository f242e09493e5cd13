import type { Order } from '@city-market/core/api/order-shapes';
import { countries } from '@city-market/core/countries';
import { amountAsTyped } from '@city-market/core/money';
import { activeStatuses, awaitsTransfer } from '@city-market/core/orders';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { CopyRow } from '@/components/ui/copy-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useOrderAction } from '@/hooks/orders';
import { orderMessages } from '@/i18n/messages/orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';

/** What to type into the bank's app, for as long as the order waits for its transfer. */
export function TransferDetails({ order }: { order: Order }): ReactElement | null {
  const t = useMessages(orderMessages);
  const format = useFormat();
  const language = useLanguage();
  const act = useOrderAction(order.id);
  const { transfer, expiresAt } = order;
  if (!transfer || !awaitsTransfer(order) || !activeStatuses.includes(order.status)) return null;
  const { transferScheme, currencySymbol, timeZone } = countries[order.country];
  const sent = order.transferSentAt !== null || act.isSuccess;
  return (
    <CardSection
      icon="swap-horizontal"
      title={t('transferTitle', { scheme: transferScheme[language] })}
    >
      {!sent && expiresAt && (
        <Text tone="muted">
          {t('transferHint', { time: format.dateTime(expiresAt, timeZone) })}
        </Text>
      )}
      <CopyRow label={t('transferAlias')} value={transfer.alias} />
      <CopyRow
        label={t('transferAmount', { currency: currencySymbol[language] })}
        value={amountAsTyped(order.totalMinor, order.country)}
      />
      <CopyRow label={t('transferReference')} value={transfer.reference} />
      {sent ? (
        <Notice tint="brand">{t('transferSent')}</Notice>
      ) : (
        <Button
          label={t('action_transfer-sent')}
          loading={act.isPending}
          onPress={() => act.mutate({ action: 'transfer-sent' }, { onError: toast.failure })}
        />
      )}
    </CardSection>
  );
}
