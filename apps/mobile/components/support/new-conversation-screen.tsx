import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useStartThread } from '@/hooks/support';
import { supportMessages } from '@/i18n/messages/support';
import { useMessages } from '@/i18n/use-messages';
import { Composer } from './composer';
import { ConversationScreen } from './conversation-screen';

/** Becomes the conversation once its first message is sent. */
export function NewConversationScreen({ orderId }: { orderId?: string }): ReactNode {
  const t = useMessages(supportMessages);
  const start = useStartThread(orderId);
  if (start.data) return <ConversationScreen id={start.data.id} />;
  return (
    <Screen
      form
      title={t('team')}
      subtitle={orderId && t('aboutThisOrder')}
      footer={<Composer send={start} />}
    >
      <EmptyState icon="chatbubbles-outline" title={t('emptyTitle')} hint={t('emptyHint')} />
    </Screen>
  );
}
