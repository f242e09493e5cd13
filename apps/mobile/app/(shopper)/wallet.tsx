import type { ReactNode } from 'react';
import { WalletStatement } from '@/components/wallet/wallet-statement';
import { Screen } from '@/components/ui/screen';
import { walletMessages } from '@/i18n/messages/wallet';
import { useMessages } from '@/i18n/use-messages';

export default function WalletScreen(): ReactNode {
  const t = useMessages(walletMessages);
  return (
    <Screen title={t('title')} scroll={false}>
      <WalletStatement />
    </Screen>
  );
}
