import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeleteAccountScreen } from '@/components/account/delete-account-screen';
import { NewConversationScreen } from '@/components/support/new-conversation-screen';
import { ThreadsScreen } from '@/components/support/threads-screen';
import { renderInApp, settle, shopper } from './support/render';
import { serve } from './support/server';

const deleteButton = () => screen.getByRole('button', { name: 'Delete account' });

test('open orders hold back deleting the account, and say so', async () => {
  serve({ 'GET /me/deletion': { openOrders: 2, openRefunds: 0, wallets: [] } });
  await renderInApp(<DeleteAccountScreen />, { user: shopper });

  expect(screen.getByText('2 orders are still under way')).toBeTruthy();
  expect(deleteButton()).toBeDisabled();
});

test('money in a wallet has to be given up knowingly', async () => {
  const wallets = [{ country: 'EG', balanceMinor: 7500 }];
  serve({ 'GET /me/deletion': { openOrders: 0, openRefunds: 0, wallets } });
  await renderInApp(<DeleteAccountScreen />, { user: shopper });
  expect(screen.getByText(/Your wallet holds 75.00\sEGP/)).toBeTruthy();
  expect(deleteButton()).toBeDisabled();

  fireEvent.press(screen.getByRole('checkbox'));
  expect(deleteButton()).toBeEnabled();
});

test('a message that could not be sent stays in the field', async () => {
  await renderInApp(<NewConversationScreen />, { user: shopper });
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Where is my order?');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await settle();

  expect(screen.getByText(/No connection/)).toBeTruthy();
  expect(screen.getByDisplayValue('Where is my order?')).toBeTruthy();
});

test('a list that failed offline recovers by itself', async () => {
  await renderInApp(<ThreadsScreen />, { user: shopper });
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText(/You are offline/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy();

  serve({ 'GET /support/threads': { items: [], nextCursor: null } });
  act(() => onlineManager.setOnline(true));
  await settle();
  expect(screen.getByText('How can we help?')).toBeTruthy();
  expect(screen.queryByText(/You are offline/)).toBeNull();
});
