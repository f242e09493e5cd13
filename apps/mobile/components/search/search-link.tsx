import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { searchMessages } from '@/i18n/messages/search';
import { useMessages } from '@/i18n/use-messages';
import { shadows } from '@/theme/layout';

/** Looks like the search field, and opens the screen that has the real one. */
export function SearchLink({ end, className }: { end?: ReactNode; className?: string }): ReactNode {
  const t = useMessages(searchMessages);
  return (
    <View
      className={cx('flex-row rounded-[20px] border border-line bg-card', className)}
      style={shadows.card}
    >
      <Tappable
        role="link"
        onPress={() => router.push('/search')}
        className="min-h-12 flex-1 flex-row items-center gap-2 ps-3.5"
      >
        <Icon name="search" tone="brand" />
        <Text variant="label" tone="muted" numberOfLines={1} className="flex-1">
          {t('placeholder')}
        </Text>
      </Tappable>
      {end}
    </View>
  );
}
