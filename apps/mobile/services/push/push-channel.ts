import type { LiveMessage } from '@city-market/core/live';

/** How news from the server reaches the app. */
export interface PushChannel {
  /** Opens the channel. Resolves to the device's name on it, or null if it could not open. */
  register(): Promise<string | null>;
  onMessage(listener: (message: LiveMessage) => void): void;
  /** Hears each time the channel opens or drops. */
  onStatus(listener: (open: boolean) => void): void;
  close(): void;
}
