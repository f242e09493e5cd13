import type { ReactNode } from 'react';
import { RefundQueue } from '@/components/refunds/refund-queue';
import { Screen } from '@/components/ui/screen';
import { refundQueueMessages } from '@/i18n/messages/refund-queue';
import { useMessages } from '@/i18n/use-messages';

export default function RefundQueueScreen(): ReactNode {
  const t = useMessages(refundQueueMessages);
  return (
    <Screen title={t('title')} scroll={false}>
      <RefundQueue />
    </Screen>
  );
}
