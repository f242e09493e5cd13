import type { CityEvent, TicketType } from '@city-market/core/api/events';
import { limits } from '@city-market/core/limits';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListingPhotos, ListingSeller, PurchaseBar } from '@/components/listings/listing-parts';
import { MapView } from '@/components/map/map-view';
import { CardSection } from '@/components/ui/card-section';
import { Notice } from '@/components/ui/notice';
import { Price } from '@/components/ui/price';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useEvent } from '@/hooks/events';
import { eventMessages } from '@/i18n/messages/events';
import { listingMessages } from '@/i18n/messages/listings';
import { ticketMessages } from '@/i18n/messages/tickets';
import { useMessages } from '@/i18n/use-messages';
import { checkoutLink } from '@/services/checkout-link';
import { EventHeading } from './event-heading';

const fewLeft = 10;

interface TicketTypeRowProps {
  type: TicketType;
  qty: number;
  onChange: (qty: number) => void;
}

function TicketTypeRow({ type, qty, onChange }: TicketTypeRowProps): ReactNode {
  const t = useMessages(eventMessages);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text bold>{type.name}</Text>
        <Price minor={type.priceMinor} />
        <Text variant="caption" tone={type.remaining <= fewLeft ? 'warning' : 'muted'}>
          {t('remaining', { count: type.remaining })}
        </Text>
      </View>
      {type.remaining > 0 && (
        <Stepper
          label={type.name}
          value={qty}
          min={0}
          max={Math.min(type.remaining, limits.quantity)}
          onChange={onChange}
        />
      )}
    </View>
  );
}

/** Why tickets cannot be bought, if they cannot. */
function useSalesObstacle(event: CityEvent | undefined): string | undefined {
  const t = useMessages(eventMessages);
  const listing = useMessages(listingMessages);
  if (!event) return undefined;
  if (event.status !== 'upcoming') return t(event.status);
  if (!event.active) return t('withdrawn');
  return event.seller.paused ? listing('paused') : undefined;
}

export function EventDetail({ id }: { id: string }): ReactNode {
  const t = useMessages(eventMessages);
  const tickets = useMessages(ticketMessages);
  const query = useEvent(id);
  const obstacle = useSalesObstacle(query.data);
  const [wanted, setWanted] = useState<Record<string, number>>({});
  const lines = (query.data?.ticketTypes ?? []).map((type) => ({
    type,
    qty: Math.min(wanted[type.id] ?? 0, type.remaining),
  }));
  const count = lines.reduce((sum, { qty }) => sum + qty, 0);

  function buy(): void {
    const quantities = Object.fromEntries(lines.map(({ type, qty }) => [type.id, qty]));
    router.push(checkoutLink({ kind: 'tickets', eventId: id, quantities }));
  }

  const footer = !obstacle && lines.some(({ type }) => type.remaining > 0) && (
    <PurchaseBar
      summary={tickets('count', { count })}
      totalMinor={lines.reduce((sum, { type, qty }) => sum + type.priceMinor * qty, 0)}
      action={t('getTickets')}
      disabled={count === 0}
      onPress={buy}
    />
  );

  return (
    <Screen title={t('event')} footer={footer}>
      <QueryState query={query}>
        {(event) => (
          <>
            <ListingPhotos photos={event.photos} title={event.title} />
            <EventHeading event={event} />
            {obstacle ? (
              <Notice>{obstacle}</Notice>
            ) : (
              <CardSection icon="ticket-outline" title={t('tickets')}>
                {lines.map(({ type, qty }) => (
                  <TicketTypeRow
                    key={type.id}
                    type={type}
                    qty={qty}
                    onChange={(next) => setWanted({ ...wanted, [type.id]: next })}
                  />
                ))}
              </CardSection>
            )}
            {event.description !== '' && <Text ownDirection>{event.description}</Text>}
            <CardSection icon="location-outline" title={t('venue')}>
              <MapView
                height={180}
                markers={[
                  { id, lat: event.lat, lng: event.lng, kind: 'venue', label: event.venue },
                ]}
              />
            </CardSection>
            <ListingSeller seller={event.seller} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
