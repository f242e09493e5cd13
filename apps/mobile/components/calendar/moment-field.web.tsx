import { serviceLimits } from '@city-market/core/slots';
import { useState, type ChangeEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field, fieldBox } from '@/components/ui/field';
import { fontFamily } from '@/theme/typography';
import { useColors, useScheme } from '@/theme/use-theme';
import { MomentFace, type MomentFieldProps } from './moment-face';

export function MomentField({
  mode,
  value,
  onChange,
  earliest = serviceLimits.firstDay,
  accessibilityLabel,
  ...field
}: MomentFieldProps): ReactNode {
  // A browser reports a date at each keystroke, such as the year 0002 on the way to 2027.
  const [unfinished, setUnfinished] = useState<string>();
  const [focused, setFocused] = useState(false);
  const style = {
    opacity: focused ? 1 : 0,
    color: useColors().ink,
    colorScheme: useScheme(),
    fontFamily: fontFamily('en', false),
  };

  function change({ target }: ChangeEvent<HTMLInputElement>): void {
    const complete = target.value !== '' && target.validity.valid;
    setUnfinished(complete ? undefined : target.value);
    if (complete) onChange(target.value);
  }

  function leave(): void {
    setUnfinished(undefined);
    setFocused(false);
  }

  return (
    <Field {...field}>
      <View className={fieldBox(field.error, focused)}>
        {/* The browser words a date in its own locale, so its field shows only while in use. */}
        {!focused && <MomentFace mode={mode} value={value} />}
        <input
          type={mode}
          aria-label={accessibilityLabel ?? field.label}
          aria-invalid={Boolean(field.error)}
          {...(mode === 'date' && { min: earliest, max: serviceLimits.lastDay })}
          value={unfinished ?? value}
          onChange={change}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          className="absolute inset-0 h-full w-full border-0 bg-transparent px-3.5 text-[16px] outline-none"
          style={style}
        />
      </View>
    </Field>
  );
}
