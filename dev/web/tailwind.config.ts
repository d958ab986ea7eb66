import type { Config } from 'tailwindcss';
import appConfig from '../../tailwind.config';

export default {
  ...appConfig,
  content: [...appConfig.content, './dev/web/**/*.tsx'],
  // Without this, Tailwind sets about 50 CSS variables on every element, which slows style recalculation.
  experimental: { optimizeUniversalDefaults: true },
} satisfies Config;
