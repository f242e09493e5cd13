import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { ServiceCard } from '@/components/bookings/service-card';
import { ServiceTypeChips } from '@/components/bookings/service-type-chips';
import { EventCard } from '@/components/events/event-card';
import { useBrowsingPoint, useEvents } from '@/hooks/events';
import { useServices } from '@/hooks/services';
import { listingMessages } from '@/i18n/messages/listings';
import { useMessages } from '@/i18n/use-messages';
import { usePreferences } from '@/stores/preferences';
import { Shelf } from './shelf';

const limit = 6;

export function HomeServices(): ReactNode {
  const t = useMessages(listingMessages);
  const city = usePreferences((preferences) => preferences.city) ?? undefined;
  const { items } = useServices({ city, limit });
  const types = (
    <ServiceTypeChips
      onChange={(type) => router.push({ pathname: '/services', params: { type } })}
    />
  );
  return (
    <Shelf title={t('bookAService')} all="/services" lead={types}>
      {items.map((service) => (
        <ServiceCard key={service.id} service={service} className="w-72 justify-center" />
      ))}
    </Shelf>
  );
}

export function HomeEvents(): ReactNode {
  const t = useMessages(listingMessages);
  const near = useBrowsingPoint();
  const { items } = useEvents({ near, limit });
  return (
    <Shelf title={t(near ? 'eventsNearYou' : 'upcomingEvents')} all="/events">
      {items.map((event) => (
        <EventCard key={event.id} event={event} className="w-52" />
      ))}
    </Shelf>
  );
}

/** The services and events of one seller, or those that match a search. */
export function ServicesAndEvents(filter: { sellerId: string } | { q: string }): ReactNode {
  const t = useMessages(listingMessages);
  const services = useServices({ ...filter, limit });
  const events = useEvents({ ...filter, limit });
  return (
    <>
      <Shelf title={t('services')} all={{ pathname: '/services', params: filter }}>
        {services.items.map((service) => (
          <ServiceCard key={service.id} service={service} className="w-72 justify-center" />
        ))}
      </Shelf>
      <Shelf title={t('events')} all={{ pathname: '/events', params: filter }}>
        {events.items.map((event) => (
          <EventCard key={event.id} event={event} className="w-52" />
        ))}
      </Shelf>
    </>
  );
}
