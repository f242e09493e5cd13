import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { hasArabic } from '@/i18n/bidi';
import { useLanguage } from '@/stores/preferences';
import { fontFamily } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';
import { cx } from './cx';
import { scriptOf, writingDirection } from './text-direction';

export interface InputProps extends TextInputProps {
  /** For phone numbers, emails, codes and amounts. */
  ltr?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare text input inside every field. */
export function Input({ ltr, className, style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const text = props.value ?? '';
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={1.6}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      className={cx('min-w-0 flex-1 self-stretch px-0 web:outline-none', className)}
      style={[
        {
          color: colors.ink,
          // Below 16, Safari zooms the page when a field takes the focus.
          fontSize: 16,
          fontFamily: fontFamily(hasArabic(text) ? 'ar' : language, false),
          textAlign: language === 'ar' ? 'right' : 'left',
          writingDirection: writingDirection(ltr ? 'en' : scriptOf(text, language)),
        },
        style,
      ]}
    />
  );
}
