import type { ErrorCode } from '@city-market/core/errors';
import type { ReactElement } from 'react';
import { goBack } from '@/components/ui/go-back';
import { Notice } from '@/components/ui/notice';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure, isRefusal } from '@/services/api-failure';
import type { Reservation } from '@/services/checkout-link';

const lost: ErrorCode[] = ['slot_taken', 'sold_out', 'event_started', 'event_cancelled'];

/** Whether a slot or seats can no longer be had, whatever is chosen on this screen. */
export function isReservationLost(error: Error | null): boolean {
  return isRefusal(error, ...lost);
}

interface ReservationRefusalProps {
  reservation: Reservation;
  error: Error;
}

export function ReservationRefusal({ reservation, error }: ReservationRefusalProps): ReactElement {
  const t = useMessages(checkoutMessages);
  const back = (): void =>
    goBack(
      reservation.kind === 'booking'
        ? `/service/${reservation.serviceId}`
        : `/event/${reservation.eventId}`,
    );
  return (
    <Notice tint="danger" action={{ label: t(`pickAnother_${reservation.kind}`), onPress: back }}>
      {describeFailure(error)}
    </Notice>
  );
}
