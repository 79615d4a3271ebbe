import { getDragPosition, getSwipeTargetIndex } from './paging';

describe('getSwipeTargetIndex', () => {
  it.each([
    ['advances after a long drag to the left', 2, -120, 0, 3],
    ['goes back after a long drag to the right', 2, 120, 0, 1],
    ['advances after a short, fast swipe', 2, -20, -900, 3],
    ['stays after a short, slow drag', 2, -30, -50, 2],
    ['stays when the drag reverses before the release', 2, -120, 500, 2],
    ['stays on the first page', 0, 200, 0, 0],
    ['stays on the last page', 5, -200, 0, 5],
  ])('%s', (_title, pageIndex, translationX, velocityX, expectedIndex) => {
    const swipe = { translationX, velocityX };

    expect(getSwipeTargetIndex({ pageIndex, pageCount: 6 }, swipe)).toBe(expectedIndex);
  });
});

describe('getDragPosition', () => {
  it('follows the finger between two pages', () => {
    expect(getDragPosition({ pageIndex: 1, pageCount: 6 }, -0.5)).toBe(1.5);
  });

  it('moves a quarter of the distance before the first page', () => {
    expect(getDragPosition({ pageIndex: 0, pageCount: 6 }, 1)).toBe(-0.25);
  });
});
