import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { commonMessages } from '@/i18n/messages/common';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import { ltr } from '@/i18n/bidi';

interface ContactCardProps {
  who: 'seller' | 'shopper';
  name: string;
  phone: string | null;
}

export function ContactCard({ who, name, phone }: ContactCardProps): ReactElement {
  const t = useMessages(orderMessages);
  const common = useMessages(commonMessages);
  const shownName = name || t(who);
  // A tablet cannot dial, so it gets the number to dial elsewhere.
  const call = (number: string): void =>
    void openURL(`tel:${number}`).catch(() => toast.info(ltr(number)));
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar name={shownName} size={44} />
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {t(who)}
        </Text>
        <Text bold numberOfLines={2}>
          {shownName}
        </Text>
      </View>
      {phone !== null && (
        <Button
          size="sm"
          variant="secondary"
          icon="call"
          label={common('call')}
          accessibilityLabel={t('callOf', { name: shownName })}
          onPress={() => call(phone)}
        />
      )}
    </Card>
  );
}
