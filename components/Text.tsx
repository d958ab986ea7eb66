import clsx from 'clsx';
import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../theme/colours';

const VARIANTS = {
  hero: 'font-display text-hero',
  title: 'font-display text-title',
  heading: 'font-heading text-heading',
  strong: 'font-strong text-strong',
  body: 'font-text text-body',
  label: 'font-label text-label',
  small: 'font-text text-small',
  tag: 'font-strong text-tag',
};

const TONES: Record<Tone, string> = {
  ink: 'text-ink',
  body: 'text-ink-body',
  muted: 'text-ink-muted',
  bottle: 'text-bottle',
  chilli: 'text-chilli',
  amber: 'text-amber',
  slate: 'text-slate',
  saffron: 'text-saffron',
  white: 'text-card',
};

type Variant = keyof typeof VARIANTS;

const USUAL_TONE: Partial<Record<Variant, Tone>> = { body: 'body', small: 'muted' };

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
}

function Text({
  variant = 'body',
  tone = USUAL_TONE[variant] ?? 'ink',
  className,
  ...rest
}: Props) {
  return (
    <NativeText
      className={clsx('max-w-full', VARIANTS[variant], TONES[tone], className)}
      {...rest}
    />
  );
}

export default memo(Text);
