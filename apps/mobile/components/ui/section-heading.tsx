import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { cx } from './cx';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface SectionHeadingProps {
  title: string;
  onSeeAll?: () => void;
  className?: string;
}

export function SectionHeading({ title, onSeeAll, className }: SectionHeadingProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View className={cx('flex-row items-center gap-3', className)}>
      <Text heading variant="heading" className="flex-1">
        {title}
      </Text>
      {onSeeAll && (
        <Tappable
          label={t('seeAllOf', { title })}
          onPress={() => onSeeAll()}
          className="min-h-11 justify-center"
        >
          <View className="min-h-8 flex-row items-center gap-0.5 rounded-full bg-brand-tint pe-2 ps-3">
            <Text variant="caption" bold tone="brand">
              {t('seeAll')}
            </Text>
            <Icon name="chevron-forward" size={14} tone="brand" />
          </View>
        </Tappable>
      )}
    </View>
  );
}
