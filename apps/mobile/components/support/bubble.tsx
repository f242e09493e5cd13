import type { SupportMessage } from '@city-market/core/api/support';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

const mine = 'self-end rounded-ee-md border-brand-tint bg-brand-tint';
const theirs = 'self-start rounded-es-md border-line bg-card';

export function Bubble({ message, own }: { message: SupportMessage; own: boolean }): ReactNode {
  const format = useFormat();
  return (
    <View
      className={cx('max-w-[85%] gap-0.5 rounded-[20px] border px-3.5 py-2', own ? mine : theirs)}
    >
      <Text ownDirection selectable>
        {message.body}
      </Text>
      <Text variant="micro" tone="muted" align="end">
        {format.dateTime(message.at)}
      </Text>
    </View>
  );
}
