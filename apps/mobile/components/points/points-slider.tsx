import { pointsRules, pointsValueMinor } from '@city-market/core/points';
import { allowanceOf, priceBasket, type Basket } from '@city-market/core/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { pointsSpendingMessages } from '@/i18n/messages/points-spending';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { Coin } from './coin';
import { PointsEntry } from './points-entry';
import { PointsTrack } from './points-track';
import { usePointsText } from './use-points-text';

interface PointsSliderProps {
  basket: Basket;
  /** In the order of the basket's groups. */
  sellerNames: readonly string[];
  value: number;
  onChange: (points: number) => void;
  /** The checkout's total with these points spent. */
  totalMinor: number;
  balanceChanged?: boolean;
}

function Shares({ basket, sellerNames, value }: PointsSliderProps): ReactNode {
  const t = useMessages(pointsSpendingMessages);
  const pointsText = usePointsText();
  const { orders } = priceBasket(basket, { paymentMethod: null, points: value });
  return (
    <>
      <Divider />
      <Text variant="label" bold>
        {t('shares')}
      </Text>
      {orders.map((order, position) => (
        <DetailRow
          key={position}
          label={sellerNames[position] ?? ''}
          value={pointsText(order.pointsUsed)}
        />
      ))}
    </>
  );
}

function Controls(props: PointsSliderProps): ReactNode {
  const { basket, value, onChange, totalMinor } = props;
  const t = useMessages(pointsSpendingMessages);
  const { money } = useFormat();
  const pointsText = usePointsText();
  const { max, limitedBy } = allowanceOf(basket);
  const saving = money(pointsValueMinor(value, basket.country), basket.country);
  return (
    <>
      <PointsTrack
        label={t('slider')}
        valueText={t('sliderValue', { points: pointsText(value), value: saving })}
        value={value}
        max={max}
        onChange={onChange}
      />
      <PointsEntry value={value} max={max} onChange={onChange} />
      <View className="gap-1 rounded-2xl bg-raised px-3 py-2">
        <DetailRow label={t('youSave')} value={saving} tone="gold" />
        <DetailRow label={t('newTotal')} value={money(totalMinor, basket.country)} />
      </View>
      <Text variant="caption" tone="muted">
        {limitedBy === 'balance'
          ? t('limit_balance')
          : t('limit_subtotal', { max: pointsText(max), percent: pointsRules.capPercent })}
      </Text>
      {basket.groups.length > 1 && <Shares {...props} />}
    </>
  );
}

export function PointsSlider(props: PointsSliderProps): ReactNode {
  const t = useMessages(pointsSpendingMessages);
  const pointsText = usePointsText();
  const { pointsBalance } = props.basket;
  const { max } = allowanceOf(props.basket);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <Coin size={32} />
        <View className="flex-1">
          <Text heading variant="subheading">
            {t('title')}
          </Text>
          <Text variant="caption" tone="muted">
            {pointsBalance > 0
              ? t('available', { points: pointsText(pointsBalance) })
              : t('noPoints')}
          </Text>
        </View>
      </View>
      {props.balanceChanged && (
        <View role="alert">
          <Notice>{t('balanceChanged')}</Notice>
        </View>
      )}
      {max > 0 && <Controls {...props} value={Math.min(props.value, max)} />}
      {max === 0 && pointsBalance > 0 && (
        <Text variant="caption" tone="muted">
          {t('tooSmall')}
        </Text>
      )}
    </Card>
  );
}
