// The rules written a second time, with nothing imported from the product. Where the server keeps
// ledgers and running totals, this works each balance out afresh from what happened to each order.

export type Country = 'JO' | 'EG' | 'DZ';
export type Method = 'cash' | 'card' | 'instant_transfer' | 'wallet';
export type Kind = 'goods' | 'booking' | 'tickets';

export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;

export const unit = { JO: 1_000, EG: 100, DZ: 100 };
export const cashLimit = { JO: 200_000, EG: 1_000_000, DZ: 3_000_000 };

export interface Item {
  id: string;
  review?: { id: string; at: number; first: boolean };
  /** What reviewing it has left the shopper with, or undefined before its first review. */
  reward?: number;
}

export interface Order {
  id: string;
  checkoutId: string;
  country: Country;
  sellerId: string;
  kind: Kind;
  method: Method;
  status: string;
  total: number;
  used: number;
  items: Item[];
  /** When it entered `pending_payment` or `placed`. */
  since: number;
  start?: number;
  end?: number;
  deliveredAt?: number;
  paid: boolean;
  saidSent: boolean;
  refunded: number;
  refundedToWallet: number;
  /** A request, or a cancelled transfer, that waits for the operator. */
  open?: { mayReject: boolean };
}

export const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);
export const calledOff = (order: Order) => ['cancelled', 'rejected'].includes(order.status);
export const arrived = (order: Order) => ['delivered', 'completed'].includes(order.status);
export const capOf = (subtotal: number, country: Country) =>
  Math.floor((subtotal * 50) / unit[country]);

const unrefunded = (points: number, order: Order) =>
  points - Math.floor((points * order.refunded) / order.total);
const earning = (order: Order) => unrefunded(Math.floor(order.total / unit[order.country]), order);

export function share(points: number, subtotals: number[], country: Country) {
  const whole = sum(subtotals);
  const shares = subtotals.map((subtotal) => Math.floor((points * subtotal) / whole));
  const line = subtotals
    .map((subtotal, index) => ({ index, subtotal, left: (points * subtotal) % whole }))
    .sort((a, b) => b.left - a.left);
  for (let turn = 0; sum(shares) < points; turn++) {
    const { index, subtotal } = line[turn % line.length] ?? { index: 0, subtotal: 0 };
    const held = shares[index] ?? 0;
    if (held < capOf(subtotal, country)) shares[index] = held + 1;
  }
  return shares;
}

export class Books {
  orders: Order[] = [];
  toppedUp = { JO: 0, EG: 0, DZ: 0 };
  country: Country = 'JO';

  constructor(public now: number) {}

  private total(country: Country, value: (order: Order) => number) {
    return sum(this.orders.filter((order) => order.country === country).map(value));
  }

  points(country: Country) {
    return this.total(country, (order) => {
      const spent = calledOff(order) ? 0 : unrefunded(order.used, order);
      const earned = order.status === 'completed' ? earning(order) : 0;
      return earned - spent + sum(order.items.map((item) => item.reward ?? 0));
    });
  }

  pending(country: Country) {
    const over = ['pending_payment', 'completed', 'cancelled', 'rejected'];
    return this.total(country, (order) => (over.includes(order.status) ? 0 : earning(order)));
  }

  wallet(country: Country) {
    const paid = this.total(country, (order) => (order.method === 'wallet' ? order.total : 0));
    return this.toppedUp[country] - paid + this.total(country, (order) => order.refundedToWallet);
  }

  pay(order: Order) {
    order.paid = true;
    if (order.status === 'pending_payment')
      Object.assign(order, { status: 'placed', since: this.now });
    if (order.kind === 'tickets') order.status = 'accepted';
  }

  deliver(order: Order, at: number) {
    Object.assign(order, { status: 'delivered', deliveredAt: at, paid: true });
  }

  callOff(order: Order, status = 'cancelled') {
    const left = order.total - order.refunded;
    Object.assign(order, { status, open: undefined });
    if (left === 0) return;
    if (order.method === 'instant_transfer') {
      if (order.paid || order.saidSent) order.open = { mayReject: !order.paid };
    } else if (order.paid) {
      this.payBack(order, left, 'original');
    }
  }

  private payBack(order: Order, amount: number, to: string) {
    const leavesPlatform =
      order.method === 'instant_transfer' || (order.method === 'card' && order.country !== 'DZ');
    order.refunded += amount;
    if (to === 'wallet' || !leavesPlatform) order.refundedToWallet += amount;
  }

  approve(order: Order, amount: number, to: string) {
    Object.assign(order, { paid: true, open: undefined });
    this.payBack(order, amount, to);
    if (calledOff(order)) this.callOff(order, order.status);
    else if (order.kind !== 'goods' && order.refunded === order.total) this.callOff(order);
  }

  mayAskRefund(order: Order) {
    if (!order.paid || order.refunded === order.total || order.open) return false;
    if (order.kind !== 'goods') return ['placed', 'accepted'].includes(order.status);
    return arrived(order) && this.now - (order.deliveredAt ?? 0) <= 14 * day;
  }

  /** Everything that happens by itself as time passes. */
  catchUp() {
    for (const order of this.orders) {
      const atShop = ['placed', 'accepted', 'ready'].includes(order.status);
      const noTransfer = order.method === 'instant_transfer' && !order.paid;
      const answerBy = Math.min(order.since + day, order.start ?? Infinity);
      const over = order.end ?? order.start ?? Infinity;
      if (order.status === 'pending_payment') {
        if (this.now >= order.since + 15 * minute) this.callOff(order);
      } else if (atShop && (order.status === 'placed' || noTransfer)) {
        if (this.now >= answerBy) this.callOff(order);
      } else if (atShop && order.paid && this.now >= over) {
        this.deliver(order, over);
      }
      const settled = this.now >= (order.deliveredAt ?? Infinity) + 48 * hour && !order.open;
      if (order.status === 'delivered' && settled) order.status = 'completed';
    }
  }
}
