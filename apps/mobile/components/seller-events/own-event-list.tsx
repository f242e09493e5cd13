import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { useOwnEvents } from '@/hooks/seller-events';
import { sellerEventMessages } from '@/i18n/messages/seller-events';
import { useMessages } from '@/i18n/use-messages';
import { OwnEventCard } from './own-event-card';

const tabs = ['current', 'past'] as const;

export function NoOwnEvents({ when }: { when: (typeof tabs)[number] }): ReactNode {
  const t = useMessages(sellerEventMessages);
  return (
    <EmptyState
      icon="ticket-outline"
      title={t(`none_${when}`)}
      hint={t('noneHint')}
      action={{ label: t('addEvent'), onPress: () => router.push('/seller/events/new') }}
    />
  );
}

export function OwnEventList(): ReactNode {
  const t = useMessages(sellerEventMessages);
  const [when, setWhen] = useState<(typeof tabs)[number]>('current');
  const actions = (
    <>
      <IconButton
        variant="header"
        icon="qr-code-outline"
        label={t('checkIn')}
        onPress={() => router.push('/seller/check-in')}
      />
      <IconButton
        variant="header"
        icon="add"
        label={t('addEvent')}
        onPress={() => router.push('/seller/events/new')}
      />
    </>
  );
  return (
    <Screen title={t('myEvents')} scroll={false} actions={actions}>
      <Tabs
        value={when}
        onChange={setWhen}
        options={tabs.map((value) => ({ value, label: t(value) }))}
      />
      <PagedList
        query={useOwnEvents(when)}
        renderItem={(event) => (
          <OwnEventCard event={event} onPress={() => router.push(`/seller/events/${event.id}`)} />
        )}
        empty={<NoOwnEvents when={when} />}
      />
    </Screen>
  );
}
