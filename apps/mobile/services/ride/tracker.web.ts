import { watchRiding } from '@/stores/rides';
import { isPingDue, sharePosition } from './pings';

const checkEveryMs = 2_000;
let timer: ReturnType<typeof setInterval> | undefined;

function shareIfDue(): void {
  if (!isPingDue()) return;
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => void sharePosition({ lat: coords.latitude, lng: coords.longitude }),
    null,
    { enableHighAccuracy: true, timeout: 10_000 },
  );
}

// A browser has no background task, so this runs only while the page is open.
watchRiding((riding) => {
  clearInterval(timer);
  if (riding) timer = setInterval(shareIfDue, checkEveryMs);
});
