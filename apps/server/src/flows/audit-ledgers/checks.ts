import { countryCodes, minorPerUnit } from '@city-market/core/countries';
import { pointsRules } from '@city-market/core/points';
import { sql, type SQL } from 'drizzle-orm';

/**
 * One pass over some rows. Each figure is a pair of expressions that must be equal: what the books
 * record, and what it should be. A missing side counts as 0.
 */
export interface Check {
  from: SQL;
  subject: SQL;
  figures: Record<string, { found: SQL; expected: SQL }>;
}

const holder = sql`'user ' || user_id || ' in ' || country`;
const inLine = sql`(partition by user_id, country order by position)`;

const pointsBalances: Check = {
  from: sql`points_balances held full join (
    select user_id, country, count(*) as entries,
      sum(delta) filter (where effect in ('earn', 'reverse')) as earned,
      -sum(delta) filter (where effect in ('spend', 'return')) as spent
    from points_entries group by user_id, country
  ) ledger using (user_id, country)`,
  subject: holder,
  figures: {
    'points balance, earned': { found: sql`held.earned`, expected: sql`ledger.earned` },
    'points balance, spent': { found: sql`held.spent`, expected: sql`ledger.spent` },
    'points entry count': { found: sql`held.entry_count`, expected: sql`ledger.entries` },
  },
};

const walletBalances: Check = {
  from: sql`wallet_balances held full join (
    select user_id, country, count(*) as entries, sum(delta_minor) as total
    from wallet_entries group by user_id, country
  ) ledger using (user_id, country)`,
  subject: holder,
  figures: {
    'wallet balance': { found: sql`held.balance_minor`, expected: sql`ledger.total` },
    'wallet entry count': { found: sql`held.entry_count`, expected: sql`ledger.entries` },
  },
};

const pointsEntries: Check = {
  from: sql`(select *, sum(delta) over ${inLine} as running from points_entries) entry
    join orders on orders.id = entry.order_id`,
  subject: sql`'points entry ' || entry.id`,
  figures: {
    'points balance after an entry': { found: sql`balance_after`, expected: sql`running` },
    'points entry held by its order’s shopper': {
      found: sql`((entry.user_id, entry.country) = (shopper_id, orders.country))::int`,
      expected: sql`1`,
    },
  },
};

const walletEntries: Check = {
  from: sql`(select *, sum(delta_minor) over ${inLine} as running from wallet_entries) entry
    left join orders on orders.id = entry.order_id
    left join card_payments card on card.id = entry.source_id and card.status = 'paid'
    left join checkouts on checkouts.id = card.checkout_id`,
  subject: sql`'wallet entry ' || entry.id`,
  figures: {
    'wallet balance after an entry': { found: sql`balance_after_minor`, expected: sql`running` },
    'wallet entry held by whoever paid': {
      found: sql`((entry.user_id, entry.country) = (
        coalesce(orders.shopper_id, checkouts.shopper_id), coalesce(orders.country, checkouts.country)
      ))::int`,
      expected: sql`1`,
    },
  },
};

const topUps: Check = {
  from: sql`(select * from wallet_entries where reason = 'topup') entry full join (
    select card.id, card.amount_minor from card_payments card
    join checkouts on checkouts.id = card.checkout_id
    where card.status = 'paid' and checkouts.top_up_minor is not null
  ) card on card.id = entry.source_id`,
  subject: sql`'top-up ' || coalesce(card.id, entry.source_id)`,
  figures: { 'top-up credited': { found: sql`delta_minor`, expected: sql`card.amount_minor` } },
};

const unitOfCountry = sql.join(
  countryCodes.map((code) => sql`when ${code} then ${minorPerUnit(code)}::numeric`),
  sql` `,
);
const fullEarning = sql`div(total_minor, case country ${unitOfCountry} end) * ${pointsRules.earnedPerUnit}`;
const refundedShare = (points: SQL): SQL =>
  sql`div(${points}::numeric * refunded_minor, total_minor)`;
const calledOff = sql`status in ('cancelled', 'rejected')`;

/** The last figures work the rules out again in SQL, apart from the code that applied them. */
const orders: Check = {
  from: sql`orders left join (
    select order_id,
      -sum(delta) filter (where effect = 'spend') as spent,
      sum(delta) filter (where effect = 'earn') as earned,
      sum(delta) filter (where effect = 'return') as returned,
      -sum(delta) filter (where effect = 'reverse') as reversed
    from points_entries where review_id is null group by order_id
  ) points on points.order_id = orders.id left join (
    select order_id, -sum(delta_minor) as paid from wallet_entries
    where reason = 'payment' group by order_id
  ) wallet on wallet.order_id = orders.id left join (
    select order_id, sum(amount_minor) as granted from refunds
    where status in ('approved', 'paid') and cause <> 'late_payment' group by order_id
  ) refund on refund.order_id = orders.id`,
  subject: sql`'order ' || reference`,
  figures: {
    'order points spent': { found: sql`points_used`, expected: sql`points.spent` },
    'order points earned': { found: sql`points_earned`, expected: sql`points.earned` },
    'order points returned': { found: sql`points_returned`, expected: sql`points.returned` },
    'order points reversed': { found: sql`points_reversed`, expected: sql`points.reversed` },
    'order refunded': { found: sql`refunded_minor`, expected: sql`refund.granted` },
    'order paid from the wallet': {
      found: sql`wallet.paid`,
      expected: sql`case when payment_method = 'wallet' then total_minor end`,
    },
    'order points returned by the rules': {
      found: sql`points_returned`,
      expected: sql`case when ${calledOff} then points_used else ${refundedShare(sql`points_used`)} end`,
    },
    'order points kept by the rules': {
      found: sql`points_earned - points_reversed`,
      expected: sql`case when status = 'completed'
        then ${fullEarning} - ${refundedShare(sql`(${fullEarning})`)} end`,
    },
  },
};

const refunds: Check = {
  from: sql`refunds full join (
    select refund_id as id,
      sum(delta) filter (where effect = 'return') as returned,
      -sum(delta) filter (where effect = 'reverse') as reversed
    from points_entries where refund_id is not null group by refund_id
  ) points using (id) full join (
    select source_id as id, delta_minor from wallet_entries where reason = 'refund'
  ) wallet using (id)`,
  subject: sql`'refund ' || id`,
  figures: {
    'refund points returned': { found: sql`points_returned`, expected: sql`points.returned` },
    'refund points reversed': { found: sql`points_reversed`, expected: sql`points.reversed` },
    'refund credited to the wallet': {
      found: sql`delta_minor`,
      expected: sql`case when channel = 'wallet' then amount_minor end`,
    },
  },
};

const reviews: Check = {
  from: sql`reviews left join (
    select review_id, sum(delta) as paid from points_entries
    where review_id is not null group by review_id
  ) ledger on ledger.review_id = reviews.id`,
  subject: sql`'review ' || id`,
  figures: { 'review points': { found: sql`points`, expected: sql`ledger.paid` } },
};

export const checks: readonly Check[] = [
  pointsBalances,
  walletBalances,
  pointsEntries,
  walletEntries,
  topUps,
  orders,
  refunds,
  reviews,
];
