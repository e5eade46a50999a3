import { getTextStyle, type TextVariant } from '../../theme';

/**
 * Advance widths of Inter Medium with tabular numerals, in em. Regular is up to 2% narrower.
 * Sizing text from this table takes no layout pass, so a number never flashes at the wrong size.
 */
const GLYPH_WIDTH_GROUPS: readonly (readonly [glyphs: string, width: number])[] = [
  ['ijlI’', 0.27],
  ['.,;: \u00a0', 0.27],
  ['!¹', 0.315],
  ['()/frt', 0.39],
  ['^_⁻⁰²³⁴⁵⁶⁷⁸⁹', 0.47],
  ['acekszxvy', 0.58],
  ['bdghnopquπE', 0.62],
  ['0123456789+−-×÷=≈√', 0.65],
  ['mwM…', 0.92],
  ['%W', 1],
];
const DEFAULT_GLYPH_WIDTH = 0.76;
const GLYPH_WIDTHS = new Map(
  GLYPH_WIDTH_GROUPS.flatMap(([glyphs, width]) => [...glyphs].map((glyph) => [glyph, width])),
);

/** Every glyph of JetBrains Mono has this width, in em. */
const MONOSPACE_GLYPH_WIDTH = 0.6;

/** Points left free, because text layout rounds widths up to whole pixels. */
const ROUNDING_MARGIN = 4;

export function getFontSize(variant: TextVariant): number {
  return Number(getTextStyle(variant).fontSize);
}

export function getLineHeight(variant: TextVariant, fontSize: number): number {
  return Number(getTextStyle(variant, { size: fontSize }).lineHeight);
}

/** Returns the width of text on one line, in em. */
export function measureText(text: string, variant: TextVariant): number {
  if (variant === 'monospace') return text.length * MONOSPACE_GLYPH_WIDTH;
  const tracking = Number(getTextStyle(variant, { size: 1 }).letterSpacing);
  let width = 0;
  for (const glyph of text) width += (GLYPH_WIDTHS.get(glyph) ?? DEFAULT_GLYPH_WIDTH) + tracking;
  return width;
}

/** Returns the largest whole font size in the range at which widthEm fits availableWidth. */
export function fitFontSize(
  widthEm: number,
  availableWidth: number,
  minFontSize: number,
  maxFontSize: number,
): number {
  const fittingSize = (availableWidth - ROUNDING_MARGIN) / widthEm;
  return Math.floor(Math.min(maxFontSize, Math.max(minFontSize, fittingSize)));
}
