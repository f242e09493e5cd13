import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { IconButton } from './icon-button';
import { Text } from './text';
import { toast } from './toast';

export function CopyRow({ label, value }: { label: string; value: string }): ReactNode {
  const t = useMessages(commonMessages);
  const copy = async (): Promise<void> => {
    if (await setStringAsync(value)) toast.success(t('copied'));
  };
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-raised py-2 pe-2 ps-4">
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="subheading" ltr selectable>
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        variant="card"
        label={t('copyOf', { label })}
        onPress={() => void copy()}
      />
    </View>
  );
}
