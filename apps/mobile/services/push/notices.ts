import type { Language } from '@city-market/core/language';
import type { LiveMessage } from '@city-market/core/live';
import { orderKinds, orderStatuses } from '@city-market/core/orders';
import { noticeMessages } from '@/i18n/messages/notices';
import { statusKey, statusMessages } from '@/i18n/messages/order-status';
import { translator } from '@/i18n/translator';

export interface Notice {
  /** Tells news of one thing from news of another. */
  subject: string;
  title: string;
  body: string;
  href: string;
}

function oneOf<Value extends string>(values: readonly Value[], value: string): Value | undefined {
  return values.find((known) => known === value);
}

type OrderNews = LiveMessage & { type: 'order' };

/** Steps that leave the status as it was, so that naming the status would say nothing. */
const namedSteps = ['mark-paid', 'transfer-sent', 'move'] as const;

function orderWording(message: OrderNews, language: Language): string | null {
  const t = translator(noticeMessages, language);
  const kind = oneOf(orderKinds, message.kind);
  const status = oneOf(orderStatuses, message.status);
  const step = oneOf(namedSteps, message.step);
  if (step) return t(`step_${step}`);
  // A refund is announced by a message of its own.
  if (!kind || !status || message.step === 'refund') return null;
  if (message.audience === 'seller' && status === 'placed') return t('newOrder');
  return translator(statusMessages, language)(statusKey({ kind, status }));
}

function orderNotice(message: OrderNews, language: Language): Notice | null {
  const { orderId, reference, audience, ownAction } = message;
  const body = ownAction ? null : orderWording(message, language);
  if (body === null) return null;
  return {
    subject: orderId,
    title: translator(noticeMessages, language)('order', { reference }),
    body,
    href: audience === 'seller' ? `/seller/orders/${orderId}` : `/order/${orderId}`,
  };
}

/** What to tell the user about a message, or null when it only refreshes the screen. */
export function noticeOf(message: LiveMessage, language: Language): Notice | null {
  const t = translator(noticeMessages, language);
  switch (message.type) {
    case 'order':
      return orderNotice(message, language);
    case 'points': {
      // Spending and reviewing are the user's own doing, and their screens say so.
      if (message.delta <= 0 || message.reason === 'review') return null;
      const body = t('pointsAdded', { count: message.delta });
      return { subject: 'points', title: t('points'), body, href: '/points' };
    }
    case 'refund': {
      const status = oneOf(['approved', 'paid', 'rejected'] as const, message.status);
      if (!status) return null;
      const body = t(`refund_${status}`);
      return { subject: message.refundId, title: t('refund'), body, href: '/refunds' };
    }
    case 'support': {
      if (!message.fromOperator) return null;
      const href = `/support/${message.threadId}`;
      return { subject: message.threadId, title: t('support'), body: t('supportReply'), href };
    }
    case 'seller': {
      const status = oneOf(['verified', 'rejected', 'suspended'] as const, message.status);
      if (!status) return null;
      const body = t(`seller_${status}`);
      return { subject: message.sellerId, title: t('business'), body, href: '/seller' };
    }
    default:
      return null;
  }
}
