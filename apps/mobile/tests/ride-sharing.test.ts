import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { request } from '@/services/api';
import { ApiFailure } from '@/services/api-failure';
import '@/services/ride/tracker';
import { erasePersonalStores } from '@/stores/personal';
import { startRide, useRides } from '@/stores/rides';

jest.mock('@/services/api', () => ({ request: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const [[, runTask] = []] = jest.mocked(defineTask).mock.calls;
const location = jest.mocked(Location);
const send = jest.mocked(request);

async function positionArrives(second: number, latitude = 31.9) {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000 + second * 1000);
  const data = { locations: [{ coords: { latitude, longitude: 35.9 } }] };
  await runTask?.({ data, error: null, executionInfo: { eventId: '1', taskName: 'share-ride' } });
}

const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(async () => {
  await erasePersonalStores();
  await settle();
  jest.clearAllMocks();
  send.mockResolvedValue({ eta: null });
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
});

it('sends each order on board a position at most every 15 seconds', async () => {
  startRide('first');
  startRide('second');
  for (const second of [0, 5, 10, 14, 15, 20]) await positionArrives(second, second);

  expect(location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(send.mock.calls.map(([, options]) => options)).toMatchObject([
    { body: { orderId: 'first', lat: 0 } },
    { body: { orderId: 'second', lat: 0 } },
    { body: { orderId: 'first', lat: 15 } },
    { body: { orderId: 'second', lat: 15 } },
  ]);
});

it('rides through a lost connection, and stops once the order has ended', async () => {
  startRide('order');
  send.mockRejectedValueOnce(new ApiFailure('offline'));
  await positionArrives(0);
  expect(useRides.getState().orderIds).toEqual(['order']);

  send.mockRejectedValueOnce(new ApiFailure('refused', 409, { code: 'invalid_transition' }));
  await positionArrives(15);
  await settle();
  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('stops at sign-out', async () => {
  startRide('order');
  await erasePersonalStores();
  await settle();
  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('does not claim to share when the phone refuses to start', async () => {
  location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Location is off'));
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  startRide('order');
  await settle();
  expect(useRides.getState().orderIds).toEqual([]);
});
