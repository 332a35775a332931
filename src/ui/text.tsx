import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Tone, TYPOGRAPHY, useColors } from './theme';

export type TextTone = Tone | 'text' | 'onPrimary';
export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text that is already large scales less, so that a full amount still fits the screen at 200% text size. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.25, figure: 1.4, title: 1.5 };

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
