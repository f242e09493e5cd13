/** The Socket.IO path, and the one event the server sends over it. */
export const livePath = '/api/live';
export const liveEvent = 'news';

/** What the server tells a signed-in user as it happens. The app refetches the subject. */
export type LiveMessage =
  | {
      type: 'order';
      orderId: string;
      reference: string;
      kind: string;
      status: string;
      /** What happened, since some steps leave the status as it was. */
      step: string;
      audience: 'shopper' | 'seller';
      /** The recipient caused the change, so it needs no notification. */
      ownAction: boolean;
    }
  | { type: 'courier'; orderId: string; lat: number; lng: number; at: string }
  | { type: 'points'; delta: number; reason: string; orderId: string | null }
  | { type: 'wallet' }
  | { type: 'refund'; refundId: string; orderId: string; status: string }
  | { type: 'support'; threadId: string; fromOperator: boolean }
  | { type: 'seller'; sellerId: string; status: string };
