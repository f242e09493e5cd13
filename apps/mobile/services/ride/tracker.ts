import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { rideMessages } from '@/i18n/messages/ride';
import { translator } from '@/i18n/translator';
import { usePreferences } from '@/stores/preferences';
import { useRides, watchRiding } from '@/stores/rides';
import { sharePosition } from './pings';

const task = 'share-ride';

/** Begun with the app in front, this carries on behind it on the "while in use" permission. */
function start(): Promise<void> {
  const t = translator(rideMessages, usePreferences.getState().language);
  return Location.startLocationUpdatesAsync(task, {
    accuracy: Location.Accuracy.High,
    // More often than pings are sent, so that a fresh position is at hand when one falls due.
    timeInterval: 5_000,
    distanceInterval: 0,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: t('sharing'), notificationBody: t('sharingHint') },
  });
}

async function stop(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(task))
    await Location.stopLocationUpdatesAsync(task);
}

// The system may wake the app for this alone, with no screen, so the entry file loads it.
defineTask<{ locations: Location.LocationObject[] } | null>(task, async ({ data }) => {
  if (!useRides.persist.hasHydrated()) await useRides.persist.rehydrate();
  if (useRides.getState().orderIds.length === 0) return stop();
  const latest = data?.locations.at(-1);
  if (latest) await sharePosition({ lat: latest.coords.latitude, lng: latest.coords.longitude });
});

/** If it cannot start, the order screen must stop saying that it is sharing. */
async function startOrGiveUp(): Promise<void> {
  try {
    await start();
  } catch {
    // Android refuses a start from the background, where a running task needs none.
    if (!(await Location.hasStartedLocationUpdatesAsync(task))) useRides.setState({ orderIds: [] });
  }
}

watchRiding((riding) => void (riding ? startOrGiveUp() : stop()));
