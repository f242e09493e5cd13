import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useToneColor, type Tone } from './tones';

export function Spinner({ tone = 'brand' }: { tone?: Tone }): ReactNode {
  const t = useMessages(commonMessages);
  return <ActivityIndicator aria-label={t('loading')} color={useToneColor(tone)} />;
}
