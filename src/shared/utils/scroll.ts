/** Room for a field's label above it and its error below it. */
const REVEAL_MARGIN = 28;

interface VerticalExtent {
  top: number;
  height: number;
}

/**
 * Returns how far to scroll down, or up if negative, to bring `target` into
 * `viewport`. A target that is too tall shows its end, where the caret is.
 */
export function getRevealDistance(
  target: VerticalExtent,
  viewport: VerticalExtent,
): number {
  const topAlignedDistance = target.top - REVEAL_MARGIN - viewport.top;
  const bottomAlignedDistance =
    target.top + target.height + REVEAL_MARGIN - viewport.top - viewport.height;
  return Math.max(bottomAlignedDistance, Math.min(topAlignedDistance, 0));
}
