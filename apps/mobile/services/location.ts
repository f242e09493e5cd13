import type { Point } from '@city-market/core/distance';
import * as Location from 'expo-location';

function pointOf({ coords }: Location.LocationObject): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}

async function locate(accuracy: Location.Accuracy): Promise<Point | null> {
  // It rejects when the phone's location is switched off, which the caller treats as a denial.
  return Location.getCurrentPositionAsync({ accuracy }).then(pointOf, () => null);
}

/** Asks for permission if need be. Null when it is denied or no position can be had. */
export async function currentPosition(): Promise<Point | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted ? locate(Location.Accuracy.High) : null;
}

/** A rough position, only if permission has been given already. */
export async function knownPosition(): Promise<Point | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? locate(Location.Accuracy.Low) : null;
}
