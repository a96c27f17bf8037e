// Measuring each recycled row would lay it out twice, so widths are estimated from the characters.
const WIDE_CHARACTER_PATTERN = /[^\u0020-\u024F]/gu;
const WIDE_CHARACTER_WIDTH = 13;
const NARROW_CHARACTER_WIDTH = 6.5;
const BADGE_PADDING_AND_GAP = 22;
export const OVERFLOW_BADGE_WIDTH = 42;

export function estimateTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return wideCount * WIDE_CHARACTER_WIDTH + (text.length - wideCount) * NARROW_CHARACTER_WIDTH;
}

export function estimateBadgeWidth(label: string): number {
  return estimateTextWidth(label) + BADGE_PADDING_AND_GAP;
}

/** Returns the `tagNames` that fit in `availableWidth`, leaving room for a "+n" badge when some do not. */
export function fitTagNames(tagNames: string[], availableWidth: number): string[] {
  const totalWidth = tagNames.reduce((sum, tagName) => sum + estimateBadgeWidth(tagName), 0);
  if (totalWidth <= availableWidth) return tagNames;

  const fittingNames: string[] = [];
  let remainingWidth = availableWidth - OVERFLOW_BADGE_WIDTH;
  for (const tagName of tagNames) {
    if (estimateBadgeWidth(tagName) > remainingWidth) continue;
    fittingNames.push(tagName);
    remainingWidth -= estimateBadgeWidth(tagName);
  }
  return fittingNames;
}
