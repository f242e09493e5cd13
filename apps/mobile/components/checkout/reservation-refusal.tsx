import type { Slot } from '@city-market/core/api/bookings';
import { countries } from '@city-market/core/countries';
import type { ErrorCode } from '@city-market/core/errors';
import { wallClock } from '@city-market/core/zoned-time';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { SlotPicker } from '@/components/bookings/slot-picker';
import { Card } from '@/components/ui/card';
import { goBack } from '@/components/ui/go-back';
import { Notice } from '@/components/ui/notice';
import { useSlotChoice } from '@/hooks/slot-choice';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure, isRefusal } from '@/services/api-failure';
import type { Reservation } from '@/services/checkout-link';
import { serverNow } from '@/services/server-clock';
import { useCountry } from '@/stores/preferences';

const lost: ErrorCode[] = ['slot_taken', 'sold_out', 'event_started', 'event_cancelled'];

/** Whether a slot or seats can no longer be had, however they are paid for. */
export function isReservationLost(error: Error | null): boolean {
  return isRefusal(error, ...lost);
}

interface ReservationRefusalProps {
  reservation: Reservation;
  error: Error;
  /** Another slot has been picked, and the checkout goes on with it. */
  onReplaced: () => void;
}

interface FreshSlotsProps {
  serviceId: string;
  /** When the lost slot started. */
  start: string;
  onReplaced: () => void;
}

function FreshSlots(props: FreshSlotsProps): ReactElement {
  const choice = useSlotChoice(props.serviceId);
  const { timeZone } = countries[useCountry()];
  // On any other day, the same hour could be picked by mistake.
  const showLostDay = useEffectEvent(() => {
    const start = new Date(props.start);
    if (start.getTime() > serverNow()) choice.showDay(wallClock(start, timeZone).day);
  });
  useEffect(() => showLostDay(), []);

  function pick(slot: Slot): void {
    choice.pick(slot);
    router.setParams({ slotId: slot.id, start: slot.start });
    props.onReplaced();
  }
  return (
    <Card className="gap-3">
      <SlotPicker choice={{ ...choice, pick }} />
    </Card>
  );
}

export function ReservationRefusal(props: ReservationRefusalProps): ReactElement {
  const { reservation, error, onReplaced } = props;
  const t = useMessages(checkoutMessages);
  if (reservation.kind === 'tickets') {
    const onPress = (): void => goBack(`/event/${reservation.eventId}`);
    return (
      <Notice tint="danger" action={{ label: t('backToEvent'), onPress }}>
        {describeFailure(error)}
      </Notice>
    );
  }
  return (
    <>
      <Notice tint="danger" title={describeFailure(error)}>
        {t('pickAnother')}
      </Notice>
      <FreshSlots
        serviceId={reservation.serviceId}
        start={reservation.start}
        onReplaced={onReplaced}
      />
    </>
  );
}
