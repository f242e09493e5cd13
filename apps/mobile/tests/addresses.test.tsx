import { cities } from '@city-market/core/cities';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AddressForm } from '@/components/addresses/address-form';
import { addressMessages } from '@/i18n/messages/addresses';
import { mapMessages } from '@/i18n/messages/map';
import { translator } from '@/i18n/translator';

import { renderInApp } from './support/render';
import { bodiesSentTo, serve } from './support/server';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 31.96, longitude: 35.91 } })),
}));

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

function answerPermission(granted: boolean) {
  const answer = { granted } as Location.LocationPermissionResponse;
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(answer);
}

beforeEach(() => {
  jest.clearAllMocks();
  serve({ 'GET /geo/reverse': { line: 'Near Jabal Amman', city: 'Amman' } });
});

describe.each(['en', 'ar'] as const)('in %s', (language) => {
  const t = translator(addressMessages, language);
  const map = translator(mapMessages, language);
  const typed = { label: t('home'), line: '7 Cedar Street', city: 'Amman', phone: '0790123456' };

  async function expectSaved(body: object) {
    fireEvent.changeText(screen.getByLabelText(t('phone')), typed.phone);
    press(t('save'));
    await waitFor(() => expect(bodiesSentTo('POST /addresses')).toEqual([body]));
  }

  test('with location denied, the address is typed and saved with no pin', async () => {
    answerPermission(false);
    await renderInApp(<AddressForm />, { language });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    press(map('useMyLocation'));
    await screen.findByText(map('locationDenied'));

    press(new RegExp(`^${t('city')}:`));
    fireEvent.press(screen.getByRole('radio', { name: cities.JO[0].name[language] }));
    fireEvent.changeText(screen.getByLabelText(t('line')), typed.line);
    await expectSaved(typed);
  });

  test('a pin fills in the city, and leaves a typed street alone', async () => {
    answerPermission(true);
    await renderInApp(<AddressForm />, { language });
    fireEvent.changeText(screen.getByLabelText(t('line')), typed.line);
    press(map('useMyLocation'));
    await screen.findByRole('button', { name: `${t('city')}: ${cities.JO[0].name[language]}` });
    await expectSaved({ ...typed, lat: 31.96, lng: 35.91 });
  });
});
