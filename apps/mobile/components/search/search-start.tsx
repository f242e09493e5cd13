import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CategoryGrid } from '@/components/categories/category-grid';
import { RecentlyViewed } from '@/components/home/recently-viewed';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionHeading } from '@/components/ui/section-heading';
import { useCategories } from '@/hooks/categories';
import { commonMessages } from '@/i18n/messages/common';
import { homeMessages } from '@/i18n/messages/home';
import { searchMessages } from '@/i18n/messages/search';
import { useMessages } from '@/i18n/use-messages';
import { forgetSearches, useHistory } from '@/stores/browsing';

/** What the search screen offers before anything is typed. */
export function SearchStart({ onSearch }: { onSearch: (q: string) => void }): ReactNode {
  const t = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  const homeText = useMessages(homeMessages);
  const searches = useHistory((history) => history.searches);
  const counts = useCategories().data;
  return (
    <>
      {searches.length > 0 && (
        <View className="-mt-2">
          <View className="flex-row items-center">
            <SectionHeading title={t('recent')} className="flex-1" />
            <Button
              label={common('clear')}
              accessibilityLabel={t('clearRecent')}
              variant="ghost"
              size="sm"
              onPress={forgetSearches}
            />
          </View>
          <ChipRow wrap>
            {searches.map((q) => (
              <Chip key={q} icon="time-outline" label={q} onPress={() => onSearch(q)} />
            ))}
          </ChipRow>
        </View>
      )}
      <SectionHeading title={homeText('shopByCategory')} />
      <CategoryGrid counts={counts} />
      <RecentlyViewed />
    </>
  );
}
