export function roundUp(value: number, unit: number): number {
  return Math.ceil(value / unit) * unit;
}

export function sumHan(items: readonly { han: number }[]): number {
  let sum = 0;
  for (let index = 0; index < items.length; index += 1) {
    sum += items[index].han;
  }
  return sum;
}
