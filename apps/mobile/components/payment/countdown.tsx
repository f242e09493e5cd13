import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useServerNow } from '@/hooks/server-now';
import { paymentMessages } from '@/i18n/messages/payment';
import { useMessages } from '@/i18n/use-messages';

export function Countdown({ until }: { until: string }): ReactElement {
  const t = useMessages(paymentMessages);
  const seconds = Math.max(0, Math.floor((Date.parse(until) - useServerNow()) / 1000));
  const clock = [Math.floor(seconds / 60), seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return (
    <View role="timer" className="flex-row items-center gap-2 rounded-2xl bg-warning-tint p-3">
      <Icon name="timer-outline" tone="warning" />
      <Text variant="label" tone="warning" className="flex-1">
        {t('timeLeft')}
      </Text>
      <Text variant="subheading" tone="warning" ltr>
        {clock}
      </Text>
    </View>
  );
}
