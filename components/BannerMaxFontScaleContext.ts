import { createContext } from 'react';

/** The `maxFontSizeMultiplier` of a Banner's title and detail. By default there is no limit. */
export const BannerMaxFontScaleContext = createContext<number | undefined>(undefined);
