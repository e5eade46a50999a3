export const MAX_LABEL_LENGTH = 40;

/** Shortens text to MAX_LABEL_LENGTH, at a space where there is one. */
export function truncateLabel(text: string): string {
  if (text.length <= MAX_LABEL_LENGTH) return text;
  const spaceIndex = text.lastIndexOf(' ', MAX_LABEL_LENGTH - 1);
  const keptText = text.slice(0, spaceIndex > 0 ? spaceIndex : MAX_LABEL_LENGTH - 1);
  return `${keptText.replace(/[,:\uD800-\uDBFF]$/, '')}…`;
}

/** Returns the first of labels that fits. The last is truncated if none does. */
export function selectFittingLabel(labels: string[]): string {
  return (
    labels.find((label) => label.length <= MAX_LABEL_LENGTH) ??
    truncateLabel(labels[labels.length - 1])
  );
}
