import { limits } from '@city-market/core/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { cx } from './cx';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  onSubmit?: (text: string) => void;
  end?: ReactNode;
}

export function SearchField({ onSubmit, end, className, ...input }: SearchFieldProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View
      className={cx(
        'min-h-12 flex-row items-center gap-2 rounded-[18px] border border-line bg-card pe-1 ps-3.5',
        className,
      )}
    >
      <Icon name="search" tone="muted" />
      <Input
        role="searchbox"
        aria-label={input.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={limits.searchLength}
        onSubmitEditing={() => onSubmit?.(input.value)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
      {end}
    </View>
  );
}
