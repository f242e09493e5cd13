import { useState, type ReactElement } from 'react';
import { CardProblems } from '@/components/orders/card-problems';
import { OperatorOrderList } from '@/components/orders/operator-order-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Tabs } from '@/components/ui/tabs';
import { operatorOrderMessages } from '@/i18n/messages/operator-orders';
import { useMessages } from '@/i18n/use-messages';

const tabs = ['stuck', 'cards'] as const;

export default function OperatorOrdersScreen(): ReactElement {
  const t = useMessages(operatorOrderMessages);
  const [tab, setTab] = useState<(typeof tabs)[number]>('stuck');
  const [typed, setTyped] = useState('');
  const reference = typed.trim();
  return (
    <Screen
      title={t('title')}
      scroll={false}
      headerContent={<SearchField value={typed} onChangeText={setTyped} placeholder={t('find')} />}
    >
      {!reference && (
        <Tabs
          value={tab}
          onChange={setTab}
          options={tabs.map((value) => ({ value, label: t(`tab_${value}`) }))}
        />
      )}
      {reference || tab === 'stuck' ? (
        <OperatorOrderList reference={reference} />
      ) : (
        <CardProblems />
      )}
    </Screen>
  );
}
