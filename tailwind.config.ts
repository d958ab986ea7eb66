import nativewind from 'nativewind/preset';
import { fontScale } from 'nativewind/theme';
import type { Config } from 'tailwindcss';
import { colours } from './theme/colours';

// Type is in rem, so that a browser's text size scales it as a phone's does. Spacing stays put.
const type = (size: number, line: number): [string, string] => [
  `${size / 16}rem`,
  `${line / 16}rem`,
];

/** A length that grows with the user's text size. On phones a rem is a constant, so it would not. */
function scaleWithText(points: number) {
  return process.env.NATIVEWIND_OS ? fontScale(points) : `${points / 16}rem`;
}

const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 48,
];

export default {
  content: ['./App.tsx', './{components,screens,navigation,services,theme}/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: { ...colours, transparent: 'transparent' },
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map(step => [step, `${step * 4}px`])) },
    extend: {
      // For a text column in a wrapping row, so that the row wraps sooner at large text sizes.
      flexBasis: {
        'scaled-16': scaleWithText(64),
        'scaled-24': scaleWithText(96),
        'scaled-28': scaleWithText(112),
        'scaled-32': scaleWithText(128),
      },
    },
    borderRadius: { badge: '8px', field: '14px', card: '20px', full: '9999px' },
    fontFamily: {
      display: ['Fraunces-ExtraBold'],
      heading: ['Fraunces-Bold'],
      text: ['PlusJakartaSans-Regular'],
      label: ['PlusJakartaSans-SemiBold'],
      strong: ['PlusJakartaSans-Bold'],
    },
    fontSize: {
      hero: type(40, 46),
      title: type(28, 34),
      heading: type(19, 25),
      strong: type(16, 22),
      body: type(15, 22),
      label: type(14, 20),
      small: type(13, 18),
      tag: type(12, 16),
      // A line height would push a single line off centre in an iOS text input.
      input: '1rem',
    },
  },
} satisfies Config;
