import type { CalendarDay, Slot } from '@city-market/core/api/bookings';
import type { Day } from '@city-market/core/zoned-time';
import type { UseQueryResult } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useCalendar } from './services';

export interface SlotChoice {
  calendar: UseQueryResult<CalendarDay[]>;
  day: CalendarDay | undefined;
  /** The picked slot, for as long as it stays free. */
  slot: Slot | undefined;
  /** The picked slot has gone since it was picked. */
  lost: boolean;
  showDay: (date: Day) => void;
  pick: (slot: Slot) => void;
}

/** Where each service's slot was last picked, so that a lost race reopens on that day. */
const lastViews = new Map<string, { from?: Day; date?: Day }>();

/** A shopper's way through a service's calendar. It opens on the first day with a free slot. */
export function useSlotChoice(serviceId: string): SlotChoice {
  const [from, setFrom] = useState(lastViews.get(serviceId)?.from);
  const [picked, setPicked] = useState<{ date?: Day; slotId?: string }>({
    date: lastViews.get(serviceId)?.date,
  });
  const calendar = useCalendar(serviceId, from);
  const days = calendar.data ?? [];
  const day =
    days.find(({ date }) => date === picked.date) ??
    days.find(({ slots }) => slots.length > 0) ??
    days[0];
  const slot = day?.slots.find(({ id }) => id === picked.slotId);

  return {
    calendar,
    day,
    slot,
    lost: picked.slotId !== undefined && slot === undefined,
    showDay(date) {
      if (!days.some((known) => known.date === date)) setFrom(date);
      setPicked({ date });
    },
    pick({ id }) {
      void selectionAsync();
      lastViews.set(serviceId, { from, date: day?.date });
      setPicked({ date: day?.date, slotId: id });
    },
  };
}
