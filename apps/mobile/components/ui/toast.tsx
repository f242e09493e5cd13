import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { describeFailure } from '@/services/api-failure';
import { shadows } from '@/theme/layout';
import { Appear } from './appear';
import { tabBarHeight, useTabBarLift } from './bottom-room';
import { Button } from './button';
import { IconDisc } from './icon-disc';
import { SwipeDown } from './swipe-down';
import { Text } from './text';

const looks = {
  success: { name: 'checkmark', tint: 'brand' },
  error: { name: 'alert', tint: 'danger' },
  info: { name: 'information', tint: 'info' },
} as const;

interface Toast {
  kind: keyof typeof looks;
  text: string;
  action?: { label: string; onPress: () => void };
}

const mostAtOnce = 2;
const briefMs = 3_000;
const longMs = 6_000;

const useToasts = create<{ shown: Toast[] }>(() => ({ shown: [] }));

function show(added: Toast): void {
  AccessibilityInfo.announceForAccessibility(added.text);
  useToasts.setState(({ shown }) => ({
    shown: [...shown.filter(({ text }) => text !== added.text), added].slice(-mostAtOnce),
  }));
}

function dismiss(gone: Toast): void {
  useToasts.setState(({ shown }) => ({ shown: shown.filter((other) => other !== gone) }));
}

export const toast = {
  success: (text: string, action?: Toast['action']): void =>
    show({ kind: 'success', text, action }),
  info: (text: string, action?: Toast['action']): void => show({ kind: 'info', text, action }),
  error: (text: string): void => show({ kind: 'error', text }),
  failure: (error: unknown): void => show({ kind: 'error', text: describeFailure(error) }),
};

function ToastCard({ item }: { item: Toast }): ReactNode {
  const { kind, text, action } = item;
  useEffect(() => {
    const needsTime = item.action !== undefined || item.kind === 'error';
    const timer = setTimeout(() => dismiss(item), needsTime ? longMs : briefMs);
    return () => clearTimeout(timer);
  }, [item]);
  const act = (): void => {
    dismiss(item);
    action?.onPress();
  };
  return (
    <Appear rise={24}>
      <SwipeDown onSwipe={() => dismiss(item)}>
        <View
          role={kind === 'error' ? 'alert' : 'status'}
          className="min-h-14 flex-row items-center gap-3 rounded-[20px] border border-line bg-card px-3 py-1.5"
          style={shadows.dialog}
        >
          <IconDisc {...looks[kind]} size={32} />
          <Text variant="label" bold className="flex-1">
            {text}
          </Text>
          {action && <Button label={action.label} variant="secondary" size="sm" onPress={act} />}
        </View>
      </SwipeDown>
    </Appear>
  );
}

/** Over a sheet, toasts go to the top of the window, where they cover none of its choices. */
export function ToastStack({ overSheet }: { overSheet: boolean }): ReactNode {
  const shown = useToasts((toasts) => toasts.shown);
  const bottom = useTabBarLift() + tabBarHeight + 12;
  const top = useSafeAreaInsets().top + 12;
  if (shown.length === 0) return null;
  return (
    <View className="absolute inset-x-4 gap-2" style={overSheet ? { top } : { bottom }}>
      {shown.map((item) => (
        <ToastCard key={item.text} item={item} />
      ))}
    </View>
  );
}
