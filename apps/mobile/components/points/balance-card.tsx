import type { PointsOverview, PointsPage } from '@city-market/core/api/points';
import { countries } from '@city-market/core/countries';
import { pointsValueMinor } from '@city-market/core/points';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { pointsMessages } from '@/i18n/messages/points';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { Coin } from './coin';
import { usePointsText } from './use-points-text';

const balanceType = { fontSize: 44, lineHeight: 56 };

/** The coin, with rings spreading from it past the card's edge. */
function Medallion(): ReactNode {
  return (
    <View className="items-center justify-center">
      <View className="absolute h-48 w-48 rounded-full bg-star/10" />
      <View className="absolute h-32 w-32 rounded-full bg-star/10" />
      <Coin size={72} />
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="shrink grow px-1.5">
      <Text variant="subheading" align="center">
        {value}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

interface BalanceCardProps {
  points: PointsPage;
  lifetime: PointsOverview['lifetime'];
}

export function BalanceCard({ points, lifetime }: BalanceCardProps): ReactNode {
  const t = useMessages(pointsMessages);
  const format = useFormat();
  const pointsText = usePointsText();
  const { balance, country } = points;
  const place = countries[country].name[useLanguage()];
  const value = format.money(pointsValueMinor(balance, country), country);
  return (
    <Card flush>
      <View className="flex-row-reverse items-center gap-3 overflow-hidden bg-gold-tint p-5">
        <Medallion />
        <View className="flex-1">
          <Text variant="label" bold tone="gold">
            {t('balanceIn', { country: place })}
          </Text>
          <View accessible role="img" aria-label={pointsText(balance)}>
            <Text variant="display" style={balance < 1e6 ? balanceType : undefined}>
              {format.number(balance)}
            </Text>
          </View>
          <Text variant="label">{balance > 0 ? t('worth', { value }) : t('firstPoints')}</Text>
        </View>
      </View>
      <View className="flex-row px-1 py-3.5">
        <Figure label={t('lifetimeEarned')} value={format.number(lifetime.earned)} />
        <Figure label={t('lifetimeSpent')} value={format.number(lifetime.spent)} />
        <Figure label={t('lifetimeSaved')} value={format.money(lifetime.savedMinor, country)} />
      </View>
    </Card>
  );
}
