interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns SVG path data relative to the current point, so it can follow any move command. */
export function createRoundedRectPath({ x, y, width, height }: Rect, radius: number): string {
  const edgeWidth = width - 2 * radius;
  const edgeHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `m${x + radius} ${y}`,
    `h${edgeWidth} ${arc} ${radius} ${radius}`,
    `v${edgeHeight} ${arc} ${-radius} ${radius}`,
    `h${-edgeWidth} ${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight} ${arc} ${radius} ${-radius}z`,
  ].join('');
}
