import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';

interface OutcomeProps {
  icon: IconName;
  tint: Tint;
  title: string;
  hint: string;
}

/** The heading of a screen that says how a checkout or a payment went. */
export function Outcome({ icon, tint, title, hint }: OutcomeProps): ReactElement {
  return (
    <View aria-live="polite" className="items-center gap-2 px-2 py-4">
      <View className="mb-2 rounded-full bg-card p-3">
        <IconDisc name={icon} tint={tint} size={80} />
      </View>
      <Text variant="title" align="center" heading>
        {title}
      </Text>
      <Text tone="muted" align="center">
        {hint}
      </Text>
    </View>
  );
}
