import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { shadows } from '@/theme/layout';
import type { MapMarker } from './map-types';

const icons: Record<Exclude<MapMarker['kind'], 'place'>, IconName> = {
  home: 'home',
  shop: 'storefront',
  courier: 'bicycle',
  venue: 'location',
};

export function MarkerPin({ marker: { kind, label } }: { marker: MapMarker }): ReactElement {
  if (kind === 'place') {
    return (
      <View className="pt-9">
        <Text variant="caption" tone="muted" bold>
          {label}
        </Text>
      </View>
    );
  }
  const prominent = kind === 'courier' || kind === 'venue';
  return (
    <View
      role="img"
      aria-label={label}
      style={shadows.floating}
      className={cx(
        'items-center justify-center rounded-full border-2',
        prominent ? 'h-11 w-11 border-card bg-brand' : 'h-9 w-9 border-brand bg-card',
      )}
    >
      <Icon name={icons[kind]} size={prominent ? 22 : 16} tone={prominent ? 'onBrand' : 'brand'} />
    </View>
  );
}
