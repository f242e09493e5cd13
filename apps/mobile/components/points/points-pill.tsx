import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/me';
import { pointsHintMessages } from '@/i18n/messages/points-hints';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { Coin } from './coin';

/** The balance, for a header's gradient. */
export function PointsPill(): ReactNode {
  const t = useMessages(pointsHintMessages);
  const format = useFormat();
  const balance = useMe().data?.points;
  if (balance === undefined) return null;
  return (
    <Tappable
      label={t('yourPoints', { balance })}
      onPress={() => router.push('/points')}
      className="min-h-11 justify-center"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-black/20 pe-3 ps-1.5">
        <Coin size={26} />
        <Text variant="label" bold tone="white">
          {format.number(balance)}
        </Text>
      </View>
    </Tappable>
  );
}
