// English and Japanese group digits the same way.
const POINTS_FORMAT = new Intl.NumberFormat('en-US');

export function formatPoints(points: number): string {
  return POINTS_FORMAT.format(points);
}
