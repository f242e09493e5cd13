import type { BasketPreview } from '@city-market/core/api/checkout';
import type { CheckoutState } from '@city-market/core/api/payments';
import { formatMoney } from '@city-market/core/money';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ItemLine } from '@/components/orders/item-line';
import { MethodList } from '@/components/payment/method-list';
import { PointsTrack } from '@/components/points/points-track';
import { paymentMessages } from '@/i18n/messages/payment';
import { pointsSpendingMessages } from '@/i18n/messages/points-spending';
import { translator } from '@/i18n/translator';
import { ApiFailure } from '@/services/api-failure';
import { putCartLine } from '@/stores/cart';
import { anOrder } from './support/orders';
import { openApp, settle, shopper } from './support/render';
import { bodiesSentTo, request, serve } from './support/server';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  Marker: 'Marker',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

const order = anOrder();
const native = (type: string) => screen.UNSAFE_root.findAll((node) => node.type === type);

function previewWith(pointsBalance: number): BasketPreview {
  const line = {
    refId: 'kettle',
    title: 'Kettle',
    photo: null,
    unitPriceMinor: 10_000,
    qty: 1,
    stock: 5,
  };
  const seller = { ...order.seller, deliveryRadiusKm: null, deliveryMinutes: 45 };
  const terms = { deliveryFeeMinor: 2_000, freeDeliveryFromMinor: null, acceptsTransfer: false };
  return {
    country: 'JO',
    kind: 'goods',
    groups: [{ seller, obstacle: null, lines: [line], subtotalMinor: 10_000, ...terms }],
    gone: [],
    needsAddress: true,
    pointsBalance,
    walletBalanceMinor: 0,
    cardOffered: true,
  };
}

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

function slideTo(points: number) {
  act(() => screen.UNSAFE_getByType(PointsTrack).props.onChange(points));
}

async function openCheckout() {
  const seller = { sellerId: order.sellerId, sellerName: order.sellerName };
  putCartLine({
    productId: 'kettle',
    qty: 2,
    title: 'Kettle',
    photo: null,
    priceMinor: 10_000,
    ...seller,
  });
  serve({
    'POST /orders/preview': previewWith(5_000),
    'GET /addresses': { items: [{ ...order.address, id: 'home', country: 'JO' }] },
  });
  await openApp('/checkout', { user: shopper });
}

test('the slider changes the total with no request, and redraws neither items nor methods', async () => {
  await openCheckout();
  const drawn = () =>
    [ItemLine, MethodList].map((part) => screen.UNSAFE_getByType(part as never).props);
  const before = drawn();
  request.mockClear();
  slideTo(1_000);
  await settle();
  expect(screen.getAllByText(formatMoney(12_000, 'JO', 'en'))).not.toHaveLength(0);
  expect(request).not.toHaveBeenCalled();
  drawn().forEach((props, index) => expect(props).toBe(before[index]));
});

test('points spent on another device lower the choice, and keep the note', async () => {
  await openCheckout();
  slideTo(1_000);
  fireEvent.changeText(screen.getByLabelText('Note for the seller'), 'Ring twice');
  serve({
    'POST /orders/preview': previewWith(300),
    'POST /orders': new ApiFailure('refused', 409, { code: 'points_unavailable' }),
  });
  await press('Place order');
  expect(screen.getByText(translator(pointsSpendingMessages, 'en')('balanceChanged'))).toBeTruthy();
  await press('Place order');
  expect(bodiesSentTo('POST /orders')).toMatchObject([
    { points: 1_000, expectedTotalMinor: 12_000 },
    { points: 300, expectedTotalMinor: 19_000, note: 'Ring twice' },
  ]);
});

test('a card is paid in the web view, and the server has the last word on it', async () => {
  const paymentUrl = 'https://cards.example/page';
  const orders = [anOrder({ status: 'pending_payment', paymentMethod: 'card' })];
  const open: CheckoutState = {
    checkoutId: 'checkout',
    purpose: 'orders',
    status: 'open',
    amountMinor: 22_000,
    country: 'JO',
    currency: 'JOD',
    expiresAt: new Date(Date.now() + 900_000).toISOString(),
    paymentUrl,
    otherMethods: [],
    orders,
  };
  await openCheckout();
  serve({
    'POST /orders': { checkoutId: 'checkout', orders, paymentUrl },
    'GET /checkouts/:id': open,
    'POST /checkouts/:id/confirm': () => {
      serve({ 'GET /checkouts/:id': { ...open, status: 'failed' } });
      return { ...open, status: 'failed' };
    },
  });
  fireEvent.press(screen.getByRole('radio', { name: /Card/ }));
  await press('Continue to payment');
  const page = native('WebView')[0]?.props;
  expect(page?.source).toEqual({ uri: paymentUrl });
  expect(page?.onShouldStartLoadWithRequest({ url: 'https://bank.example/3ds' })).toBe(true);

  const url = 'https://market.example/payment?checkout=checkout&result=settled';
  act(() => void page?.onShouldStartLoadWithRequest({ url }));
  await settle();
  expect(native('WebView')).toHaveLength(0);
  expect(screen.getByText(translator(paymentMessages, 'en')('title_failed'))).toBeTruthy();
});

test('when tiles and then the map fail, the coordinates and the ETA stay as text', async () => {
  const courier = { lat: 31.98, lng: 35.92, at: new Date().toISOString() };
  serve({
    'GET /settings': { mapboxToken: 'pk.test' },
    'GET /orders/:id': anOrder({ status: 'out_for_delivery', courier }),
  });
  await openApp('/order/order', { user: shopper });
  const map = () => native('Map')[0]?.props;
  expect(map()?.mapStyle).toContain('@2x?access_token=pk.test');
  expect(screen.getByText('© Mapbox')).toBeTruthy();

  act(() => map()?.onDidFailLoadingMap());
  expect(map()?.mapStyle).not.toContain('http');
  act(() => map()?.onDidFailLoadingMap());
  expect(map()).toBeUndefined();
  expect(screen.getByText('31.98000, 35.92000')).toBeTruthy();
  expect(screen.getByText(/^Arrives in 9 min/)).toBeTruthy();
});
