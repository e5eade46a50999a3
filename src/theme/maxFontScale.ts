import { createContext, use } from 'react';

import { getMaxFontScale, MAX_TEXT_SCALE, type TextVariant } from './typography';

/** Limits the font scale of a region that cannot scroll or grow, such as a toolbar. */
export const MaxFontScaleContext = createContext(MAX_TEXT_SCALE);

/** Returns the lower of the variant's limit and the enclosing region's. */
export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(getMaxFontScale(variant), use(MaxFontScaleContext));
}
