import type { Config } from 'tailwindcss';
import appConfig from '../../tailwind.config';

export default {
  ...appConfig,
  content: [...appConfig.content, './dev/web/**/*.tsx'],
  // These unused plugins would each set CSS variables on every element, which slows style recalculation.
  corePlugins: {
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    // These would route every colour through a CSS variable.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
} satisfies Config;
