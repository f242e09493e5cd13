import type { CityEvent } from '@city-market/core/api/events';
import type { CountryCode } from '@city-market/core/countries';
import { eventRunsMs } from '@city-market/core/tickets';
import { minuteMs } from '@city-market/core/zoned-time';
import type { ReactNode } from 'react';
import { WhenLoaded } from '@/components/business/when-loaded';
import { EndingButton } from '@/components/listings/ending-button';
import { ListingForm } from '@/components/listings/listing-form';
import { onlyChanged } from '@/components/ui/form/changes';
import { useRules } from '@/components/ui/form/rules';
import { goBack } from '@/components/ui/go-back';
import { Screen } from '@/components/ui/screen';
import { useBusiness } from '@/hooks/business';
import {
  cancelEvent,
  createEvent,
  deleteEvent,
  updateEvent,
  useOwnEvent,
} from '@/hooks/seller-events';
import { useServerNow } from '@/hooks/server-now';
import { sellerEventMessages } from '@/i18n/messages/seller-events';
import { useMessages } from '@/i18n/use-messages';
import { EventFields } from './event-fields';
import { blankEvent, eventBody, eventSchema, eventValues, type EventValues } from './event-values';
import { OwnEventCard } from './own-event-card';

const list = '/seller/events';

function hasSales(event: CityEvent | undefined): boolean {
  return event?.ticketTypes.some((type) => type.sold > 0) ?? false;
}

/** While people hold tickets the only way out is to cancel and refund them. */
function EndEvent({ event }: { event: CityEvent }): ReactNode {
  const t = useMessages(sellerEventMessages);
  const isOver = Date.parse(event.startsAt) + eventRunsMs <= useServerNow(minuteMs);
  if (hasSales(event) && event.status !== 'cancelled' && !isOver) {
    return (
      <EndingButton
        label={t('cancelEvent')}
        question={{ title: t('cancelTitle'), message: t('cancelHint'), cancel: t('keepEvent') }}
        run={() => cancelEvent(event.id)}
      />
    );
  }
  return (
    <EndingButton
      label={t('deleteEvent')}
      question={{ title: t('deleteTitle'), message: t('deleteHint') }}
      run={() => deleteEvent(event.id)}
      onDone={() => goBack(list)}
    />
  );
}

function EventForm({ country, event }: { country: CountryCode; event?: CityEvent }): ReactNode {
  const t = useMessages(sellerEventMessages);

  function save(values: EventValues, opening: EventValues): Promise<unknown> {
    const body = eventBody(values, country);
    if (!event) return createEvent(body);
    return updateEvent(event.id, onlyChanged(body, body, eventBody(opening, country)));
  }

  return (
    <ListingForm
      title={t(event ? 'editEvent' : 'addEvent')}
      startsFrom={event ? eventValues(event) : blankEvent}
      schema={eventSchema(useRules(), country)}
      save={save}
      onSaved={() => goBack(list)}
    >
      <EventFields country={country} hasSales={hasSales(event)} />
      {event && <EndEvent event={event} />}
    </ListingForm>
  );
}

/** An event that has started or was cancelled can no longer be edited. */
function SavedEvent({ id }: { id: string }): ReactNode {
  const t = useMessages(sellerEventMessages);
  return (
    <WhenLoaded title={t('event')} query={useOwnEvent(id)}>
      {(event) =>
        event.status === 'upcoming' ? (
          <EventForm country={event.country} event={event} />
        ) : (
          <Screen title={t('event')}>
            <OwnEventCard event={event} />
            <EndEvent event={event} />
          </Screen>
        )
      }
    </WhenLoaded>
  );
}

function NewEvent(): ReactNode {
  const t = useMessages(sellerEventMessages);
  return (
    <WhenLoaded title={t('addEvent')} query={useBusiness()}>
      {({ country }) => <EventForm country={country} />}
    </WhenLoaded>
  );
}

export function EventEditor({ id }: { id: string }): ReactNode {
  return id === 'new' ? <NewEvent /> : <SavedEvent id={id} />;
}
