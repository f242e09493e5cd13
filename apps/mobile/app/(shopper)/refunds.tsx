import type { ReactNode } from 'react';
import { MyRefunds } from '@/components/refunds/my-refunds';
import { Screen } from '@/components/ui/screen';
import { refundMessages } from '@/i18n/messages/refunds';
import { useMessages } from '@/i18n/use-messages';

export default function RefundsScreen(): ReactNode {
  const t = useMessages(refundMessages);
  return (
    <Screen title={t('title')} scroll={false}>
      <MyRefunds />
    </Screen>
  );
}
