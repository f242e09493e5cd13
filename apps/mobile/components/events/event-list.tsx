import type { Point } from '@city-market/core/distance';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ListSearch } from '@/components/listings/list-search';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { useBrowsingPoint, useEvents } from '@/hooks/events';
import { eventMessages } from '@/i18n/messages/events';
import { listingMessages } from '@/i18n/messages/listings';
import { useMessages } from '@/i18n/use-messages';
import { currentPosition } from '@/services/location';
import { EventCard } from './event-card';

type Order = { by: 'distance'; position?: Point } | { by: 'date' };

export function EventList(): ReactNode {
  const t = useMessages(eventMessages);
  const listing = useMessages(listingMessages);
  const { q, sellerId } = useLocalSearchParams<{ q?: string; sellerId?: string }>();
  const browsingPoint = useBrowsingPoint();
  const [order, setOrder] = useState<Order>({ by: 'distance' });
  const position = order.by === 'distance' ? order.position : undefined;
  const near = order.by === 'distance' ? (position ?? browsingPoint) : undefined;
  const events = useEvents({ q, sellerId, near });

  async function locate(): Promise<void> {
    const found = await currentPosition();
    if (found) setOrder({ by: 'distance', position: found });
    else toast.info(t('noPosition'));
  }

  return (
    <Screen
      title={listing('events')}
      scroll={false}
      headerContent={<ListSearch q={q} placeholder={t('searchEvents')} />}
    >
      <ChipRow className="pt-3">
        {browsingPoint && (
          <Chip
            label={t('nearest')}
            selected={near === browsingPoint}
            onPress={() => setOrder({ by: 'distance' })}
          />
        )}
        <Chip label={t('soonest')} selected={!near} onPress={() => setOrder({ by: 'date' })} />
        <Chip
          label={t('useMyLocation')}
          icon="navigate-outline"
          selected={position !== undefined}
          onPress={() => void locate()}
        />
      </ChipRow>
      <PagedList
        query={events}
        columns={2}
        renderItem={(event) => <EventCard event={event} className="grow" />}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t('noEvents')}
            hint={t(q ? 'noMatchHint' : 'noEventsHint')}
          />
        }
      />
    </Screen>
  );
}
