import { describeProblem } from '@city-market/core/field-problems';
import { parseWholeNumber } from '@city-market/core/numbers';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { isBlank } from '@/components/ui/form/values';
import { TextField } from '@/components/ui/text-field';
import { pointsSpendingMessages } from '@/i18n/messages/points-spending';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';

interface PointsEntryProps {
  value: number;
  max: number;
  onChange: (points: number) => void;
}

/** What was typed, shown for as long as the points it led to stand. */
interface Typed {
  text: string;
  points: number;
  error?: string;
}

export function PointsEntry({ value, max, onChange }: PointsEntryProps): ReactNode {
  const t = useMessages(pointsSpendingMessages);
  const language = useLanguage();
  const [typed, setTyped] = useState<Typed>();
  if (typed && typed.points !== value) setTyped(undefined);

  function read(text: string): Typed {
    if (isBlank(text)) return { text, points: 0 };
    const parsed = parseWholeNumber(text);
    if (!parsed.ok) {
      return {
        text,
        points: value,
        error: describeProblem(parsed.problem, language, parsed.limit),
      };
    }
    if (parsed.value > max) return { text, points: max, error: t('overLimit', { max }) };
    return { text, points: parsed.value };
  }

  function choose(points: number, source?: Typed): void {
    setTyped(source);
    onChange(points);
  }

  return (
    <View className="flex-row items-start gap-2">
      <TextField
        ltr
        selectTextOnFocus
        inputMode="numeric"
        label={t('field')}
        value={typed?.text ?? String(value)}
        error={typed?.error}
        onChangeText={(text) => {
          const reading = read(text);
          choose(reading.points, reading);
        }}
        onBlur={() => setTyped(undefined)}
        className="flex-1"
      />
      <View className="mt-7 flex-row gap-2">
        <Chip label={t('none')} selected={value === 0} onPress={() => choose(0)} />
        <Chip label={t('max')} selected={value === max} onPress={() => choose(max)} />
      </View>
    </View>
  );
}
