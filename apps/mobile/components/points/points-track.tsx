import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useColors } from '@/theme/use-theme';

export interface PointsTrackProps {
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  max: number;
  onChange: (points: number) => void;
}

/** The native slider lists every step on each render, so a large range moves in round strides. */
function strideFor(max: number): number {
  return 10 ** Math.max(0, String(max - 1).length - 2);
}

/** The platform's own slider, which mirrors itself in a right-to-left layout. */
export function PointsTrack({
  label,
  valueText,
  value,
  max,
  onChange,
}: PointsTrackProps): ReactNode {
  const colors = useColors();
  const stride = strideFor(max);
  return (
    <Slider
      tapToSeek
      step={1}
      maximumValue={Math.ceil(max / stride)}
      value={Math.ceil(value / stride)}
      onValueChange={(notch) => onChange(Math.min(max, Math.round(notch) * stride))}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumTrackTintColor={colors.star}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.star}
      style={{ height: 44 }}
    />
  );
}
