import type { LiveMessage } from '@city-market/core/live';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrder } from '@/hooks/orders';

import { askToNotify, watchNotifications } from '@/services/notifications';
import { followChannel } from '@/services/push/live-updates';
import { scriptedChannel, type ScriptStep } from '@/services/push/scripted-channel';
import { queryClient } from '@/services/query-client';
import { useLive } from '@/stores/live';
import { usePreferences } from '@/stores/preferences';
import { anOrder } from './support/orders';
import { request, serve } from './support/server';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const shown = jest.mocked(Notifications.scheduleNotificationAsync);
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

const accepted: LiveMessage = {
  type: 'order',
  orderId: 'order',
  reference: 'K7M2',
  kind: 'goods',
  status: 'accepted',
  step: 'accept',
  audience: 'shopper',
  ownAction: false,
};

let close = () => {};

/** Opens the order as placed. From then on the server has it as accepted. */
async function watchOrder(script: ScriptStep[], opens = true) {
  close = followChannel(scriptedChannel(script, opens));
  serve({ 'GET /orders/:id': anOrder() });
  const { result } = renderHook(() => useOrder('order').data, { wrapper });
  await pass(100);
  expect(result.current?.status).toBe('placed');
  request.mockClear();
  serve({ 'GET /orders/:id': anOrder({ status: 'accepted' }) });
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useLive.setState({ permission: 'granted' });
  usePreferences.setState({ language: 'en' });
});

afterEach(() => {
  act(close);
  queryClient.clear();
  jest.useRealTimers();
});

test('an open channel brings the change at once, and nothing is polled', async () => {
  const order = await watchOrder([{ afterMs: 60_000, message: accepted }]);
  await pass(59_000);
  expect(request).not.toHaveBeenCalled();
  await pass(1_000);
  expect(order.current?.status).toBe('accepted');
});

test('a position moves the courier with no request, and a late one is ignored', async () => {
  const ping = (lat: number, at: string): LiveMessage => ({
    type: 'courier',
    orderId: 'order',
    lat,
    lng: 35.9,
    at,
  });
  const order = await watchOrder([
    { afterMs: 1_000, message: ping(31.97, '2027-01-06T10:00:15.000Z') },
    { afterMs: 2_000, message: ping(31.99, '2027-01-06T10:00:00.000Z') },
  ]);
  await pass(3_000);
  expect(order.current?.courier?.lat).toBe(31.97);
  expect(request).not.toHaveBeenCalled();
});

test('a channel that cannot open leaves the order polling every 15 seconds', async () => {
  const order = await watchOrder([], false);
  await pass(14_000);
  expect(order.current?.status).toBe('placed');
  await pass(1_100);
  expect(order.current?.status).toBe('accepted');
  await pass(30_000);
  expect(request).toHaveBeenCalledTimes(3);
});

test('denied permission makes the order poll, and shows no notification', async () => {
  const denial = { granted: false } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValueOnce(denial);
  await askToNotify();
  const order = await watchOrder([{ afterMs: 20_000, message: accepted }]);
  await pass(15_100);
  expect(order.current?.status).toBe('accepted');
  await pass(5_000);
  expect(shown).not.toHaveBeenCalled();
});

test('what was missed while the channel was down is fetched when it reopens', async () => {
  const order = await watchOrder([
    { afterMs: 1_000, open: false },
    { afterMs: 2_000, open: true },
  ]);
  await pass(2_100);
  expect(order.current?.status).toBe('accepted');
  await pass(60_000);
  expect(request).toHaveBeenCalledTimes(1);
});

test.each([
  ['en', accepted, 'Accepted', '/order/order'],
  ['ar', accepted, 'تم القبول', '/order/order'],
  [
    'en',
    { ...accepted, status: 'placed', step: 'place', audience: 'seller' },
    'A new order is waiting for you',
    '/seller/orders/order',
  ],
  ['en', { ...accepted, step: 'mark-paid' }, 'Your transfer has arrived', '/order/order'],
  [
    'ar',
    { type: 'points', delta: 2, reason: 'purchase', orderId: 'order' },
    'أُضيفت نقطتان إلى رصيدك',
    '/points',
  ],
  [
    'en',
    { type: 'refund', refundId: 'refund', orderId: 'order', status: 'paid' },
    'Your money has been returned',
    '/refunds',
  ],
  [
    'en',
    { type: 'support', threadId: 'thread', fromOperator: true },
    'You have a new reply',
    '/support/thread',
  ],
] as const)(
  'news is notified in %s and opens its subject (%#)',
  async (language, message, body, href) => {
    usePreferences.setState({ language });
    const stop = watchNotifications();
    await watchOrder([{ afterMs: 1_000, message }]);
    await pass(1_000);
    const content = shown.mock.lastCall?.[0].content;
    expect(content?.body).toBe(body);

    const onTap = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
      .lastCall?.[0];
    onTap?.({ notification: { request: { content } } } as Notifications.NotificationResponse);
    expect(router.push).toHaveBeenCalledWith(href);
    stop();
  },
);

test('nobody is notified of what they did themselves', async () => {
  const order = await watchOrder([{ afterMs: 1_000, message: { ...accepted, ownAction: true } }]);
  await pass(1_100);
  expect(order.current?.status).toBe('accepted');
  expect(shown).not.toHaveBeenCalled();
});
