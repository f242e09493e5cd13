import type { BasketPreview } from '@city-market/core/api/checkout';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EarnHint } from '@/components/points/earn-hint';
import { PointsSlider } from '@/components/points/points-slider';
import { CardSection } from '@/components/ui/card-section';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/divider';
import { cartMessages } from '@/i18n/messages/cart';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { usePricing, type CheckoutProps } from './choices';

type TotalsProps = Omit<CheckoutProps, 'basket'> & { basket: BasketPreview };

export function PointsSection({ basket, choices }: TotalsProps): ReactElement {
  const pricing = usePricing({ basket, choices });
  const balanceChanged = useStore(choices, ({ points }) => points > basket.pointsBalance);
  return (
    <PointsSlider
      basket={basket}
      sellerNames={basket.groups.map(({ seller }) => seller.name)}
      value={pricing.pointsUsed}
      onChange={(points) => choices.setState({ points })}
      totalMinor={pricing.totalMinor}
      balanceChanged={balanceChanged}
    />
  );
}

export function Totals({ basket, choices }: TotalsProps): ReactElement {
  const t = useMessages(checkoutMessages);
  const cart = useMessages(cartMessages);
  const format = useFormat();
  const pricing = usePricing({ basket, choices });
  const savings = [
    { label: t('freeDelivery'), minor: pricing.discountMinor - pricing.roundingMinor },
    { label: t('points', { points: pricing.pointsUsed }), minor: pricing.pointsValueMinor },
    { label: t('rounding'), minor: pricing.roundingMinor },
  ].filter(({ minor }) => minor > 0);

  return (
    <CardSection icon="receipt" title={t('summary')}>
      <DetailRow label={cart('subtotal')} value={format.money(pricing.subtotalMinor)} />
      {basket.kind === 'goods' && (
        <DetailRow label={cart('delivery')} value={format.money(pricing.deliveryFeeMinor)} />
      )}
      {savings.map(({ label, minor }) => (
        <DetailRow key={label} label={label} value={format.money(-minor)} tone="brand" />
      ))}
      <Divider />
      <DetailRow strong label={cart('total')} value={format.money(pricing.totalMinor)} />
      {basket.groups.length > 1 &&
        basket.groups.map(({ seller }, index) => (
          <DetailRow
            key={seller.id}
            label={t('orderTotal', { seller: seller.name })}
            value={format.money(pricing.orders[index]?.totalMinor ?? 0)}
          />
        ))}
      <EarnHint points={pricing.pointsToEarn} />
    </CardSection>
  );
}
