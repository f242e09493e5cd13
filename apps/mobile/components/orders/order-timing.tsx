import type { Order } from '@city-market/core/api/order-shapes';
import { countries } from '@city-market/core/countries';
import { activeStatuses } from '@city-market/core/orders';
import type { ReactElement } from 'react';
import { useServerNow } from '@/hooks/server-now';
import { orderMessages } from '@/i18n/messages/orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { IconLine } from './icon-line';

/** When a slot or an event starts, or when goods under way should arrive. */
export function OrderTiming({ order }: { order: Order }): ReactElement | null {
  const t = useMessages(orderMessages);
  const format = useFormat();
  const now = useServerNow(30_000);
  const { timeZone } = countries[order.country];
  if (order.startsAt) {
    return <IconLine icon="calendar-outline" text={format.dateTime(order.startsAt, timeZone)} />;
  }
  if (!order.eta || !order.placedAt || !activeStatuses.includes(order.status)) return null;
  if (Date.parse(order.eta) < now) return <IconLine icon="time-outline" text={t('runningLate')} />;
  const today = format.date(order.eta, timeZone) === format.date(now, timeZone);
  const time = format[today ? 'time' : 'dateTime'](order.eta, timeZone);
  return <IconLine icon="time-outline" text={t('expectedBy', { time })} />;
}
