import type { IncomingHttpHeaders } from 'node:http';
import type { CountryCode } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';

export interface PageRequest {
  paymentId: string;
  checkoutId: string;
  amountMinor: number;
  country: CountryCode;
  language: Language;
  description: string;
  /** How long the page should stay payable, where the provider can be told. */
  minutes: number;
  returnUrl: string;
  callbackUrl: string;
}

export interface HostedPage {
  /** The provider's own name for the payment. */
  reference: string;
  url: string;
}

export type PaymentReport =
  /** `open` has not been tried, and `processing` is with the bank. Neither is final. */
  | { status: 'open' | 'processing' | 'failed' }
  /** `amountMinor` is null when the provider's figure is no amount of the country's currency. */
  | { status: 'paid'; amountMinor: number | null; currency: string };

export interface RefundOrder {
  /** The same on every attempt, so that the provider can be asked about all of them. */
  id: string;
  paymentReference: string;
  amountMinor: number;
}

export type RefundReport = { status: 'paid' | 'pending' } | { status: 'declined'; reason: string };

export interface CardRefunds {
  send(refund: RefundOrder): Promise<RefundReport>;
  /** Whether any attempt at this refund was paid, or still may be. */
  find(refund: RefundOrder): Promise<'paid' | 'pending' | 'none'>;
}

/** A country's card provider. A call that rejects means that its outcome is unknown. */
export interface CardProvider {
  name: string;
  createPage(request: PageRequest): Promise<HostedPage>;
  lookUp(reference: string): Promise<PaymentReport>;
  /** Whether the provider signed these exact bytes. */
  signed(body: Buffer, headers: IncomingHttpHeaders): boolean;
  /** Stops a page from being paid, where the provider can. */
  closePage?(reference: string): Promise<void>;
  refunds?: CardRefunds;
}
