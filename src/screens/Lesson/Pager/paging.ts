const MIN_SWIPE_DISTANCE = 80;
/** A release counts as if the finger kept its velocity for this long. */
const PROJECTION_SECONDS = 0.15;
const OVERSCROLL_RATIO = 0.25;

interface PagePosition {
  pageIndex: number;
  pageCount: number;
}

export interface Paging extends PagePosition {
  onChangePage(pageIndex: number): void;
}

interface Swipe {
  translationX: number;
  velocityX: number;
}

function clampPosition(position: number, pageCount: number): number {
  return Math.min(Math.max(position, 0), pageCount - 1);
}

/** `translation` is in pages. Past the first or the last page, the content lags the finger. */
export function getDragPosition(
  { pageIndex, pageCount }: PagePosition,
  translation: number,
): number {
  const position = pageIndex - translation;
  const clampedPosition = clampPosition(position, pageCount);
  return clampedPosition + (position - clampedPosition) * OVERSCROLL_RATIO;
}

export function getSwipeTargetIndex(
  { pageIndex, pageCount }: PagePosition,
  { translationX, velocityX }: Swipe,
): number {
  const distance = translationX + velocityX * PROJECTION_SECONDS;
  return Math.abs(distance) < MIN_SWIPE_DISTANCE
    ? pageIndex
    : clampPosition(pageIndex - Math.sign(distance), pageCount);
}
