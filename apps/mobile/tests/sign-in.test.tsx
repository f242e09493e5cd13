import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ApiFailure } from '@/services/api-failure';
import { setSessionToken } from '@/stores/session';
import { openApp, settle, shopper } from './support/render';
import { bodiesSentTo, serve } from './support/server';

const settings = {
  mode: 'live',
  signInChannels: ['phone', 'email'],
  cardCountries: [],
  mapboxToken: null,
};

beforeEach(() => {
  serve({
    'GET /settings': settings,
    'POST /auth/code': {},
    'POST /auth/verify': { token: 'fresh', user: shopper },
    'GET /me': shopper,
  });
});

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function signInWithCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0790123456');
  await press('Send code');
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
  await settle();
}

test('a first visit is welcomed, and may go on as a guest', async () => {
  const app = await openApp('/', { welcomed: false });
  expect(app.getPathname()).toBe('/welcome');

  await press('Start shopping');
  expect(app.getPathname()).toBe('/');
}, 120_000);

test('a private link passes through sign-in, with the code in Arabic digits', async () => {
  const app = await openApp('/support?orderId=abc');
  expect(app.getPathname()).toBe('/sign-in');

  await signInWithCode('١٢٣ ٤٥٦');
  expect(bodiesSentTo('POST /auth/verify')).toEqual([
    { phone: '0790123456', country: 'JO', lang: 'en', code: '123456' },
  ]);
  expect(app.getPathnameWithParams()).toBe('/support?orderId=abc');
});

test('a link cannot send anyone out of the app after sign-in', async () => {
  const app = await openApp('/sign-in?next=//example.invalid');
  await signInWithCode('123456');
  expect(app.getPathname()).toBe('/');
});

test('only the channels that the server has are offered', async () => {
  serve({ 'GET /settings': { ...settings, signInChannels: ['email'] } });
  await openApp('/sign-in');

  expect(screen.getByLabelText('Email address')).toBeTruthy();
  expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
});

test('a number that the server refuses stays, with the reason, until it is edited', async () => {
  const fields = { phone: 'Enter a mobile number' };
  serve({ 'POST /auth/code': new ApiFailure('refused', 400, { code: 'invalid_input', fields }) });
  await openApp('/sign-in');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '064600000');
  await press('Send code');
  expect(screen.getByText(fields.phone)).toBeTruthy();

  fireEvent.changeText(screen.getByDisplayValue('064600000'), '0790123456');
  await settle();
  expect(screen.queryByText(fields.phone)).toBeNull();
});

test('a new code can be asked for after a minute', async () => {
  await openApp('/sign-in');
  await signInWithCode('');
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(61_000));
  await press('Send a new code');
  expect(bodiesSentTo('POST /auth/code')).toHaveLength(2);
});

test('an expired session opens sign-in and comes back', async () => {
  const app = await openApp('/account', { user: shopper });
  await act(() => setSessionToken(null, true));
  await settle();
  expect(screen.getByText(/Your session has ended/)).toBeTruthy();

  await signInWithCode('123456');
  expect(app.getPathname()).toBe('/account');
});

test("a shopper is kept from the operator's screens", async () => {
  await openApp('/operator/support', { user: shopper });
  expect(screen.getByText('This page is for our staff')).toBeTruthy();
});

test('leaving a form with typed text asks first', async () => {
  const app = await openApp('/account', { user: shopper });
  act(() => router.push('/profile'));
  await settle();
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Layla Haddad');
  await settle();

  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Layla Haddad')).toBeTruthy();

  await press('Back');
  await press('Leave');
  expect(app.getPathname()).toBe('/account');
});
