import type { SupportThread } from '@city-market/core/api/support';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { languageNames } from '@/i18n/messages/locale';
import { supportMessages } from '@/i18n/messages/support';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

const stateTints = { closed: 'neutral', replied: 'brand', waiting: 'warning' } as const;

function stateOf({ status, lastFromOperator }: SupportThread): keyof typeof stateTints {
  if (status === 'closed') return 'closed';
  return lastFromOperator ? 'replied' : 'waiting';
}

export function ThreadCard({
  thread,
  inInbox,
}: {
  thread: SupportThread;
  inInbox?: boolean;
}): ReactNode {
  const t = useMessages(supportMessages);
  const format = useFormat();
  const state = stateOf(thread);
  return (
    <Card onPress={() => router.push(`/support/${thread.id}`)} className="flex-row gap-3">
      {inInbox ? (
        <Avatar name={thread.userName} />
      ) : (
        <IconDisc name="chatbubbles-outline" size={44} />
      )}
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text
            bold
            ltr={inInbox && thread.userName.startsWith('+')}
            numberOfLines={1}
            className="flex-1"
          >
            {inInbox ? thread.userName : t('team')}
          </Text>
          <Text variant="micro" tone="muted">
            {format.day(thread.lastMessageAt)}
          </Text>
        </View>
        <Text variant="label" tone="muted" numberOfLines={2}>
          {thread.preview}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={t(state)} tint={stateTints[state]} />
          {inInbox && <Badge label={languageNames[thread.lang]} tint="info" />}
          {thread.orderReference && (
            <Badge label={t('aboutOrder', { reference: thread.orderReference })} />
          )}
        </View>
      </View>
    </Card>
  );
}
