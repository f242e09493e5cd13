import type { OrderDetail } from '@city-market/core/api/order-shapes';
import type { LiveMessage } from '@city-market/core/live';
import { useLive } from '@/stores/live';
import { usePreferences } from '@/stores/preferences';
import { notify } from '../notifications';
import { orderKey, queryClient, refresh } from '../query-client';
import { noticeOf } from './notices';
import type { PushChannel } from './push-channel';

/** The query roots that each kind of news makes stale. */
const staleRoots: Record<Exclude<LiveMessage['type'], 'courier'>, string[]> = {
  order: ['orders', 'tickets', 'points', 'reviews', 'seller'],
  points: ['points', 'me', 'preview'],
  wallet: ['wallet', 'preview'],
  refund: ['refunds', 'orders', 'tickets'],
  support: ['support'],
  seller: ['seller', 'me'],
};

function moveCourier({ orderId, lat, lng, at }: LiveMessage & { type: 'courier' }): void {
  queryClient.setQueryData<OrderDetail>(orderKey(orderId), (order) => {
    const overtaken = order?.courier && order.courier.at > at;
    return order && !overtaken ? { ...order, courier: { lat, lng, at } } : undefined;
  });
}

function hear(message: LiveMessage): void {
  if (message.type === 'courier') return moveCourier(message);
  void refresh(...(staleRoots[message.type] ?? []));
  const notice = noticeOf(message, usePreferences.getState().language);
  if (notice) void notify(notice);
}

/** Keeps the screens current from a channel, until the returned function closes it. */
export function followChannel(channel: PushChannel): () => void {
  let dropped = false;
  channel.onMessage(hear);
  channel.onStatus((open) => {
    useLive.setState({ channelOpen: open });
    // Nothing is replayed, so whatever happened while the channel was closed has to be fetched.
    if (open) void refresh(...(dropped ? new Set(Object.values(staleRoots).flat()) : ['orders']));
    else dropped = true;
  });
  void channel.register();
  return () => {
    channel.close();
    useLive.setState({ channelOpen: false });
  };
}
