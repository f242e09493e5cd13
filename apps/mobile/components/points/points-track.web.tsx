import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Coin } from './coin';
import type { PointsTrackProps } from './points-track';

const unseen = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  margin: 0,
  opacity: 0,
  cursor: 'pointer',
} as const;

/** A range input lies unseen over the drawing. It brings dragging, keys and mirroring. */
export function PointsTrack({
  label,
  valueText,
  value,
  max,
  onChange,
}: PointsTrackProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View className="h-11 flex-row items-center">
      <View className="-me-2 h-2 rounded-full bg-star" style={{ flex: value / max }} />
      <View className={cx('z-10 rounded-full border-2', focused ? 'border-brand' : 'border-card')}>
        <Coin size={32} />
      </View>
      <View className="-ms-2 h-2 rounded-full bg-line" style={{ flex: 1 - value / max }} />
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        min={0}
        max={max}
        value={value}
        onChange={(event) => onChange(event.currentTarget.valueAsNumber)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...unseen, zIndex: 20 }}
      />
    </View>
  );
}
