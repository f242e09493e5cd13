import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field, fieldBox } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Tappable } from '@/components/ui/tappable';
import { useToday } from '@/hooks/today';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { useColors, useScheme } from '@/theme/use-theme';
import { MomentFace, useMomentText, type MomentFieldProps } from './moment-face';

/** The pickers work in UTC, so that the phone's own zone and its clock changes play no part. */
const timeZoneName = 'UTC';

/** A date or a time, chosen with the platform's own picker. */
export function MomentField({
  mode,
  value,
  onChange,
  earliest,
  accessibilityLabel,
  ...field
}: MomentFieldProps): ReactNode {
  const t = useMessages(commonMessages);
  const today = useToday();
  const look = { locale: useLanguage(), themeVariant: useScheme(), accentColor: useColors().brand };
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === 'date';
  const current = new Date(isDate ? `${value || today}T12:00Z` : `${today}T${value || '09:00'}Z`);
  const shown = useMomentText({ mode, value });
  const picker = { mode, timeZoneName, minimumDate: earliest ? new Date(earliest) : undefined };

  function choose(moment: Date): void {
    setDraft(undefined);
    onChange(isDate ? moment.toISOString().slice(0, 10) : moment.toISOString().slice(11, 16));
  }

  function open(): void {
    if (Platform.OS !== 'android') return setDraft(current);
    DateTimePickerAndroid.open({
      ...picker,
      value: current,
      onValueChange: (_, moment) => choose(moment),
    });
  }

  return (
    <Field {...field}>
      <Tappable
        label={`${accessibilityLabel ?? field.label}: ${shown}`}
        onPress={open}
        className={fieldBox(field.error)}
      >
        <MomentFace mode={mode} value={value} />
      </Tappable>
      <Sheet
        open={draft !== undefined}
        onClose={() => setDraft(undefined)}
        title={accessibilityLabel ?? field.label}
        footer={<Button label={t('done')} onPress={() => choose(draft ?? current)} />}
      >
        <View className="items-center">
          <DateTimePicker
            {...picker}
            {...look}
            display={isDate ? 'inline' : 'spinner'}
            value={draft ?? current}
            onValueChange={(_, moment) => setDraft(moment)}
          />
        </View>
      </Sheet>
    </Field>
  );
}
