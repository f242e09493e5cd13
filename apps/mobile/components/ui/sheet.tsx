import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { Appear } from './appear';
import { BottomEdgeContext } from './bottom-room';
import { IconButton } from './icon-button';
import { OverlayHost } from './overlay-host';
import { Footer } from './screen';
import { Scrim } from './scrim';
import { SwipeDown } from './swipe-down';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({
  open,
  onClose,
  title,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const t = useMessages(commonMessages);
  const { bottom } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Scrim label={title} onClose={onClose} className="justify-end">
      <Appear rise={240} style={{ maxHeight: '88%' }}>
        <View
          className="shrink overflow-hidden rounded-t-[28px] bg-card"
          style={{ paddingBottom: footer ? 0 : bottom }}
          onAccessibilityEscape={onClose}
        >
          <SwipeDown onSwipe={onClose}>
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-line" />
            <View className="flex-row items-center gap-2 px-4 py-1">
              <Text heading variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} variant="card" onPress={onClose} />
            </View>
          </SwipeDown>
          <BottomEdgeContext value="homeBar">
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-4 pb-5 pt-2"
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? <Footer>{footer}</Footer> : null}
          </BottomEdgeContext>
        </View>
      </Appear>
      <OverlayHost inSheet />
    </Scrim>
  );
}
