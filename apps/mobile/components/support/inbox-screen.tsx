import type { Language } from '@city-market/core/language';
import { useState, type ReactNode } from 'react';
import { languageOptions } from '@/components/locale/options';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { useInbox, type ThreadStatus } from '@/hooks/support';
import { commonMessages } from '@/i18n/messages/common';
import { supportMessages } from '@/i18n/messages/support';
import { useMessages } from '@/i18n/use-messages';
import { ThreadCard } from './thread-card';

const statuses = ['open', 'closed'] as const;

export function InboxScreen(): ReactNode {
  const t = useMessages(supportMessages);
  const common = useMessages(commonMessages);
  const [status, setStatus] = useState<ThreadStatus>('open');
  const [language, setLanguage] = useState<Language>();
  const languageChips = (
    <ChipRow wrap>
      {[{ value: undefined, label: common('all') }, ...languageOptions].map(({ value, label }) => (
        <Chip
          key={label}
          onHeader
          label={label}
          selected={value === language}
          onPress={() => setLanguage(value)}
        />
      ))}
    </ChipRow>
  );
  return (
    <Screen title={t('inbox')} headerContent={languageChips} scroll={false}>
      <Tabs
        value={status}
        onChange={setStatus}
        options={statuses.map((value) => ({ value, label: t(value) }))}
      />
      <PagedList
        query={useInbox(status, language)}
        renderItem={(thread) => <ThreadCard inInbox thread={thread} />}
        empty={
          <EmptyState icon="file-tray-outline" title={t('inboxEmpty')} hint={t('inboxEmptyHint')} />
        }
      />
    </Screen>
  );
}
