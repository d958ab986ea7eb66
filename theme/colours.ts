export const colours = {
  paper: '#FBF6EC',
  card: '#FFFFFF',
  sunken: '#F2EADB',
  scrim: 'rgba(27, 36, 32, 0.45)',
  ink: { DEFAULT: '#1B2420', body: '#37413C', muted: '#5E655E' },
  bottle: { DEFAULT: '#14553F', tint: '#E1EFE4' },
  saffron: '#F4B740',
  chilli: { DEFAULT: '#A92A1E', tint: '#FCE8E3' },
  amber: { DEFAULT: '#734A00', tint: '#FDEFCB' },
  slate: { DEFAULT: '#2A5873', tint: '#E4EFF5' },
  rule: { DEFAULT: '#E8DFCD', strong: '#8C8A7E' },
};

/** Text and icon colours by meaning. */
export const tones = {
  ink: colours.ink.DEFAULT,
  body: colours.ink.body,
  muted: colours.ink.muted,
  bottle: colours.bottle.DEFAULT,
  chilli: colours.chilli.DEFAULT,
  amber: colours.amber.DEFAULT,
  slate: colours.slate.DEFAULT,
  saffron: colours.saffron,
  white: colours.card,
};

export type Tone = keyof typeof tones;

/** The ground that each status tone sits on. */
export const TINTS = {
  bottle: 'bg-bottle-tint',
  chilli: 'bg-chilli-tint',
  amber: 'bg-amber-tint',
  slate: 'bg-slate-tint',
  body: 'bg-sunken',
} satisfies Partial<Record<Tone, string>>;

export type StatusTone = keyof typeof TINTS;

/** Cuisine tiles. */
export const liveries = {
  tomato: { ground: '#FCE0D4', paint: '#B23A1B' },
  turmeric: { ground: '#FCEBBF', paint: '#96600A' },
  lime: { ground: '#E4F0C9', paint: '#48701A' },
  lagoon: { ground: '#D5ECEA', paint: '#17696B' },
  damson: { ground: '#F4DDE8', paint: '#922D5F' },
  cocoa: { ground: '#EFE0CF', paint: '#74482A' },
};
