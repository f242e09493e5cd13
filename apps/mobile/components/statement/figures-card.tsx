import type { StatementFigures } from '@city-market/core/api/statements';
import type { CountryCode } from '@city-market/core/countries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { statementMessages } from '@/i18n/messages/statement';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

interface FiguresCardProps {
  figures: StatementFigures;
  country: CountryCode;
  /** Names the payout while the platform is the one that owes. */
  dueLabel: string;
  sellerName?: string;
}

/** One statement, whoever reads it: the payout, what it is made of, and what is no part of it. */
export function FiguresCard({
  figures,
  country,
  dueLabel,
  sellerName,
}: FiguresCardProps): ReactElement {
  const t = useMessages(statementMessages);
  const format = useFormat();
  const money = (minor: number): string => format.money(minor, country);
  const owes = figures.payoutMinor < 0;
  return (
    <Card className="gap-2">
      {sellerName !== undefined && (
        <Text variant="subheading" heading>
          {sellerName}
        </Text>
      )}
      <View>
        <Text variant="caption" tone="muted">
          {owes ? t('owed') : dueLabel}
        </Text>
        <Text variant={sellerName ? 'heading' : 'display'} tone={owes ? 'danger' : 'brand'}>
          {money(Math.abs(figures.payoutMinor))}
        </Text>
      </View>
      <DetailRow label={t('card')} value={money(figures.cardMinor)} />
      <DetailRow label={t('wallet')} value={money(figures.walletMinor)} />
      <DetailRow label={t('points')} value={money(figures.pointsMinor)} />
      <DetailRow label={t('refunds')} value={money(0 - figures.refundsMinor)} />
      <Divider />
      <Text variant="label" bold>
        {t('direct')}
      </Text>
      <DetailRow label={t('cash')} value={money(figures.cashMinor)} />
      <DetailRow label={t('transfers')} value={money(figures.transferMinor)} />
      {figures.transferRefundsMinor > 0 && (
        <DetailRow label={t('transferRefunds')} value={money(-figures.transferRefundsMinor)} />
      )}
    </Card>
  );
}
