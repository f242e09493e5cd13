import type { LiveMessage } from '@city-market/core/live';
import type { PushChannel } from './push-channel';

/** One thing the channel does, so long after it was registered. */
export type ScriptStep = { afterMs: number } & ({ message: LiveMessage } | { open: boolean });

/** A local channel that plays a script, for trying the app with no server behind it. */
export function scriptedChannel(script: readonly ScriptStep[], opens = true): PushChannel {
  const messageListeners: Parameters<PushChannel['onMessage']>[0][] = [];
  const statusListeners: Parameters<PushChannel['onStatus']>[0][] = [];
  let timers: ReturnType<typeof setTimeout>[] = [];

  function play(step: ScriptStep): void {
    if ('message' in step) messageListeners.forEach((listener) => listener(step.message));
    else statusListeners.forEach((listener) => listener(step.open));
  }

  return {
    register() {
      play({ afterMs: 0, open: opens });
      timers = script.map((step) => setTimeout(() => play(step), step.afterMs));
      return Promise.resolve(opens ? 'scripted' : null);
    },
    onMessage: (listener) => messageListeners.push(listener),
    onStatus: (listener) => statusListeners.push(listener),
    close: () => timers.forEach(clearTimeout),
  };
}
