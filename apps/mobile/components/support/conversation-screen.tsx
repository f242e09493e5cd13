import type { SupportThread } from '@city-market/core/api/support';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { toast } from '@/components/ui/toast';
import { useMe } from '@/hooks/me';
import { useReply, useSetThreadStatus, useThread, useThreadMessages } from '@/hooks/support';
import { supportMessages } from '@/i18n/messages/support';
import { useMessages } from '@/i18n/use-messages';
import { Bubble } from './bubble';
import { Composer } from './composer';

function Actions({ thread, asStaff }: { thread: SupportThread; asStaff: boolean }): ReactNode {
  const t = useMessages(supportMessages);
  const setStatus = useSetThreadStatus(thread.id);
  const { orderId } = thread;
  const isOpen = thread.status === 'open';
  if (!asStaff) {
    const openOrder = (): void => router.push(`/order/${orderId}`);
    return (
      orderId && (
        <IconButton
          variant="header"
          icon="receipt-outline"
          label={t('openOrder')}
          onPress={openOrder}
        />
      )
    );
  }
  return (
    <IconButton
      variant="header"
      icon={isOpen ? 'checkmark-done' : 'refresh'}
      label={t(isOpen ? 'close' : 'reopen')}
      disabled={setStatus.isPending}
      onPress={() => setStatus.mutate(isOpen ? 'closed' : 'open', { onError: toast.failure })}
    />
  );
}

/** One conversation, for the person who started it and for the operator who answers. */
export function ConversationScreen({ id }: { id: string }): ReactNode {
  const t = useMessages(supportMessages);
  const me = useMe().data;
  const thread = useThread(id).data;
  const messages = useThreadMessages(id);
  const reply = useReply(id);
  const asStaff = me?.role === 'operator' && thread?.userId !== me.id;
  const reference = thread?.orderReference;
  return (
    <Screen
      form
      scroll={false}
      title={asStaff ? thread?.userName : t('team')}
      subtitle={reference ? t('aboutOrder', { reference }) : undefined}
      actions={thread && <Actions thread={thread} asStaff={asStaff} />}
      footer={thread && <Composer send={reply} />}
    >
      <QueryState query={messages} skeleton={<SkeletonRows count={2} className="p-4" />}>
        {() => (
          <FlatList
            inverted
            tabIndex={0}
            data={messages.items}
            keyExtractor={(message) => message.id}
            renderItem={({ item }) => <Bubble message={item} own={item.fromOperator === asStaff} />}
            onEndReached={messages.loadMore}
            keyboardDismissMode="interactive"
            contentContainerClassName="gap-2 p-4"
          />
        )}
      </QueryState>
      {thread?.status === 'closed' && (
        <Notice tint="neutral" className="mx-4 mb-3">
          {t('closedHint')}
        </Notice>
      )}
    </Screen>
  );
}
