import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { productDetailMessages } from '@/i18n/messages/product-detail';
import { useMessages } from '@/i18n/use-messages';

const shortLength = 500;

/** A seller's own words. Each paragraph runs in its own direction, since many write in two. */
export function Description({ text }: { text: string }): ReactNode {
  const t = useMessages(productDetailMessages);
  const [whole, setWhole] = useState(text.length <= shortLength);
  const shown = whole ? text : `${text.slice(0, shortLength * 0.7).replace(/\s+\S*$/, '')}…`;
  return (
    <View className="gap-2">
      {shown.split(/\n+/).map((paragraph, position) => (
        <Text key={position} ownDirection selectable variant="label" tone="muted">
          {paragraph}
        </Text>
      ))}
      {!whole && (
        <Button label={t('readMore')} variant="ghost" size="sm" onPress={() => setWhole(true)} />
      )}
    </View>
  );
}
