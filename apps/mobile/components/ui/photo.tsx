import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { serverUrl } from '@/services/server-url';
import { useReducedMotion } from '@/theme/use-reduced-motion';
import { useColors } from '@/theme/use-theme';
import { cx } from './cx';
import { Icon, type IconName } from './icon';

interface PhotoProps {
  /** A path on the server or a local address. */
  path: string | null | undefined;
  /** A thumbhash, shown while the photo loads. */
  placeholder?: string | null;
  /** Leave out when the text beside the photo already says what it is. */
  label?: string;
  /** Stands in for a photo that is missing or fails to load. */
  icon?: IconName;
  fit?: 'cover' | 'contain';
  className?: string;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  path,
  placeholder,
  label = '',
  icon = 'image-outline',
  fit = 'cover',
  className,
  style,
}: PhotoProps): ReactNode {
  const colors = useColors();
  const reduced = useReducedMotion();
  const [failedPath, setFailedPath] = useState<string>();
  return (
    <View
      className={cx('items-center justify-center overflow-hidden bg-raised', className)}
      style={style}
    >
      {path && path !== failedPath ? (
        <Image
          source={{ uri: path.startsWith('/') ? serverUrl(path) : path }}
          placeholder={placeholder ? { thumbhash: placeholder } : undefined}
          placeholderContentFit={fit}
          contentFit={fit}
          recyclingKey={path}
          transition={reduced ? 0 : 120}
          accessible={label !== ''}
          accessibilityLabel={label}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={28} color={colors.outline} />
      )}
    </View>
  );
}
