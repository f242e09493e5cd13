import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { hasArabic } from '@/i18n/bidi';
import { useLanguage } from '@/stores/preferences';
import { fontFamily, lineHeight, typeScale, type TextVariant } from '@/theme/typography';
import { scriptOf, textAlign, writingDirection, type Alignment } from './text-direction';
import { useToneColor, type Tone } from './tones';

export type { Tone };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  bold?: boolean;
  align?: Alignment;
  /** For phone numbers, codes and references, which read left to right in any language. */
  ltr?: boolean;
  strike?: boolean;
  heading?: boolean;
  /** Aligns what a person wrote to its own script instead of the interface's. */
  ownDirection?: boolean;
}

function plainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

export function Text({
  variant = 'body',
  tone = 'ink',
  bold = typeScale[variant].bold,
  align = 'start',
  ltr = false,
  strike = false,
  heading = false,
  ownDirection = false,
  style,
  ...props
}: TextProps): ReactNode {
  const language = useLanguage();
  const color = useToneColor(tone);
  const text = plainText(props.children);
  const script = scriptOf(text, language);
  const face = hasArabic(text) ? 'ar' : language;
  const { size } = typeScale[variant];
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={size > 18 ? 1.4 : 2}
      {...props}
      style={[
        {
          color,
          fontSize: size,
          fontFamily: fontFamily(face, bold),
          lineHeight: lineHeight(face, size),
          textAlign: textAlign(align, ownDirection ? script : language, language),
          writingDirection: writingDirection(ltr ? 'en' : script),
          textDecorationLine: strike ? 'line-through' : undefined,
        },
        style,
      ]}
    />
  );
}
