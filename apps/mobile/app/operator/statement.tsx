import { countries, countryCodes } from '@city-market/core/countries';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FiguresCard } from '@/components/statement/figures-card';
import { monthUpTo, RangePicker } from '@/components/statement/range-picker';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Segmented } from '@/components/ui/segmented';
import { useOperatorStatement } from '@/hooks/statements';
import { useToday } from '@/hooks/today';
import { statementMessages } from '@/i18n/messages/statement';
import { useMessages } from '@/i18n/use-messages';
import { useCountry, useLanguage } from '@/stores/preferences';

export default function OperatorStatementScreen(): ReactElement {
  const t = useMessages(statementMessages);
  const language = useLanguage();
  const [country, setCountry] = useState(useCountry());
  const [range, setRange] = useState(monthUpTo(useToday()));
  const statement = useOperatorStatement(country, range);
  const totals = statement.firstPage?.totals;
  const header = (
    <View className="gap-4">
      <Segmented
        label={t('country')}
        value={country}
        onChange={setCountry}
        options={countryCodes.map((value) => ({ value, label: countries[value].name[language] }))}
      />
      <RangePicker range={range} onChange={setRange} />
      {totals && <FiguresCard figures={totals} country={country} dueLabel={t('due_operator')} />}
      {totals && <SectionHeading title={t('bySeller')} />}
    </View>
  );
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={statement}
        header={header}
        keyOf={(row) => row.sellerId}
        renderItem={(row) => (
          <FiguresCard
            figures={row}
            country={country}
            dueLabel={t('dueToOne')}
            sellerName={row.sellerName}
          />
        )}
        empty={
          <EmptyState
            compact
            icon="receipt-outline"
            title={t('noSellers')}
            hint={t('noSellersHint')}
          />
        }
      />
    </Screen>
  );
}
