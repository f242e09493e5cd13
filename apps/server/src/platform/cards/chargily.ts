import { minorPerUnit } from '@city-market/core/countries';
import { z } from 'zod';
import type { CardProvider, PaymentReport } from '../card-provider';
import { bodyOf, callProvider, signedWith } from './wire';

const liveUrl = 'https://pay.chargily.net/api/v2';

interface ChargilySettings {
  secretKey: string;
  /** Test keys need `https://pay.chargily.net/test/api/v2`. */
  baseUrl?: string;
  timeoutMs?: number;
}

const page = z.object({ id: z.string(), checkout_url: z.url({ protocol: /^https?$/ }) });
const checkout = z.object({ status: z.string(), amount: z.number(), currency: z.string() });

/** Chargily counts in whole dinars. */
const dinar = minorPerUnit('DZ');

function reportOf({ status, amount, currency }: z.output<typeof checkout>): PaymentReport {
  switch (status) {
    case 'paid':
      return { status, amountMinor: amount * dinar, currency: currency.toUpperCase() };
    case 'pending':
      return { status: 'open' };
    case 'failed':
    case 'canceled':
    case 'expired':
      return { status: 'failed' };
    default:
      // `processing`, or a status that is new to us and so may yet become money.
      return { status: 'processing' };
  }
}

/** It has no refund call, so Algeria's card refunds go to the wallet. */
export function chargily({
  secretKey,
  baseUrl = liveUrl,
  timeoutMs,
}: ChargilySettings): CardProvider {
  const endpoint = { baseUrl, authorization: `Bearer ${secretKey}`, timeoutMs };
  const pathOf = (reference: string): string => `/checkouts/${encodeURIComponent(reference)}`;
  return {
    name: 'chargily',

    async createPage(request) {
      const answer = await callProvider(endpoint, 'POST', '/checkouts', {
        amount: request.amountMinor / dinar,
        currency: 'dzd',
        description: request.description,
        locale: request.language,
        success_url: request.returnUrl,
        failure_url: request.returnUrl,
        webhook_endpoint: request.callbackUrl,
        // The shopper pays the total that the app showed, and no fee on top.
        chargily_pay_fees_allocation: 'merchant',
        metadata: { payment_id: request.paymentId },
      });
      const made = page.parse(bodyOf(answer));
      return { reference: made.id, url: made.checkout_url };
    },

    async lookUp(reference) {
      return reportOf(
        checkout.parse(bodyOf(await callProvider(endpoint, 'GET', pathOf(reference)))),
      );
    },

    async closePage(reference) {
      const answer = await callProvider(endpoint, 'POST', `${pathOf(reference)}/expire`);
      // 400 is "expired already" and 403 "no longer pending". The next look-up says which way.
      if (answer.status !== 400 && answer.status !== 403) bodyOf(answer);
    },

    signed: (body, headers) => signedWith(secretKey, body, headers.signature),
  };
}
