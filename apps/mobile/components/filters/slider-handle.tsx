import { useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useIsRtl } from '@/stores/preferences';
import { shadows } from '@/theme/layout';

export const handleSize = 44;

interface SliderHandleProps {
  label: string;
  valueText: string;
  stop: number;
  lastStop: number;
  /** The distance between two stops, in points. */
  stopWidth: number;
  onMove: (stop: number) => void;
}

/** One handle, moved by a finger, the arrow keys or a screen reader's up and down. */
export function SliderHandle(props: SliderHandleProps): ReactNode {
  const { label, valueText, stop, lastStop, stopWidth, onMove } = props;
  const rightward = useIsRtl() ? -1 : 1;
  const grip = useRef({ x: 0, stop });

  const onKeyDown = (event: { key: string; preventDefault: () => void }): void => {
    const targets: Partial<Record<string, number>> = {
      ArrowRight: stop + rightward,
      ArrowLeft: stop - rightward,
      ArrowUp: stop + 1,
      ArrowDown: stop - 1,
      Home: 0,
      End: lastStop,
    };
    const target = targets[event.key];
    if (target === undefined) return;
    event.preventDefault();
    onMove(target);
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastStop}
      aria-valuenow={stop}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(stop + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      {...(Platform.OS === 'web' && { onKeyDown })}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grip.current = { x: nativeEvent.pageX, stop };
        // Keeps Android's scroll view from taking the gesture over.
        return true;
      }}
      onResponderMove={({ nativeEvent }) => {
        const travelled = ((nativeEvent.pageX - grip.current.x) * rightward) / stopWidth;
        const wanted = grip.current.stop + Math.round(travelled);
        if (wanted !== stop) onMove(wanted);
      }}
      className="absolute bottom-0 items-center justify-center rounded-full web:cursor-grab web:touch-none web:select-none"
      style={{ width: handleSize, height: handleSize, insetInlineStart: stop * stopWidth }}
    >
      <View
        className="h-7 w-7 rounded-full border-[3px] border-brand bg-card"
        style={shadows.card}
      />
    </View>
  );
}
