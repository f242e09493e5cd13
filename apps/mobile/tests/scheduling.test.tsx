import type { Ticket } from '@city-market/core/api/events';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { MomentField } from '@/components/calendar/moment-field';
import { Scanner } from '@/components/check-in/scanner';
import { queryClient } from '@/services/query-client';
import { forgetSession } from '@/services/session';
import { setSessionToken } from '@/stores/session';
import { useSavedTickets } from '@/stores/tickets';
import { openApp, renderInApp, settle, shopper } from './support/render';
import { serve } from './support/server';

let mockPermission = { granted: true, canAskAgain: true };
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [mockPermission, jest.fn(), jest.fn()],
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const hostOf = (name: string) => screen.UNSAFE_root.findByType(name as never);

describe('the scanner', () => {
  it('reports one code however many frames show it', async () => {
    const onCode = jest.fn();
    await renderInApp(<Scanner paused={false} onCode={onCode} />);
    fireEvent(hostOf('CameraView'), 'barcodeScanned', { data: 'FIRST' });
    fireEvent(hostOf('CameraView'), 'barcodeScanned', { data: 'FIRST' });
    expect(onCode.mock.calls).toEqual([['FIRST']]);
  });

  it('points to Settings and to typing once the camera is denied for good', async () => {
    mockPermission = { granted: false, canAskAgain: false };
    await renderInApp(<Scanner paused={false} onCode={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
    expect(screen.getByText(/type each code/)).toBeTruthy();
  });
});

it("takes a time from the platform's picker, whatever the phone's zone", async () => {
  const onChange = jest.fn();
  await renderInApp(<MomentField mode="time" label="Opens" value="09:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /Opens: 9:00/ }));
  const picked = new Date('2027-04-30T00:30Z');
  if (Platform.OS === 'android') {
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0] ?? [];
    act(() => options?.onValueChange?.({} as never, picked));
  } else {
    fireEvent(hostOf('DateTimePicker'), 'valueChange', {}, picked);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  expect(onChange.mock.calls).toEqual([['00:30']]);
});

describe('saved tickets', () => {
  const ticket = (code: string): Ticket => ({
    id: code,
    orderId: 'order',
    ticketTypeId: 'type',
    typeName: 'Standard',
    code,
    issuedAt: '2027-01-01T10:00:00.000Z',
    usedAt: null,
    eventId: 'event',
    event: {
      title: 'Oud night',
      venue: 'Citadel',
      startsAt: '2027-02-01T17:00:00.000Z',
      country: 'JO',
    },
  });

  beforeEach(() => void useSavedTickets.setState({ tickets: [] }));

  it('outlive the cache and the session, until signing out', async () => {
    serve({
      'GET /tickets': ({ query = {} }) =>
        'cursor' in query && query.cursor
          ? { items: [ticket('CCCC2222DDDD')], nextCursor: null }
          : { items: [ticket('AAAA1111BBBB')], nextCursor: 'more' },
    });
    await openApp('/account', { user: shopper });
    await act(() => setSessionToken(null, true));
    await settle();
    queryClient.clear();

    act(() => router.push('/ticket/order'));
    await settle();
    expect(screen.getAllByLabelText(/QR code of ticket/)).toHaveLength(2);
    await act(forgetSession);
    expect(screen.queryByLabelText(/QR code of ticket/)).toBeNull();
  });

  it('do not come back with an answer that arrives after signing out', async () => {
    const answer = jest.fn();
    serve({ 'GET /tickets': () => new Promise((resolve) => answer.mockImplementation(resolve)) });
    await openApp('/tickets', { user: shopper });
    expect(answer.getMockImplementation()).toBeDefined();
    await act(forgetSession);
    answer({ items: [ticket('AAAA1111BBBB')], nextCursor: null });
    await settle();
    expect(useSavedTickets.getState().tickets).toEqual([]);
  });
});
