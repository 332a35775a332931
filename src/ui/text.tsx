import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Tone, TYPOGRAPHY, useColors } from './theme';

export type TextTone = Tone | 'text' | 'onPrimary';
export type TextVariant = keyof typeof TYPOGRAPHY;

/** At 200% text size, large figures must still fit the width, and the fixed bars must leave room for content. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  figure: 1.4,
  title: 1.25,
  barCaption: 1.15,
  barBody: 1.15,
  barAction: 1.15,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'text', align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color: colors[tone], textAlign: align }, style]}
      {...props}
    />
  );
}

export function Caption(props: Omit<TextProps, 'variant'>): ReactNode {
  return <Text {...props} variant="caption" tone={props.tone ?? 'muted'} />;
}
