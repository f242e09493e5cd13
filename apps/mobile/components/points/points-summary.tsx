import type { CountryPoints, PointsPage } from '@city-market/core/api/points';
import { countries } from '@city-market/core/countries';
import { pointsValueMinor } from '@city-market/core/points';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { pointsMessages } from '@/i18n/messages/points';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { BalanceCard } from './balance-card';
import { MonthsChart } from './months-chart';
import { NextSteps } from './next-steps';
import { PendingPoints } from './pending-points';
import { usePointsText } from './use-points-text';

function OtherCountry({ country, balance, owed }: CountryPoints): ReactNode {
  const t = useMessages(pointsMessages);
  const pointsText = usePointsText();
  const value = useFormat().money(pointsValueMinor(balance, country), country);
  return (
    <ListRow
      icon="earth-outline"
      tint="neutral"
      title={countries[country].name[useLanguage()]}
      subtitle={
        owed > 0 ? t('owedTitle', { points: pointsText(owed) }) : t('otherCountryHint', { value })
      }
      value={pointsText(balance)}
    />
  );
}

/** Everything above the ledger. `own` is false for an operator who is looking a shopper up. */
export function PointsSummary({ points, own }: { points: PointsPage; own: boolean }): ReactNode {
  const t = useMessages(pointsMessages);
  const pointsText = usePointsText();
  if (!points.overview) return null;
  const { lifetime, pendingOrders, months, otherCountries } = points.overview;
  return (
    <>
      <BalanceCard points={points} lifetime={lifetime} />
      {points.owed > 0 && (
        <Notice tint="info" title={t('owedTitle', { points: pointsText(points.owed) })}>
          {t('owedHint')}
        </Notice>
      )}
      {pendingOrders.length > 0 && <PendingPoints total={points.pending} orders={pendingOrders} />}
      {own && <NextSteps balance={points.balance} />}
      <MonthsChart months={months} />
      {otherCountries.length > 0 && (
        <ListGroup title={t('otherCountries')}>
          {otherCountries.map((held) => (
            <OtherCountry key={held.country} {...held} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
