import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const scale = [1, 2, 3, 4, 5];

function starIcon(position: number, rating: number): IconName {
  if (rating >= position - 0.25) return 'star';
  return rating >= position - 0.75 ? 'star-half' : 'star-outline';
}

interface StarsProps {
  rating: number;
  /** How many people rated. */
  count?: number;
  /** One star and the figure, in place of five stars. */
  compact?: boolean;
  size?: number;
}

export function Stars({ rating, count, compact, size = 14 }: StarsProps): ReactNode {
  const t = useMessages(commonMessages);
  const format = useFormat();
  const figure = format.decimal(rating);
  return (
    <View
      accessible
      role="img"
      aria-label={t('rated', { rating: figure })}
      className="flex-row items-center gap-1"
    >
      <View className="flex-row gap-px">
        {(compact ? [0] : scale).map((position) => (
          <Icon key={position} name={starIcon(position, rating)} size={size} tone="star" />
        ))}
      </View>
      {(compact || count !== undefined) && (
        <Text variant="caption" bold>
          {figure}
        </Text>
      )}
      {count !== undefined && (
        <Text variant="caption" tone="muted">{`(${format.number(count)})`}</Text>
      )}
    </View>
  );
}

interface StarInputProps {
  value: number;
  onChange: (rating: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View role="radiogroup" aria-label={t('rating')} className="flex-row justify-center">
      {scale.map((count) => (
        <Tappable
          key={count}
          role="radio"
          label={t('stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          className="h-12 w-12 items-center justify-center"
        >
          <Icon name={starIcon(count, value)} size={36} tone="star" />
        </Tappable>
      ))}
    </View>
  );
}
