import { errors } from '@city-market/core/errors';
import { serviceTypeNames } from '@city-market/core/service-types';
import { groupTicketCode } from '@city-market/core/tickets';
import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { formatter } from '../apps/mobile/i18n/formatter';
import { accountMessages } from '../apps/mobile/i18n/messages/account';
import { bookingMessages } from '../apps/mobile/i18n/messages/bookings';
import { checkoutMessages } from '../apps/mobile/i18n/messages/checkout';
import { commonMessages } from '../apps/mobile/i18n/messages/common';
import { eventMessages } from '../apps/mobile/i18n/messages/events';
import { mapMessages } from '../apps/mobile/i18n/messages/map';
import { orderMessages } from '../apps/mobile/i18n/messages/orders';
import { paymentMessages } from '../apps/mobile/i18n/messages/payment';
import { sellerEventMessages } from '../apps/mobile/i18n/messages/seller-events';
import { sellerServiceMessages } from '../apps/mobile/i18n/messages/seller-services';
import { ticketMessages } from '../apps/mobile/i18n/messages/tickets';
import { translator } from '../apps/mobile/i18n/translator';
import { placeOrder, readOrder, topUp } from '../apps/server/test/support/ordering';
import { makeSeller, signIn } from '../apps/server/test/support/people';
import {
  comingDay,
  freeSlots,
  makeEvent,
  makeService,
  seatLine,
  ticketsOf,
} from '../apps/server/test/support/scheduling';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const radio = (page: Page, name: string) => page.getByRole('radio', { name });

async function scan(qrCode: Locator) {
  const picture = sharp(await qrCode.screenshot())
    .ensureAlpha()
    .raw();
  const { data, info } = await picture.toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('acceptance check 4: of two shoppers booking one slot, one sees "Slot just taken"', async ({
  server,
  language,
  anotherPhone,
}) => {
  const [t, checkout] = [
    translator(bookingMessages, language),
    translator(checkoutMessages, language),
  ];
  const format = formatter(language, 'JO');
  const seller = await makeSeller(server);
  const service = await makeService(seller);
  const date = await comingDay(server);
  const [wanted = '', next = ''] = (await freeSlots(server, service, date)).map((slot) =>
    format.time(slot.start),
  );

  async function reachCheckout() {
    const page = await anotherPhone(await signIn(server));
    await page.goto(`/service/${service.id}`);
    await radio(page, format.day(date, 'UTC')).click();
    await radio(page, wanted).click();
    await button(page, t('book')).click();
    await expect(button(page, checkout('book'))).toBeEnabled();
    return page;
  }
  const placed = (page: Page) =>
    page.getByText(translator(orderMessages, language)('placed_booking'));
  const taken = (page: Page) => page.getByRole('alert').getByText(errors.slot_taken[language]);
  const bookings = async () =>
    (await seller.call('GET /seller/bookings', { query: { date } })).items;

  const [one, other] = [await reachCheckout(), await reachCheckout()];
  await Promise.all([one, other].map((page) => button(page, checkout('book')).click()));
  for (const page of [one, other]) await expect(placed(page).or(taken(page))).toBeVisible();
  const [winner, loser] = (await placed(one).isVisible()) ? [one, other] : [other, one];
  await expect(placed(winner)).toBeVisible();
  await expect(taken(loser)).toBeVisible();
  expect(await bookings()).toHaveLength(1);

  await expect(radio(loser, next)).toBeVisible();
  await expect(radio(loser, wanted)).toBeHidden();
  await radio(loser, next).click();
  await button(loser, checkout('book')).click();
  await expect(placed(loser)).toBeVisible();
  expect((await bookings()).map((order) => format.time(order.startsAt ?? ''))).toEqual([
    wanted,
    next,
  ]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 11: a ticket never viewed shows its QR code offline', async ({
    server,
    language,
    anotherPhone,
  }) => {
    const [t, common] = [
      translator(ticketMessages, language),
      translator(commonMessages, language),
    ];
    const event = await makeEvent(await makeSeller(server));
    const shopper = await signIn(server);
    await topUp(shopper, 50_000);
    const page = await anotherPhone(shopper);
    await page.goto(`/event/${event.id}`);
    await button(page, common('increase', { label: 'Stalls' })).click();
    await button(page, common('increase', { label: 'Stalls' })).click();
    await button(page, translator(eventMessages, language)('getTickets')).click();
    await radio(page, translator(paymentMessages, language)('method_wallet')).click();
    await button(page, translator(checkoutMessages, language)('place')).click();
    await page.waitForFunction(() => localStorage.getItem('personal:tickets')?.includes('Stalls'));
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    const codes = (await shopper.call('GET /tickets')).items.map((ticket) => ticket.code);
    expect(codes).toHaveLength(2);

    await page.context().setOffline(true);
    await page.goto('/');
    await page.getByRole('tab', { name: common('tabAccount') }).click();
    await button(page, translator(accountMessages, language)('tickets')).click();
    await page.getByRole('button', { name: event.title }).click();
    await page.waitForURL(/\/ticket\//);
    await page.reload();

    const qrCode = (number: number) => page.getByRole('img', { name: t('qrCode', { number }) });
    expect([await scan(qrCode(1)), await scan(qrCode(2))].sort()).toEqual(codes.sort());
    const kept = await page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
    });
    expect(kept.filter((url) => url.includes('/api/'))).toEqual([]);
  });
});

test('a seller lists a service whose slots follow its hours and days off', async ({
  server,
  language,
  anotherPhone,
}) => {
  const [t, common] = [
    translator(sellerServiceMessages, language),
    translator(commonMessages, language),
  ];
  const seller = await makeSeller(server);
  const dayOff = await comingDay(server);
  const day = formatter(language, 'JO').weekdayName(6);
  const page = await anotherPhone(seller);
  await page.goto('/seller/services/new');
  await field(page, t('title')).fill('Night wash');
  await page.getByRole('button', { name: `${t('type')}:` }).click();
  await radio(page, serviceTypeNames.car_wash[language]).click();
  await field(page, t('price')).fill('٧٫٥');
  await field(page, t('duration')).fill('٦٠٠');
  await button(page, common('save')).click();
  await expect(page.getByText(t('noSlotFits'))).toBeVisible();

  await field(page, t('duration')).fill('90');
  await field(page, t('opensOn', { day })).fill('22:00');
  await field(page, t('closesOn', { day })).fill('01:00');
  await expect(page.getByText(t('nextDay'))).toBeVisible();
  await button(page, t('copyHours')).click();
  await field(page, t('dayOff')).fill(dayOff);
  await button(page, common('save')).click();

  await expect(page.getByRole('button', { name: 'Night wash' })).toBeVisible();
  expect((await seller.call('GET /seller/services')).items).toMatchObject([
    {
      type: 'car_wash',
      priceMinor: 7_500,
      durationMin: 90,
      closedDates: [dayOff],
      hours: { sat: ['22:00', '01:00'], thu: ['22:00', '01:00'] },
    },
  ]);
});

test('an organiser lists an event, checks a ticket in once, then cancels', async ({
  server,
  language,
  anotherPhone,
}) => {
  const [t, common] = [
    translator(sellerEventMessages, language),
    translator(commonMessages, language),
  ];
  const [seller, shopper] = [await makeSeller(server), await signIn(server)];
  const date = await comingDay(server);
  const page = await anotherPhone(seller);
  await page.goto('/seller/events/new');
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 31.95, longitude: 35.94 });
  await field(page, t('title')).fill('Poetry night');
  await field(page, t('date')).fill(date);
  await field(page, t('time')).fill('20:30');
  await field(page, t('venue')).fill('Odeon');
  await button(page, translator(mapMessages, language)('useMyLocation')).click();
  await expect(page.getByText('31.95000')).toBeVisible();
  await field(page, t('typeName', { number: 1 })).fill('Stalls');
  await field(page, t('price')).fill('5');
  await field(page, t('quantity')).fill('40');
  await button(page, common('save')).click();
  await expect(page.getByText(t('soldOf', { sold: 0, quantity: 40 }))).toBeVisible();

  const [event] = (await seller.call('GET /seller/events')).items;
  if (!event) throw new Error('The event was not saved');
  expect(event).toMatchObject({ startsAt: `${date}T17:30:00.000Z`, lat: 31.95, lng: 35.94 });
  const order = await placeOrder(shopper, [seatLine(event)], { paymentMethod: 'card' });
  const [ticket] = await ticketsOf(shopper, order);
  await button(page, t('checkIn')).click();
  for (const verdict of [t('admitted'), errors.ticket_used[language]]) {
    await field(page, t('code')).fill(groupTicketCode(ticket?.code ?? '').toLowerCase());
    await button(page, t('check')).click();
    await expect(page.getByRole('alert').getByText(verdict)).toBeVisible();
  }
  await expect(page.getByText(t('checkedIn', { checkedIn: 1, issued: 1 }))).toBeVisible();

  await page.goto(`/seller/events/${event.id}`);
  await button(page, t('cancelEvent')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('cancelEvent') })
    .click();
  await expect(button(page, t('deleteEvent'))).toBeVisible();
  expect(await readOrder(shopper, order)).toMatchObject({
    status: 'cancelled',
    refundedMinor: 5_000,
  });
});
