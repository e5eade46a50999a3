/** Returns the label on one line and trimmed, or null when it is blank. */
export function normalizeLabel(text: string): string | null {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim() || null;
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function getLabelLength(label: string | null): number {
  return [...(label ?? '')].length;
}
