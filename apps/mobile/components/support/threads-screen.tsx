import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useThreads } from '@/hooks/support';
import { supportMessages } from '@/i18n/messages/support';
import { useMessages } from '@/i18n/use-messages';
import { ThreadCard } from './thread-card';

export function ThreadsScreen(): ReactNode {
  const t = useMessages(supportMessages);
  const start = (
    <Button label={t('start')} icon="create-outline" onPress={() => router.push('/support/new')} />
  );
  return (
    <Screen title={t('title')} scroll={false} footer={start}>
      <PagedList
        query={useThreads()}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        empty={
          <EmptyState icon="chatbubbles-outline" title={t('emptyTitle')} hint={t('emptyHint')} />
        }
      />
    </Screen>
  );
}
