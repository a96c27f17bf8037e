import { SPACING } from '@/components/ui/theme';
import type { Tag } from '@/domain/records';

// Measuring each recycled row would lay it out twice, so widths are estimated from the characters.
const WIDE_CHARACTER_PATTERN = /[^\u0020-\u024F]/gu;
const WIDE_CHARACTER_WIDTH = 13;
const NARROW_CHARACTER_WIDTH = 6.5;
const BADGE_PADDING_AND_GAP = 2 * SPACING.sm + SPACING.xs;
const BADGE_ICON_WIDTH = 15;
const OVERFLOW_BADGE_WIDTH = 42;

/** The line that the tags share. An empty label has no badge. */
interface DetailLine {
  width: number;
  dateText: string;
  refundLabel: string;
  deadlineLabel: string;
}

function estimateTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return wideCount * WIDE_CHARACTER_WIDTH + (text.length - wideCount) * NARROW_CHARACTER_WIDTH;
}

function estimateBadgeWidth(label: string): number {
  return estimateTextWidth(label) + BADGE_PADDING_AND_GAP;
}

function estimateIconBadgeWidth(label: string): number {
  return label === '' ? 0 : estimateBadgeWidth(label) + BADGE_ICON_WIDTH;
}

function estimateWidthForTags({ width, dateText, refundLabel, deadlineLabel }: DetailLine): number {
  const remainingWidth = width - estimateTextWidth(dateText) - estimateIconBadgeWidth(refundLabel);
  const widthBesideDeadline = remainingWidth - estimateIconBadgeWidth(deadlineLabel);
  // A deadline badge that leaves no room for tags wraps to the next line.
  return widthBesideDeadline < OVERFLOW_BADGE_WIDTH ? remainingWidth : widthBesideDeadline;
}

/** Returns the `tags` that fit in `line`, leaving room for a "+n" badge when some do not. */
export function fitTags(tags: Tag[], line: DetailLine): Tag[] {
  const availableWidth = estimateWidthForTags(line);
  const totalWidth = tags.reduce((sum, { name }) => sum + estimateBadgeWidth(name), 0);
  if (totalWidth <= availableWidth) return tags;

  const fittingTags: Tag[] = [];
  let remainingWidth = availableWidth - OVERFLOW_BADGE_WIDTH;
  for (const tag of tags) {
    if (estimateBadgeWidth(tag.name) > remainingWidth) continue;
    fittingTags.push(tag);
    remainingWidth -= estimateBadgeWidth(tag.name);
  }
  return fittingTags;
}
