import type { WalletEntry } from '@city-market/core/api/wallet';
import { formatAmount } from '@city-market/core/money';
import type { ReactNode } from 'react';
import { LedgerList, type LedgerLine } from '@/components/points/ledger-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useWallet } from '@/hooks/wallet';
import { ltr } from '@/i18n/bidi';
import { walletMessages } from '@/i18n/messages/wallet';
import { useMessages } from '@/i18n/use-messages';
import { useCountry } from '@/stores/preferences';
import { WalletSummary } from './wallet-summary';

const looks: Record<WalletEntry['reason'], Pick<LedgerLine, 'icon' | 'tint'>> = {
  topup: { icon: 'card-outline', tint: 'brand' },
  refund: { icon: 'arrow-undo-outline', tint: 'info' },
  payment: { icon: 'bag-handle-outline', tint: 'neutral' },
};

export function WalletStatement(): ReactNode {
  const t = useMessages(walletMessages);
  const country = useCountry();
  const wallet = useWallet();

  function describe(entry: WalletEntry): LedgerLine {
    const gain = entry.deltaMinor > 0;
    return {
      ...looks[entry.reason],
      gain,
      title: t(`reason_${entry.reason}`),
      subject: entry.sellerName,
      amount: ltr(`${gain ? '+' : ''}${formatAmount(entry.deltaMinor, country)}`),
      after: t('balanceAfter', { balance: formatAmount(entry.balanceAfterMinor, country) }),
      href: entry.orderId ? `/order/${entry.orderId}` : null,
    };
  }

  return (
    <LedgerList
      query={wallet}
      country={country}
      describe={describe}
      header={wallet.firstPage && <WalletSummary wallet={wallet.firstPage} />}
      empty={
        <EmptyState compact icon="wallet-outline" title={t('emptyTitle')} hint={t('emptyHint')} />
      }
    />
  );
}
