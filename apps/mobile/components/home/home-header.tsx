import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PointsPill } from '@/components/points/points-pill';
import { SearchLink } from '@/components/search/search-link';
import { HeaderGradient } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/me';
import { useServerNow } from '@/hooks/server-now';
import { commonMessages } from '@/i18n/messages/common';
import { homeMessages } from '@/i18n/messages/home';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { CityPicker } from './city-picker';

const greetingEveryMs = 10 * 60 * 1000;

function greetingAt(hour: number): 'goodMorning' | 'goodAfternoon' | 'goodEvening' {
  if (hour >= 4 && hour < 12) return 'goodMorning';
  return hour >= 12 && hour < 17 ? 'goodAfternoon' : 'goodEvening';
}

export function HomeHeader(): ReactNode {
  const t = useMessages(homeMessages);
  const common = useMessages(commonMessages);
  const productText = useMessages(productMessages);
  const hour = new Date(useServerNow(greetingEveryMs)).getHours();
  const name = useMe().data?.name;
  return (
    <View className="z-10 pb-1.5">
      <HeaderGradient className="rounded-b-[30px]">
        <View className="flex-row items-center gap-1 px-4 pb-9 pt-3">
          <View className="flex-1 ps-1">
            <Text variant="caption" tone="white">
              {t(greetingAt(hour))}
            </Text>
            <Text heading variant="title" tone="white" numberOfLines={1}>
              {name || common('appName')}
            </Text>
          </View>
          <PointsPill />
          <IconButton
            icon="heart-outline"
            variant="header"
            label={productText('favourites')}
            onPress={() => router.push('/favourites')}
          />
        </View>
      </HeaderGradient>
      <SearchLink end={<CityPicker />} className="mx-4 -mt-7" />
    </View>
  );
}
