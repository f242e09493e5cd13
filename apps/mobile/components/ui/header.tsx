import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useIsRtl } from '@/stores/preferences';
import { useColors } from '@/theme/use-theme';
import { cx } from './cx';
import { goBack } from './go-back';
import { IconButton, type IconButtonProps } from './icon-button';
import { Text } from './text';

interface HeaderGradientProps {
  children: ReactNode;
  className?: string;
}

/** The emerald ground of every header. It runs under the status bar. */
export function HeaderGradient({ children, className }: HeaderGradientProps): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const startX = useIsRtl() ? 1 : 0;
  const focused = useIsFocused();
  return (
    <View className={cx('overflow-hidden bg-header', className)}>
      {focused && <StatusBar style="light" />}
      <LinearGradient
        colors={[colors.header, colors.headerEnd]}
        start={{ x: startX, y: 0 }}
        end={{ x: 1 - startX, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {top > 0 && <View style={{ height: top }} />}
      {children}
    </View>
  );
}

type BackButtonProps = Partial<Pick<IconButtonProps, 'variant' | 'onPress' | 'className'>>;

export function BackButton({
  variant = 'header',
  onPress = goBack,
  className,
}: BackButtonProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <IconButton
      icon="arrow-back"
      label={t('back')}
      variant={variant}
      onPress={onPress}
      className={className}
    />
  );
}

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** A tab has no way back, and a larger title. */
  tab?: boolean;
  children?: ReactNode;
}

export function Header({ title, subtitle, actions, tab, children }: HeaderProps): ReactNode {
  return (
    <HeaderGradient className="rounded-b-3xl">
      <View className="gap-2 px-4 pb-3 pt-2.5">
        <View className="min-h-11 flex-row items-center gap-2.5">
          {!tab && <BackButton />}
          <View className="flex-1">
            {title ? (
              <Text heading variant={tab ? 'title' : 'heading'} tone="white" numberOfLines={2}>
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text variant="caption" tone="white" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View className="flex-row items-center gap-1">{actions}</View>
        </View>
        {children}
      </View>
    </HeaderGradient>
  );
}
