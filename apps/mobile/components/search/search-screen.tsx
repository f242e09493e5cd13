import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { FilteredList } from '@/components/filters/filtered-list';
import { useTypedSearch } from '@/components/filters/search-within';
import { useBrowsing, type Browsing } from '@/components/filters/use-browsing';
import { ServicesAndEvents } from '@/components/listings/shelves';
import { CartButton } from '@/components/products/cart-button';
import { LayoutSwitch } from '@/components/products/product-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { commonMessages } from '@/i18n/messages/common';
import { productMessages } from '@/i18n/messages/products';
import { searchMessages } from '@/i18n/messages/search';
import { useMessages } from '@/i18n/use-messages';
import { rememberSearch } from '@/stores/browsing';
import { SearchStart } from './search-start';
import { Suggestions } from './suggestions';

function Matches({ browsing }: { browsing: Browsing }): ReactNode {
  const { q } = browsing.filters;
  const others = q !== '' && browsing.applied.length === 0 && (
    <View className="-mx-4 gap-3">
      <ServicesAndEvents q={q} />
    </View>
  );
  return <FilteredList browsing={browsing} highlights={others} />;
}

export function SearchScreen(): ReactNode {
  const t = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  const productText = useMessages(productMessages);
  // Dropping the last filter shows everything, rather than throwing the shopper back to the start.
  const linkedToResults = Object.keys(useLocalSearchParams()).length > 0;
  const [started, setStarted] = useState(linkedToResults);
  const browsing = useBrowsing({}, started);
  const [text, setText] = useTypedSearch(browsing.filters.q);
  const typed = text.trim();
  const showsResults = started && typed === browsing.filters.q.trim();
  const count = showsResults ? browsing.list.firstPage?.total : undefined;

  const search = (words: string): void => {
    const q = words.trim();
    Keyboard.dismiss();
    if (q) rememberSearch(q);
    setText(q);
    setStarted(true);
    browsing.change({ q });
  };
  const prompts = typed ? (
    <Suggestions q={typed} onSearch={search} />
  ) : (
    <SearchStart onSearch={search} />
  );

  return (
    <Screen
      title={common('search')}
      subtitle={count === undefined ? undefined : productText('products', { count })}
      actions={
        <>
          {showsResults && <LayoutSwitch />}
          <CartButton />
        </>
      }
      headerContent={
        <SearchField
          value={text}
          onChangeText={setText}
          onSubmit={search}
          placeholder={t('placeholder')}
          autoFocus={!started}
        />
      }
      scroll={!showsResults}
    >
      {showsResults ? <Matches browsing={browsing} /> : prompts}
    </Screen>
  );
}
