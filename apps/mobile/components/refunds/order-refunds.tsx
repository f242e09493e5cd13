import type { OrderDetail } from '@city-market/core/api/order-shapes';
import { Fragment, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { refundMessages } from '@/i18n/messages/refunds';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { RefundRequestSheet } from './refund-request-sheet';
import { RefundSummary } from './refund-summary';

/** An order's refunds, and the way to ask for one while that is allowed. */
export function OrderRefunds({ order }: { order: OrderDetail }): ReactNode {
  const t = useMessages(refundMessages);
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const { refunds, refundableUntil } = order;
  if (refunds.length === 0 && !refundableUntil) return null;
  return (
    <CardSection icon="arrow-undo-outline" title={t('section')}>
      {refunds.map((refund, index) => (
        <Fragment key={refund.id}>
          {index > 0 && <Divider />}
          <RefundSummary refund={refund} />
        </Fragment>
      ))}
      {refundableUntil && (
        <>
          <Button
            variant="outline"
            size="sm"
            label={t('request')}
            onPress={() => setAsking(true)}
          />
          <Text variant="caption" tone="muted" align="center">
            {t('until', { date: format.dateTime(refundableUntil) })}
          </Text>
        </>
      )}
      {asking && <RefundRequestSheet order={order} onClose={() => setAsking(false)} />}
    </CardSection>
  );
}
