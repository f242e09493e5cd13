import { useEffect, useState } from 'react';
import { serverNow } from '@/services/server-clock';

/** The server's time, redrawing its component at the given pace. */
export function useServerNow(everyMs = 1000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
