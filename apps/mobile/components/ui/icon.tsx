import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useIsRtl } from '@/stores/preferences';
import { useToneColor, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

const pointsAlongTheLine = /-(back|forward|undo|redo|left|right)|^(send|log-|exit|enter|star-half)/;
const mirrored = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 20, tone = 'ink', color }: IconProps): ReactNode {
  const toneColor = useToneColor(tone);
  const isRtl = useIsRtl();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor}
      style={isRtl && pointsAlongTheLine.test(name) ? mirrored : undefined}
    />
  );
}
