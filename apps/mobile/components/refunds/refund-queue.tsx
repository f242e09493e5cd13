import type { RefundQueue as Queue } from '@city-market/core/api/refunds';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Tabs } from '@/components/ui/tabs';
import { useRefundQueue } from '@/hooks/refunds';
import { refundQueueMessages } from '@/i18n/messages/refund-queue';
import { useMessages } from '@/i18n/use-messages';
import { DecisionSheet, type Verdict } from './decision-sheet';
import { QueuedRefundCard } from './queued-refund-card';

const queues: Queue[] = ['requested', 'approved', 'closed'];

export function RefundQueue(): ReactNode {
  const t = useMessages(refundQueueMessages);
  const [queue, setQueue] = useState<Queue>('requested');
  const [verdict, setVerdict] = useState<Verdict>();
  return (
    <>
      <Tabs
        value={queue}
        onChange={setQueue}
        options={queues.map((value) => ({ value, label: t(`queue_${value}`) }))}
      />
      <PagedList
        query={useRefundQueue(queue)}
        renderItem={(refund) => <QueuedRefundCard refund={refund} onDecide={setVerdict} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t(`empty_${queue}`)}
            hint={t('emptyHint')}
          />
        }
      />
      {verdict && <DecisionSheet {...verdict} onClose={() => setVerdict(undefined)} />}
    </>
  );
}
