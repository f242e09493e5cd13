import type { PriceFacet } from '@city-market/core/api/catalogue';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { filterMessages } from '@/i18n/messages/filters';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { movedTo, stopOf, type Handle, type PriceRange } from './price-scale';
import { handleSize, SliderHandle } from './slider-handle';

const chartHeight = 56;
const lowestBar = 4;

interface PriceSliderProps {
  histogram: PriceFacet['histogram'];
  range: PriceRange;
  onChange: (range: PriceRange) => void;
}

export function PriceSlider({ histogram, range, onChange }: PriceSliderProps): ReactNode {
  const t = useMessages(filterMessages);
  const format = useFormat();
  const [width, setWidth] = useState(handleSize);
  const edges = [...histogram.map((bar) => bar.min), histogram.at(-1)?.max ?? 0];
  const stopWidth = (width - handleSize) / histogram.length;
  const [from, to] = [stopOf(edges, range, 'min'), stopOf(edges, range, 'max')];
  const tallest = Math.max(...histogram.map((bar) => bar.count));

  const handle = (name: Handle, label: string, stop: number): ReactNode => {
    const price = range[name];
    return (
      <SliderHandle
        label={label}
        valueText={price === undefined ? t('noLimit') : format.money(price)}
        stop={stop}
        lastStop={histogram.length}
        stopWidth={stopWidth}
        onMove={(wanted) => onChange(movedTo(edges, range, name, wanted))}
      />
    );
  };

  return (
    <View className="-mx-2" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View
        aria-hidden
        className="flex-row items-end"
        style={{ margin: handleSize / 2, marginTop: 0, height: chartHeight + lowestBar * 2 }}
      >
        {histogram.map((bar, stop) => {
          const chosen = stop >= from && stop < to;
          const height = bar.count && lowestBar + (bar.count / tallest) * (chartHeight - lowestBar);
          return (
            <View key={bar.min} className="-mb-0.5 flex-1 gap-0.5">
              <View
                className={cx('mx-px rounded-t', chosen ? 'bg-brand/40' : 'bg-line')}
                style={{ height }}
              />
              <View className={cx('h-1', chosen ? 'bg-brand' : 'bg-line')} />
            </View>
          );
        })}
      </View>
      {handle('min', t('lowestPrice'), from)}
      {handle('max', t('highestPrice'), to)}
    </View>
  );
}
