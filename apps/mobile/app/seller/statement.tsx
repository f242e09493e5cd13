import { useState, type ReactElement } from 'react';
import { FiguresCard } from '@/components/statement/figures-card';
import { monthUpTo, RangePicker } from '@/components/statement/range-picker';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useSellerStatement } from '@/hooks/statements';
import { useToday } from '@/hooks/today';
import { statementMessages } from '@/i18n/messages/statement';
import { useMessages } from '@/i18n/use-messages';

export default function SellerStatementScreen(): ReactElement {
  const t = useMessages(statementMessages);
  const [range, setRange] = useState(monthUpTo(useToday()));
  const statement = useSellerStatement(range);
  return (
    <Screen title={t('title')} onRefresh={statement.refetch}>
      <RangePicker range={range} onChange={setRange} />
      <QueryState query={statement}>
        {({ totals, country }) => (
          <FiguresCard figures={totals} country={country} dueLabel={t('due_seller')} />
        )}
      </QueryState>
    </Screen>
  );
}
