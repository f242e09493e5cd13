import { useState, type ReactNode } from 'react';
import { ProgrammeFigures } from '@/components/points/programme-figures';
import { ShopperMatches } from '@/components/points/shopper-matches';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { pointsProgrammeMessages } from '@/i18n/messages/points-programme';
import { useMessages } from '@/i18n/use-messages';

export default function PointsProgrammeScreen(): ReactNode {
  const t = useMessages(pointsProgrammeMessages);
  const [typed, setTyped] = useState('');
  const [sought, setSought] = useState('');
  const search = (
    <SearchField
      value={typed}
      placeholder={t('search')}
      onChangeText={(text) => {
        setTyped(text);
        setSought('');
      }}
      onSubmit={(text) => setSought(text.trim())}
    />
  );
  return (
    <Screen title={t('title')} headerContent={search}>
      {sought ? <ShopperMatches typed={sought} /> : <ProgrammeFigures />}
    </Screen>
  );
}
