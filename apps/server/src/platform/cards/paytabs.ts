import { countries, minorPerUnit } from '@city-market/core/countries';
import { z } from 'zod';
import type { CardProvider, CardRefunds, PaymentReport } from '../card-provider';
import { bodyOf, callProvider, signedWith, type Answer } from './wire';

const regions = {
  JO: 'https://secure-jordan.paytabs.com',
  EG: 'https://secure-egypt.paytabs.com',
};

interface PayTabsSettings {
  country: keyof typeof regions;
  profileId: number | string;
  serverKey: string;
  baseUrl?: string;
  timeoutMs?: number;
}

const page = z.object({ tran_ref: z.string(), redirect_url: z.url({ protocol: /^https?$/ }) });

const transaction = z.object({
  cart_amount: z.coerce.string(),
  cart_currency: z.string(),
  payment_result: z
    .object({ response_status: z.string(), response_message: z.string().default('') })
    .nullish(),
});
type Transaction = z.output<typeof transaction>;

const failure = z.object({ code: z.number(), message: z.string() });
const duplicateRequest = 4;

/** Declined, error, voided, expired and cancelled. */
const finalFailures = ['D', 'E', 'V', 'X', 'C'];

/** Only A is money. A hold, a pending result and any letter that is new to us may yet become so. */
function statusOf({ payment_result: result }: Transaction): PaymentReport['status'] {
  if (!result) return 'open';
  if (result.response_status === 'A') return 'paid';
  return finalFailures.includes(result.response_status) ? 'failed' : 'processing';
}

/** Reads a decimal such as "12.50" without going through a float. */
function toMinor(decimal: string, digits: number): number | null {
  const [, whole, fraction = ''] = /^(\d+)(?:\.(\d*?)0*)?$/.exec(decimal) ?? [];
  if (whole === undefined || fraction.length > digits) return null;
  return Number(whole + fraction.padEnd(digits, '0'));
}

/** The error of a request that PayTabs understood and turned down, as opposed to a bad key. */
function refusalIn({ status, body }: Answer): z.output<typeof failure> | undefined {
  return status === 400 || status === 404 ? failure.safeParse(body).data : undefined;
}

export function payTabs(settings: PayTabsSettings): CardProvider {
  const { country, serverKey, baseUrl = regions[country], timeoutMs } = settings;
  const { currency, minorDigits } = countries[country];
  const endpoint = { baseUrl, authorization: serverKey, timeoutMs };
  const post = (path: string, body: object): Promise<Answer> =>
    callProvider(endpoint, 'POST', path, { profile_id: Number(settings.profileId), ...body });
  const cart = (id: string, amountMinor: number, description: string): object => ({
    tran_class: 'ecom',
    cart_id: id,
    cart_description: description,
    cart_currency: currency,
    cart_amount: amountMinor / minorPerUnit(country),
  });

  const refunds: CardRefunds = {
    async send({ id, paymentReference, amountMinor }) {
      const answer = await post('/payment/request', {
        ...cart(id, amountMinor, 'City Market refund'),
        tran_type: 'refund',
        tran_ref: paymentReference,
      });
      const error = failure.safeParse(answer.body).data;
      if (error?.code === duplicateRequest) return { status: 'pending' };
      if (error) return { status: 'declined', reason: error.message };

      const made = transaction.parse(bodyOf(answer));
      const status = statusOf(made);
      if (status !== 'failed') return { status: status === 'paid' ? 'paid' : 'pending' };
      return { status: 'declined', reason: made.payment_result?.response_message || 'Declined' };
    },

    async find({ id }) {
      const answer = await post('/payment/query', { cart_id: id });
      // Any other refusal leaves the outcome unknown, which is the safe side for a refund.
      if (/no entries found/i.test(refusalIn(answer)?.message ?? '')) return 'none';
      const statuses = transaction.array().parse(bodyOf(answer)).map(statusOf);
      if (statuses.includes('paid')) return 'paid';
      return statuses.every((status) => status === 'failed') ? 'none' : 'pending';
    },
  };

  return {
    name: 'paytabs',

    async createPage(request) {
      const answer = await post('/payment/request', {
        ...cart(request.paymentId, request.amountMinor, request.description),
        tran_type: 'sale',
        paypage_lang: request.language,
        paypage_ttl: request.minutes,
        hide_shipping: true,
        return: request.returnUrl,
        callback: request.callbackUrl,
      });
      const made = page.parse(bodyOf(answer));
      return { reference: made.tran_ref, url: made.redirect_url };
    },

    async lookUp(reference) {
      const answer = await post('/payment/query', { tran_ref: reference });
      // A page that nobody has tried to pay may have no transaction to show yet.
      if (refusalIn(answer)) return { status: 'open' };
      const sale = transaction.parse(bodyOf(answer));
      const status = statusOf(sale);
      if (status !== 'paid') return { status };
      const amountMinor = toMinor(sale.cart_amount, minorDigits);
      return { status, amountMinor, currency: sale.cart_currency };
    },

    signed: (body, headers) => signedWith(serverKey, body, headers.signature),
    refunds,
  };
}
