import type { CityEvent } from '@city-market/core/api/events';
import type { ReactNode } from 'react';
import { EventHeading } from '@/components/events/event-heading';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/divider';
import { sellerEventMessages } from '@/i18n/messages/seller-events';
import { useMessages } from '@/i18n/use-messages';

export function OwnEventCard({
  event,
  onPress,
}: {
  event: CityEvent;
  onPress?: () => void;
}): ReactNode {
  const t = useMessages(sellerEventMessages);
  return (
    <Card className="gap-2" onPress={onPress}>
      <EventHeading event={event} />
      {event.status !== 'upcoming' && (
        <Badge label={t(event.status)} tint={event.status === 'cancelled' ? 'danger' : 'info'} />
      )}
      <Divider />
      {event.ticketTypes.map(({ id, name, sold, quantity }) => (
        <DetailRow key={id} label={name} value={t('soldOf', { sold, quantity })} />
      ))}
    </Card>
  );
}
