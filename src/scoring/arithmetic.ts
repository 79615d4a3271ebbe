export function roundUp(value: number, unit: number): number {
  return Math.ceil(value / unit) * unit;
}

export function sumHan(items: readonly { han: number }[]): number {
  return items.reduce((sum, item) => sum + item.han, 0);
}
