import { create } from 'zustand';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

interface Live {
  channelOpen: boolean;
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
}

const pollMs = 15_000;

export const useLive = create<Live>(() => ({ channelOpen: false, permission: null }));

/** A `refetchInterval` for screens that must stay current when news cannot be relied on. */
export function usePollInterval(): number | false {
  const reliable = useLive((live) => live.channelOpen && live.permission !== 'denied');
  return reliable ? false : pollMs;
}
