import { cleanTyped } from '@city-market/core/parsed';
import { signInCodeLength } from '@city-market/core/sign-in';
import type { ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { useIsRtl } from '@/stores/preferences';

interface CodeBoxesProps {
  label: string;
  code: string;
  invalid: boolean;
  onChange: (code: string) => void;
}

function boxLook(position: number, { code, invalid }: CodeBoxesProps): string {
  if (invalid) return 'border-danger bg-card';
  if (position < code.length) return 'border-brand bg-brand-tint';
  return position === code.length ? 'border-2 border-brand bg-card' : 'border-outline bg-card';
}

/** One unseen field lies over the boxes, so pasting and the keyboard's suggested code both work. */
export function CodeBoxes(props: CodeBoxesProps): ReactNode {
  const { label, code, invalid, onChange } = props;
  const leftToRight = useIsRtl() ? 'flex-row-reverse' : 'flex-row';
  return (
    <View>
      <View aria-hidden className={cx('justify-center gap-2', leftToRight)}>
        {Array.from({ length: signInCodeLength }, (_, position) => (
          <View
            key={position}
            className={cx(
              'h-14 max-w-14 flex-1 items-center justify-center rounded-[14px] border',
              boxLook(position, props),
            )}
          >
            <Text variant="title">{code[position]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        aria-invalid={invalid}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        value={code}
        onChangeText={(text) =>
          onChange(cleanTyped(text).replace(/\D/g, '').slice(0, signInCodeLength))
        }
        // iOS passes touches by a view that is wholly transparent.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
