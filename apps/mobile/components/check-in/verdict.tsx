import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { cx } from '@/components/ui/cx';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { tints, type Tint } from '@/components/ui/tones';
import type { CheckIn } from '@/hooks/seller-events';
import { sellerEventMessages } from '@/i18n/messages/seller-events';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure, isRefusal } from '@/services/api-failure';

const looks = {
  admitted: { tint: 'brand', icon: 'checkmark-circle' },
  refused: { tint: 'danger', icon: 'close-circle' },
  notChecked: { tint: 'warning', icon: 'warning' },
} as const satisfies Record<string, { tint: Tint; icon: IconName }>;

/** A lost connection says nothing about the ticket, so it must not read as a refusal. */
function outcomeOf({ data, error }: CheckIn): keyof typeof looks {
  if (data) return 'admitted';
  return isRefusal(error) && error.status === 409 ? 'refused' : 'notChecked';
}

export function Verdict({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const t = useMessages(sellerEventMessages);
  const format = useFormat();
  const { data: ticket, error } = checkIn;
  if (!ticket && !error) return null;

  const outcome = outcomeOf(checkIn);
  const { soft, tone } = tints[looks[outcome].tint];
  const usedAt = isRefusal(error, 'ticket_used') ? String(error.details.usedAt) : undefined;
  const note = usedAt ? t('usedAt', { time: format.dateTime(usedAt) }) : ticket?.holderName;
  return (
    <View className={cx('gap-3 rounded-3xl p-4', soft)}>
      <View role="alert" className="flex-row items-center gap-3">
        <Icon name={looks[outcome].icon} size={52} tone={tone} />
        <View className="flex-1">
          <Text variant="title" tone={tone}>
            {t(outcome)}
          </Text>
          <Text bold>{ticket ? ticket.typeName : describeFailure(error)}</Text>
          {note ? <Text variant="label">{note}</Text> : null}
        </View>
      </View>
      <Button label={t('nextTicket')} variant="outline" onPress={checkIn.reset} />
    </View>
  );
}
