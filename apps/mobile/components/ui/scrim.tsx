import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { useIsRtl } from '@/stores/preferences';
import { directionProps } from '@/theme/direction';
import { maxColumnWidth } from '@/theme/layout';
import { cx } from './cx';
import { AboveKeyboard } from './keyboard';

interface ScrimProps {
  label: string;
  onClose: () => void;
  className: string;
  children: ReactNode;
}

/** Dims the app and holds a dialog within the app's column. */
export function Scrim({ label, onClose, className, children }: ScrimProps): ReactNode {
  const isRtl = useIsRtl();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black/50" {...directionProps(isRtl)}>
        <AboveKeyboard>
          <View
            className={cx('w-full flex-1 self-center', className)}
            style={{ maxWidth: maxColumnWidth }}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              className="absolute inset-0"
            />
            {children}
          </View>
        </AboveKeyboard>
      </View>
    </Modal>
  );
}
