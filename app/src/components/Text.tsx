import { cn } from 'heroui-native/utils';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TONES, type Tone } from '@/theme/colors';
import { Announcement } from './Announcement';

// Type that is already large grows less with the system's text size, as in Apple's own styles.
const VARIANTS = {
  hero: { classes: 'font-bold text-5xl leading-tight tracking-tight', maxScale: 1.2 },
  header: { classes: 'font-semibold text-4xl tracking-tight', maxScale: 1.2 },
  statistic: { classes: 'font-bold text-3xl tracking-tight', maxScale: 1.4 },
  title: { classes: 'font-semibold text-2xl tracking-tight', maxScale: 1.5 },
  figure: { classes: 'font-bold text-xl tracking-tight', maxScale: 1.6 },
  cardTitle: { classes: 'font-semibold text-lg', maxScale: 2 },
  strong: { classes: 'font-medium text-base', maxScale: 2 },
  body: { classes: 'font-normal text-base', maxScale: 2 },
  secondary: { classes: 'font-normal text-sm text-muted', maxScale: 2 },
  caption: { classes: 'font-normal text-xs text-muted', maxScale: 2 },
  label: { classes: 'font-semibold text-xs uppercase tracking-wide text-muted', maxScale: 2 },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className, ...props }: TextProps) {
  const { classes, maxScale } = VARIANTS[variant];
  const text = (
    <NativeText
      className={cn('text-foreground', classes, tone && TONES[tone].text, className)}
      maxFontSizeMultiplier={maxScale}
      {...props}
    />
  );
  if (props.role !== 'alert' || typeof props.children !== 'string') return text;
  return (
    <>
      {text}
      <Announcement message={props.children} />
    </>
  );
}
