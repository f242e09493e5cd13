import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { mapMessages } from '@/i18n/messages/map';
import { useMessages } from '@/i18n/use-messages';

/** The links that Mapbox's terms require on every map drawn from its tiles. */
export function MapCredit(): ReactElement {
  const t = useMessages(mapMessages);
  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t('improve'), url: 'https://apps.mapbox.com/feedback/' },
  ];
  return (
    <View className="absolute bottom-0 end-0 flex-row gap-2 rounded-ss-xl bg-card/90 pe-4 ps-2">
      {links.map(({ label, url }) => (
        <Tappable key={url} role="link" hitSlop={12} className="py-1" onPress={() => openURL(url)}>
          <Text variant="micro" ownDirection>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
